import type { SyncFailure } from '../domain/sync/syncState';
import type { Unsubscribe } from './device';

export type SyncStoreFailure = Exclude<SyncFailure, 'newerVersion'>;

/** Each value is an encoded group of records, and each record has `updatedAt`. */
export type SyncValues = Readonly<Record<string, string>>;

export type PullResult = { failure: null; values: SyncValues } | { failure: SyncStoreFailure };

export interface SyncStore {
  pull(): Promise<PullResult>;
  /** The last write to a key wins. Resolves to null on success. */
  push(values: SyncValues, removedKeys: readonly string[]): Promise<SyncStoreFailure | null>;
  /** Reports a change by another device with null, and a failed upload with its cause. */
  subscribeToChanges(listener: (failure: SyncStoreFailure | null) => void): Unsubscribe;
}
