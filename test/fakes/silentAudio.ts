import { listWordTokens } from '../../src/domain/reading/tokenizeText';
import type {
  AudioPlayer,
  DeviceVoice,
  PlaybackOptions,
  PlaybackOutcome,
} from '../../src/services/audio';

const WORD_DURATION_MS = 400;

interface SilentVoice extends DeviceVoice {
  isAvailable: boolean;
  utterances: { text: string; rate: number }[];
}

interface SilentPlayer extends AudioPlayer {
  canDecode: boolean;
  playedClips: { uri: string; rate: number }[];
}

/** Runs one step per word duration, as speech would. */
function runTimedSteps(
  steps: readonly (() => void)[],
  { rate, signal }: PlaybackOptions,
): Promise<PlaybackOutcome> {
  return new Promise((resolve) => {
    const timers = [...steps, () => resolve('finished')].map((step, index) =>
      setTimeout(step, (index * WORD_DURATION_MS) / rate),
    );
    signal.addEventListener('abort', () => {
      timers.forEach((timer) => clearTimeout(timer));
      resolve('stopped');
    });
  });
}

/** Reports word boundaries in real time, without sound. */
export function createSilentVoice(): SilentVoice {
  const voice: SilentVoice = {
    isAvailable: true,
    utterances: [],
    async speakText(text, options, onWord) {
      if (!voice.isAvailable) return 'failed';
      voice.utterances.push({ text, rate: options.rate });
      return runTimedSteps(
        listWordTokens(text).map((token) => () => onWord(token)),
        options,
      );
    },
  };
  return voice;
}

/** Plays every clip as two words, without sound. */
export function createSilentPlayer(): SilentPlayer {
  const player: SilentPlayer = {
    canDecode: true,
    playedClips: [],
    async playClip(uri, options, onPosition) {
      if (!player.canDecode) return 'failed';
      player.playedClips.push({ uri, rate: options.rate });
      return runTimedSteps([() => onPosition(0), () => onPosition(WORD_DURATION_MS)], options);
    },
  };
  return player;
}
