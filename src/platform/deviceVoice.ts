import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { DeviceVoice, PlaybackOutcome } from '../services/audio';
import { setAudioSessionActive } from './audioSession';

/** Android's engine sends no callback at all once its activity has been recreated. */
const START_TIMEOUT_MS = 5000;
/** The iOS rate scale is steep above 1: about 1.15 sounds like 1.5×. */
const IOS_FAST_RATE_FACTOR = 0.3;

function rankVoice({ language, quality, identifier }: Speech.Voice): number {
  // Android's "network" voices fail offline; iOS lists novelty and Eloquence voices too.
  const isGeneralPurpose = !/network|eloquence|speech\.synthesis/i.test(identifier);
  return (
    (isGeneralPurpose ? 4 : 0) +
    (/^eng?[-_]US/i.test(language) ? 2 : 0) +
    (quality === Speech.VoiceQuality.Enhanced ? 1 : 0)
  );
}

async function findBestEnglishVoice(): Promise<Speech.Voice | undefined> {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices
    .filter(({ language }) => /^eng?(?:[-_]|$)/i.test(language))
    .sort((first, second) => rankVoice(second) - rankVoice(first))[0];
}

function getVoiceOptions(voice: Speech.Voice, rate: number): Speech.SpeechOptions {
  // Android builds its locale without parsing a region.
  if (Platform.OS !== 'ios') return { voice: voice.identifier, language: 'en', rate };
  return {
    voice: voice.identifier,
    language: 'en-US',
    rate: rate > 1 ? 1 + (rate - 1) * IOS_FAST_RATE_FACTOR : rate,
  };
}

export function createDeviceVoice(): DeviceVoice {
  // Listing the voices at launch also starts the Android speech engine.
  const launchVoice = findBestEnglishVoice();

  return {
    async speakText(text, { rate, signal }, onWord) {
      const voice = (await launchVoice) ?? (await findBestEnglishVoice());
      await setAudioSessionActive(true);
      if (signal.aborted) return 'stopped';
      if (!voice) return 'failed';

      return new Promise((resolve) => {
        // `speak` queues, so the utterance is stopped before the next playback starts.
        function cancelSpeech(outcome: PlaybackOutcome): void {
          void Speech.stop();
          finishSpeech(outcome);
        }

        function finishSpeech(outcome: PlaybackOutcome): void {
          clearTimeout(startTimer);
          signal.removeEventListener('abort', handleAbort);
          resolve(outcome);
        }

        const handleAbort = (): void => cancelSpeech('stopped');
        const startTimer = setTimeout(() => cancelSpeech('failed'), START_TIMEOUT_MS);
        signal.addEventListener('abort', handleAbort);
        Speech.speak(text, {
          ...getVoiceOptions(voice, rate),
          onBoundary({ charIndex, charLength }: { charIndex: number; charLength: number }) {
            if (!signal.aborted)
              onWord({ startIndex: charIndex, endIndex: charIndex + Math.max(1, charLength) });
          },
          onStart: () => clearTimeout(startTimer),
          onDone: () => finishSpeech('finished'),
          onStopped: () => finishSpeech('stopped'),
          onError: () => finishSpeech('failed'),
        });
      });
    },
  };
}
