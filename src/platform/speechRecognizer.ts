import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { PermissionState } from '../services/device';
import type {
  RecognitionError,
  RecognitionResult,
  SpeechRecognizer,
} from '../services/speechRecognizer';
import { createTaskQueue } from '../services/taskQueue';
import { getPermissionState } from './permissionState';
import {
  isAndroid13OrLater,
  type RecognitionRequest,
  type RecognitionRun,
  runRecognition,
} from './recognitionRun';

const MODEL_QUERY_TIMEOUT_MS = 2000;

/** Every other code means `unavailable`. */
const ERROR_BY_CODE: Record<string, RecognitionError> = {
  'not-allowed': 'denied',
  network: 'offline',
  aborted: 'interrupted',
  interrupted: 'interrupted',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  'end-timeout': 'silence',
  client: 'silence',
};

async function getPermission(): Promise<PermissionState> {
  return getPermissionState(await ExpoSpeechRecognitionModule.getPermissionsAsync());
}

/** The iOS availability checks test the phone's language, not English, so iOS just tries. */
async function hasOnDeviceModel(): Promise<boolean> {
  if (Platform.OS === 'ios') return true;
  if (!isAndroid13OrLater()) return false;
  return new Promise((resolve) => {
    setTimeout(() => resolve(false), MODEL_QUERY_TIMEOUT_MS);
    ExpoSpeechRecognitionModule.getSupportedLocales({}).then(
      ({ installedLocales }) => resolve(installedLocales.includes('en-US')),
      () => resolve(false),
    );
  });
}

async function interpretRun({ text, errorCode }: RecognitionRun): Promise<RecognitionResult> {
  const error = errorCode === null ? 'silence' : (ERROR_BY_CODE[errorCode] ?? 'unavailable');
  if (error === 'interrupted') return { error };
  // Android can answer a normal `stop` with the error `client` and no final result.
  if (text !== '') return { text };
  // On iOS this code also means that Dictation is off or its assets are missing.
  if (errorCode === 'service-not-allowed' && (await getPermission()) !== 'granted')
    return { error: 'denied' };
  return { error };
}

function isEngineFailure(result: RecognitionResult): boolean {
  return 'error' in result && (result.error === 'unavailable' || result.error === 'offline');
}

export function createSpeechRecognizer(): SpeechRecognizer {
  // The queue makes each recognition wait for the `end` event of the previous one.
  const enqueueTask = createTaskQueue();
  let stopController = new AbortController();
  let abortController = new AbortController();
  let prefersOnDevice = true;
  let hasRequestedModel = false;
  let modelQuery: Promise<boolean> | undefined;

  async function recognizeOnce(
    request: RecognitionRequest,
    isOnDevice: boolean,
  ): Promise<RecognitionResult> {
    if (request.stopSignal.aborted || request.abortSignal.aborted) return { error: 'silence' };
    const result = await interpretRun(await runRecognition(request, isOnDevice));
    // After a failure, the next run uses the other engine.
    if (isEngineFailure(result)) prefersOnDevice = !isOnDevice;
    return result;
  }

  /** Asks Android once to install the English model, so that a later try works offline. */
  function requestOnDeviceModel(): void {
    if (hasRequestedModel || !isAndroid13OrLater()) return;
    hasRequestedModel = true;
    ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: 'en-US' }).catch(
      () => undefined,
    );
  }

  async function recognizeSpeech(request: RecognitionRequest): Promise<RecognitionResult> {
    const hasModel = await (modelQuery ?? hasOnDeviceModel());
    if (hasModel && prefersOnDevice) {
      const onDeviceResult = await recognizeOnce(request, true);
      if (!isEngineFailure(onDeviceResult) || request.stopSignal.aborted) return onDeviceResult;
    }
    const result = await recognizeOnce(request, false);
    if (!hasModel && isEngineFailure(result)) requestOnDeviceModel();
    return result;
  }

  return {
    getPermission() {
      // Each card checks the permission first. Querying now keeps the delay out of the recording.
      modelQuery = hasOnDeviceModel();
      return getPermission();
    },
    requestPermission: async () =>
      getPermissionState(await ExpoSpeechRecognitionModule.requestPermissionsAsync()),
    async start(onVolume) {
      abortController.abort();
      stopController = new AbortController();
      abortController = new AbortController();
      const request = {
        onVolume,
        stopSignal: stopController.signal,
        abortSignal: abortController.signal,
      };
      const result = await enqueueTask(() => recognizeSpeech(request)).catch(
        (): RecognitionResult => ({ error: 'unavailable' }),
      );
      return request.abortSignal.aborted ? { error: 'interrupted' } : result;
    },
    stop: () => stopController.abort(),
    abort: () => abortController.abort(),
  };
}
