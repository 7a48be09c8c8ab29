import { getItemAt } from '../src/domain/common/arrays';
import type { PermissionState } from '../src/services/device';
import type {
  RecognitionError,
  RecognitionResult,
  SpeechRecognizer,
} from '../src/services/speechRecognizer';

const VOLUME_INTERVAL_MS = 60;
const SCRIPTED_VOLUMES = [
  0.1, 0.4, 0.7, 0.45, 0.5, 1, 0.8, 0.1, 0.7, 0.75, 0.3, 0.2, 0.25, 0.05, 0.6, 0.85, 0.35,
];
const SCRIPTED_ERRORS: readonly RecognitionError[] = [
  'denied',
  'offline',
  'unavailable',
  'silence',
  'interrupted',
];

interface ScriptedRecognizer extends SpeechRecognizer {
  permission: PermissionState;
  /** Called when a recording stops. */
  getResult: () => RecognitionResult;
}

/** `script` is an error name, "mistake", or the text to recognize. By default `playedText` is repeated. */
export function interpretSpeechScript(
  script: string | undefined,
  playedText: string | undefined,
): RecognitionResult {
  const error = SCRIPTED_ERRORS.find((name) => name === script);
  const text =
    script === 'mistake'
      ? playedText?.replace('r', 'l').replace(/ \S+$/, '')
      : (script ?? playedText);
  return error || text === undefined ? { error: error ?? 'silence' } : { text };
}

export function createScriptedRecognizer(
  permission: PermissionState,
  getResult: () => RecognitionResult,
): ScriptedRecognizer {
  let finishRecognition: ((result: RecognitionResult) => void) | undefined;

  const recognizer: ScriptedRecognizer = {
    permission,
    getResult,
    getPermission: async () => recognizer.permission,
    async requestPermission() {
      if (recognizer.permission === 'askable') recognizer.permission = 'granted';
      return recognizer.permission;
    },
    start: (onVolume) =>
      new Promise((resolve) => {
        let tickCount = 0;
        const timer = setInterval(() => {
          tickCount += 1;
          onVolume(getItemAt(SCRIPTED_VOLUMES, tickCount % SCRIPTED_VOLUMES.length));
        }, VOLUME_INTERVAL_MS);
        finishRecognition = (result) => {
          finishRecognition = undefined;
          clearInterval(timer);
          resolve(result);
        };
      }),
    stop: () => finishRecognition?.(recognizer.getResult()),
    abort: () => finishRecognition?.({ error: 'interrupted' }),
  };
  return recognizer;
}
