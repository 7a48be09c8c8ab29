import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

export const END_EVENT_TIMEOUT_MS = 3000;

const ANDROID_13_API_LEVEL = 33;
const VOLUME_INTERVAL_MS = 100;
const MAXIMUM_VOLUME = 10;

export interface RecognitionRequest {
  stopSignal: AbortSignal;
  abortSignal: AbortSignal;
  onVolume(volume: number): void;
}

export interface RecognitionRun {
  text: string;
  /** The first native error code. The library sends codes that its own type omits. */
  errorCode: string | null;
}

export function isAndroid13OrLater(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
}

/** Passes no `contextualStrings` and one alternative, because biasing would hide mistakes. */
function createOptions(requiresOnDeviceRecognition: boolean): ExpoSpeechRecognitionOptions {
  return {
    lang: 'en-US',
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    requiresOnDeviceRecognition,
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    // Before Android 13, this key fails the start.
    ...(isAndroid13OrLater() && { androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false } }),
  };
}

/** Recognition leaves iOS in measurement mode, in which playback is very quiet. */
function restorePlaybackCategory(): void {
  if (Platform.OS !== 'ios') return;
  ExpoSpeechRecognitionModule.setCategoryIOS({
    category: 'playback',
    categoryOptions: [],
    mode: 'default',
  });
}

/** Runs the native recognizer once, from `start` to its `end` event. */
export function runRecognition(
  { stopSignal, abortSignal, onVolume }: RecognitionRequest,
  isOnDevice: boolean,
): Promise<RecognitionRun> {
  return new Promise((resolve) => {
    const finalSegments: string[] = [];
    let interimSegment = '';
    let errorCode: string | null = null;
    let hasStarted = false;
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('start', () => {
        hasStarted = true;
        if (stopSignal.aborted || abortSignal.aborted) requestEnd();
      }),
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        const transcript = results[0]?.transcript.trim() ?? '';
        if (transcript === '') return;
        if (isFinal) finalSegments.push(transcript);
        interimSegment = isFinal ? '' : transcript;
      }),
      ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) => {
        onVolume(Math.min(1, Math.max(0, value / MAXIMUM_VOLUME)));
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        errorCode ??= error;
      }),
      ExpoSpeechRecognitionModule.addListener('end', finishRun),
    ];

    function finishRun(): void {
      clearTimeout(endTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      stopSignal.removeEventListener('abort', requestEnd);
      abortSignal.removeEventListener('abort', requestEnd);
      resolve({ text: [...finalSegments, interimSegment].join(' ').trim(), errorCode });
      restorePlaybackCategory();
    }

    function requestEnd(): void {
      // The `end` event is missing after an idle stop on Android and after one iOS failure.
      endTimer ??= setTimeout(() => {
        errorCode ??= 'end-timeout';
        ExpoSpeechRecognitionModule.abort();
        finishRun();
      }, END_EVENT_TIMEOUT_MS);
      // A call before the `start` event can overtake the start and leave the microphone on.
      if (!hasStarted) return;
      if (abortSignal.aborted) ExpoSpeechRecognitionModule.abort();
      else ExpoSpeechRecognitionModule.stop();
    }

    stopSignal.addEventListener('abort', requestEnd);
    abortSignal.addEventListener('abort', requestEnd);
    ExpoSpeechRecognitionModule.start(createOptions(isOnDevice));
  });
}
