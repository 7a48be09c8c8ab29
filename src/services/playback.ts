import type { TextRange } from '../domain/common/textRange';
import { createAudioKey } from '../domain/words/audioKey';
import type { PlaybackOutcome } from './audio';
import { type ClipLoaderServices, createClipLoader } from './clipLoader';
import type { Services } from './services';

export interface PlaybackRequest {
  text: string;
  /** False for pasted text, whose key is never sent to the server. */
  isBundledText: boolean;
  rate: number;
  onWord(range: TextRange): void;
}

export interface PlaybackHandle {
  outcome: Promise<PlaybackOutcome>;
  stop(): void;
}

export interface Playback {
  /** Stops the current playback, then plays from the cache, the server or the device voice. */
  playText(request: PlaybackRequest): PlaybackHandle;
  stopAll(): void;
  prefetchTexts(bundledTexts: readonly string[]): Promise<void>;
}

export function createPlayback(
  services: ClipLoaderServices & Pick<Services, 'audioPlayer' | 'deviceVoice'>,
): Playback {
  const { audioPlayer, audioCache, deviceVoice } = services;
  const loadClip = createClipLoader(services);
  let activeController: AbortController | undefined;

  async function runPlayback(
    { text, isBundledText, rate, onWord }: PlaybackRequest,
    signal: AbortSignal,
  ): Promise<PlaybackOutcome> {
    const audioKey = createAudioKey(text);
    const clip = isBundledText ? await loadClip(audioKey) : null;
    if (clip && !signal.aborted) {
      const outcome = await audioPlayer.playClip(clip.uri, { rate, signal }, (positionMs) => {
        const timing = clip.timings.findLast(({ startMs }) => startMs <= positionMs);
        if (timing) onWord(timing);
      });
      if (outcome !== 'failed') return outcome;
      audioCache.deleteClip(audioKey);
    }
    return signal.aborted ? 'stopped' : deviceVoice.speakText(text, { rate, signal }, onWord);
  }

  return {
    playText(request) {
      activeController?.abort();
      const controller = new AbortController();
      activeController = controller;
      return {
        outcome: runPlayback(request, controller.signal).catch(() => 'failed'),
        stop: () => controller.abort(),
      };
    },
    stopAll: () => activeController?.abort(),
    async prefetchTexts(bundledTexts) {
      for (const text of bundledTexts) await loadClip(createAudioKey(text));
    },
  };
}
