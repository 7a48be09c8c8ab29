import { memoizeByKey } from '../domain/common/memoize';
import {
  createRecordLists,
  type RecordByType,
  type RecordLists,
  type RecordMaps,
  type RecordType,
} from '../domain/records/records';
import type { SyncOutcome } from '../domain/sync/syncState';
import { decompressValue, parseChunk } from '../domain/sync/syncValue';
import { createSyncEncoder } from './syncEncoder';
import type { SyncStore, SyncValues } from './syncStore';
import { yieldToEventLoop } from './yieldToEventLoop';

export interface LocalReplica {
  /** The records in memory, with the latest speaking attempts. */
  readRecords(): Promise<RecordMaps>;
  /** Saves the records of `incoming` that win the merge. */
  mergeRecords(incoming: RecordLists): Promise<unknown>;
  /** True while an answer can still be undone. */
  isPaused(): boolean;
}

function listChangedEntries(
  values: SyncValues,
  previousValues: SyncValues,
): [key: string, value: string][] {
  return Object.entries(values).filter(([key, value]) => value !== previousValues[key]);
}

async function parseChunks(
  keys: readonly string[],
  readText: (key: string) => string,
): Promise<RecordLists | 'newerVersion'> {
  const chunkRecords: RecordLists[] = [];
  for (const key of keys) {
    await yieldToEventLoop();
    const chunk = parseChunk(readText(key));
    if (chunk === 'newerVersion') return chunk;
    // An unreadable value is replaced by the push; the device that wrote it still has its records.
    if (chunk !== 'unreadable') chunkRecords.push(chunk.records);
  }
  return createRecordLists(<Type extends RecordType>(type: Type) =>
    chunkRecords.flatMap<RecordByType[Type]>((records) => records[type]),
  );
}

/** Returns a function that pulls, merges record by record, and pushes what then differs. */
export function createSynchronizer(
  syncStore: SyncStore,
  replica: LocalReplica,
): () => Promise<SyncOutcome> {
  const encodeRecords = createSyncEncoder();
  // These were encoded from the local records, so an equal remote value holds nothing new.
  let localValues: SyncValues = {};

  return async () => {
    const remote = await syncStore.pull();
    if (remote.failure) return { status: 'failed', cause: remote.failure };
    const readText = memoizeByKey((key: string) => decompressValue(remote.values[key] ?? ''));
    const incoming = await parseChunks(
      listChangedEntries(remote.values, localValues).map(([key]) => key),
      readText,
    );
    if (incoming === 'newerVersion') return { status: 'failed', cause: incoming };
    if (replica.isPaused()) return { status: 'paused' };
    await replica.mergeRecords(incoming);

    const records = await replica.readRecords();
    if (replica.isPaused()) return { status: 'paused' };
    const { values, omittedArticleCount } = await encodeRecords(records, {
      values: remote.values,
      readText,
    });
    localValues = values;
    if (replica.isPaused()) return { status: 'paused' };

    const changedEntries = listChangedEntries(values, remote.values);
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
