import type { RecordLists, RecordMaps } from '../domain/records/records';
import type { SyncOutcome } from '../domain/sync/syncState';
import { areSyncValuesEqual, decodeSyncValue } from '../domain/sync/syncValue';
import { createSyncEncoder, yieldToEventLoop } from './syncEncoder';
import type { SyncStore, SyncValues } from './syncStore';

export interface LocalReplica {
  /** The records in memory, with the latest speaking attempts. */
  readRecords(): Promise<RecordMaps>;
  /** Saves the records of `incoming` that win the merge. */
  mergeRecords(incoming: RecordLists): void;
  /** True while an answer can still be undone. */
  isPaused(): boolean;
}

function listDifferingEntries(
  values: SyncValues,
  otherValues: SyncValues,
): [key: string, value: string][] {
  return Object.entries(values).filter(
    ([key, value]) => !areSyncValuesEqual(value, otherValues[key]),
  );
}

function getMergePriority(key: string): number {
  return key.startsWith('resets.') ? 0 : 1;
}

/** Returns a function that pulls, merges record by record, and pushes what then differs. */
export function createSynchronizer(
  syncStore: SyncStore,
  replica: LocalReplica,
): () => Promise<SyncOutcome> {
  const encodeRecords = createSyncEncoder();

  /** Resolves to the outcome that ends the sync early, or to null. */
  async function mergeRemoteValues(remoteValues: SyncValues): Promise<SyncOutcome | null> {
    const local = await encodeRecords(await replica.readRecords());
    // The reset comes first, so that a record which it drops cannot win over a restored one.
    const entries = listDifferingEntries(remoteValues, local.values).sort(
      ([firstKey], [secondKey]) => getMergePriority(firstKey) - getMergePriority(secondKey),
    );
    for (const [, value] of entries) {
      await yieldToEventLoop();
      if (replica.isPaused()) return { status: 'paused' };
      const chunk = decodeSyncValue(value);
      if (chunk === 'newerVersion') return { status: 'failed', cause: chunk };
      // An unreadable value is replaced by the push; the device that wrote it still has its records.
      if (chunk !== 'unreadable') replica.mergeRecords(chunk.records);
    }
    return null;
  }

  return async () => {
    const remote = await syncStore.pull();
    if (remote.failure) return { status: 'failed', cause: remote.failure };
    const earlyOutcome = await mergeRemoteValues(remote.values);
    if (earlyOutcome) return earlyOutcome;

    const records = await replica.readRecords();
    const hasUndoableAnswer = replica.isPaused();
    const { values, omittedArticleCount } = await encodeRecords(records);
    if (hasUndoableAnswer || replica.isPaused()) return { status: 'paused' };

    const changedEntries = listDifferingEntries(values, remote.values);
    const removedKeys = Object.keys(remote.values).filter((key) => !(key in values));
    const hasChanges = changedEntries.length + removedKeys.length > 0;
    const failure = hasChanges
      ? await syncStore.push(Object.fromEntries(changedEntries), removedKeys)
      : null;
    return failure
      ? { status: 'failed', cause: failure }
      : { status: 'synced', omittedArticleCount };
  };
}
