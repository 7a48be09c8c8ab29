import type { PermissionState } from './device';

export type RecognitionError = 'denied' | 'offline' | 'unavailable' | 'silence' | 'interrupted';
export type RecognitionResult = { text: string } | { error: RecognitionError };

export interface SpeechRecognizer {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves when recognition ends, which can be before `stop`. `volume` is from 0 to 1. */
  start(onVolume: (volume: number) => void): Promise<RecognitionResult>;
  stop(): void;
  /** Ends recognition with the error `interrupted`. */
  abort(): void;
}
