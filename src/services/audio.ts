import type { TextRange } from '../domain/common/textRange';

export interface WordTiming extends TextRange {
  startMs: number;
  endMs: number;
}

export interface DownloadedClip {
  bytes: Uint8Array<ArrayBuffer>;
  timings: WordTiming[];
}

export interface CachedClip {
  uri: string;
  timings: WordTiming[];
}

/** `refused` is an error status or an invalid body. `unreachable` is no complete response. */
export type DownloadFailure = 'refused' | 'unreachable';
export type PlaybackOutcome = 'finished' | 'stopped' | 'failed';

export interface AudioClient {
  downloadClip(audioKey: string, signal: AbortSignal): Promise<DownloadedClip | DownloadFailure>;
}

export interface AudioCache {
  readClip(audioKey: string): Promise<CachedClip | null>;
  writeClip(audioKey: string, clip: DownloadedClip): Promise<CachedClip>;
  deleteClip(audioKey: string): void;
}

export interface PlaybackOptions {
  rate: number;
  signal: AbortSignal;
}

export interface AudioPlayer {
  /** `positionMs` is a position in the clip, whatever the rate. */
  playClip(
    uri: string,
    options: PlaybackOptions,
    onPosition: (positionMs: number) => void,
  ): Promise<PlaybackOutcome>;
}

export interface DeviceVoice {
  /** Not every speech engine calls `onWord`. */
  speakText(
    text: string,
    options: PlaybackOptions,
    onWord: (range: TextRange) => void,
  ): Promise<PlaybackOutcome>;
}
