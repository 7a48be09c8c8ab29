import type { RecordMaps } from '../domain/records/records';
import { type KeyedChunk, listArticleChunks, listRequiredChunks } from '../domain/sync/syncChunks';
import { compressText, serializeChunk } from '../domain/sync/syncValue';
import type { SyncValues } from './syncStore';
import { yieldToEventLoop } from './yieldToEventLoop';

/** iCloud holds 1,048,576 bytes and 1,024 keys. The margin covers a push that is half applied. */
const BYTE_BUDGET = 1_000_000;
const MAXIMUM_ARTICLE_COUNT = 900;

interface SyncPayload {
  values: SyncValues;
  omittedArticleCount: number;
}

interface RemoteSnapshot {
  values: SyncValues;
  /** Returns the decompressed value of `key`. */
  readText: (key: string) => string;
}

function haveSameRecords(first: KeyedChunk, second: KeyedChunk): boolean {
  const firstRecords = first.records[first.type];
  const secondRecords = second.records[second.type];
  return (
    firstRecords.length === secondRecords.length &&
    firstRecords.every((record, index) => record === secondRecords[index])
  );
}

/** Returns a function that encodes records for the cloud. It compresses only changed chunks. */
export function createSyncEncoder(): (
  records: RecordMaps,
  remote: RemoteSnapshot,
) => Promise<SyncPayload> {
  const encodedByKey = new Map<string, { chunk: KeyedChunk; value: string }>();

  async function encodeChunk(chunk: KeyedChunk, remote: RemoteSnapshot): Promise<string> {
    const remoteValue = remote.values[chunk.key];
    const encoded = encodedByKey.get(chunk.key);
    const isUnchanged = encoded && haveSameRecords(encoded.chunk, chunk);
    if (isUnchanged && (remoteValue === undefined || remoteValue === encoded.value))
      return encoded.value;
    await yieldToEventLoop();
    const text = serializeChunk(chunk);
    // Equal content keeps its remote value, which another compressor version may have written.
    const value =
      remoteValue !== undefined && remote.readText(chunk.key) === text
        ? remoteValue
        : compressText(text);
    encodedByKey.set(chunk.key, { chunk, value });
    return value;
  }

  return async (records, remote) => {
    const values: Record<string, string> = {};
    let byteCount = 0;
    for (const chunk of listRequiredChunks(records)) {
      const value = await encodeChunk(chunk, remote);
      values[chunk.key] = value;
      byteCount += chunk.key.length + value.length;
    }

    const articleChunks = listArticleChunks(records);
    for (const [index, chunk] of articleChunks.entries()) {
      const value = await encodeChunk(chunk, remote);
      byteCount += chunk.key.length + value.length;
      if (byteCount > BYTE_BUDGET || index === MAXIMUM_ARTICLE_COUNT) {
        return { values, omittedArticleCount: articleChunks.length - index };
      }
      values[chunk.key] = value;
    }
    return { values, omittedArticleCount: 0 };
  };
}
