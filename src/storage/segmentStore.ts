import { groupItems } from '../domain/common/arrays';
import { memoizeByKey } from '../domain/common/memoize';
import type { FormatProblem } from '../domain/records/versionedJson';
import type { KeyValueStore } from '../services/keyValueStore';
import { applyMutations, type Mutation } from './mutation';
import { readStoredRows, serializeRows, type StoredRow } from './storedValue';

const SEGMENT_INDEX_LENGTH = 3;

/**
 * Stores rows under keys of the form `<table>/<partition>/<segment index>`. Writes go to the last
 * segment of a partition, and to a new one when that is full or unreadable.
 */
interface SegmentStore {
  /** Lists the keys that start with `keyPrefix`, in ascending order. */
  listKeys(keyPrefix: string): string[];
  readRows(keyPrefix: string): Promise<StoredRow[]>;
  writeMutations(mutations: readonly Mutation[]): Promise<void>;
}

export function createSegmentKey(partitionPrefix: string, segmentIndex: number): string {
  return partitionPrefix + String(segmentIndex).padStart(SEGMENT_INDEX_LENGTH, '0');
}

export function getSegmentIndex(key: string): number {
  return Number(key.slice(-SEGMENT_INDEX_LENGTH));
}

export function getPartitionPrefix(key: string): string {
  return key.slice(0, -SEGMENT_INDEX_LENGTH);
}

export async function openSegmentStore(
  keyValueStore: KeyValueStore,
  reportProblem: (problem: FormatProblem) => void,
): Promise<SegmentStore> {
  const initialKeys = await keyValueStore.getAllKeys();
  // Keys are grouped by table, so that reading one table does not scan the keys of the history.
  const getKeysByTablePrefix = memoizeByKey(
    (tablePrefix: string) => new Set(initialKeys.filter((key) => key.startsWith(tablePrefix))),
  );
  const getTableKeys = (keyPrefix: string): Set<string> =>
    getKeysByTablePrefix(keyPrefix.slice(0, keyPrefix.indexOf('/') + 1));
  // The app has not seen the rows of these keys, so it must not replace them, even if a later read works.
  const unreadableKeys = new Set<string>();
  const listKeys = (keyPrefix: string): string[] =>
    [...getTableKeys(keyPrefix)].filter((key) => key.startsWith(keyPrefix)).sort();

  /** Resolves to null for a value that must be kept as it is. */
  async function readSegment(key: string): Promise<StoredRow[] | null> {
    if (unreadableKeys.has(key)) return null;
    const rows = await readStoredRows(keyValueStore, key);
    if (typeof rows !== 'string') return rows;
    unreadableKeys.add(key);
    reportProblem(rows);
    return null;
  }

  async function writeSegments(
    partitionPrefix: string,
    firstSegmentIndex: number,
    rows: readonly StoredRow[],
  ): Promise<void> {
    if (rows.length === 0) {
      const key = createSegmentKey(partitionPrefix, firstSegmentIndex);
      await keyValueStore.removeItem(key);
      getTableKeys(key).delete(key);
    }
    // Later segments come first, so a row that moves to one is never absent from both.
    for (const [offset, { text }] of [...serializeRows(rows).entries()].reverse()) {
      const key = createSegmentKey(partitionPrefix, firstSegmentIndex + offset);
      await keyValueStore.setItem(key, text);
      getTableKeys(key).add(key);
    }
  }

  async function updatePartition(
    partitionPrefix: string,
    mutations: readonly Mutation[],
  ): Promise<void> {
    const lastKey = listKeys(partitionPrefix).at(-1) ?? createSegmentKey(partitionPrefix, 0);
    const rows = await readSegment(lastKey);
    const segmentIndex = getSegmentIndex(lastKey) + (rows === null ? 1 : 0);
    await writeSegments(partitionPrefix, segmentIndex, applyMutations(rows ?? [], mutations));
  }

  /** Applies a `delete` or `prune` to every segment under its key prefix. */
  async function removeRows(mutation: Mutation): Promise<void> {
    const [, keyPrefix] = mutation;
    for (const key of listKeys(keyPrefix)) {
      const rows = await readSegment(key);
      if (rows)
        await writeSegments(
          getPartitionPrefix(key),
          getSegmentIndex(key),
          applyMutations(rows, [mutation]),
        );
    }
  }

  async function putRows(mutations: readonly Mutation[]): Promise<void> {
    for (const [partitionPrefix, partitionMutations] of groupItems(
      mutations,
      ([, keyPrefix]) => keyPrefix,
    )) {
      await updatePartition(partitionPrefix, partitionMutations);
    }
  }

  return {
    listKeys,
    async readRows(keyPrefix) {
      const segments = await Promise.all(listKeys(keyPrefix).map(readSegment));
      return segments.flatMap((rows) => rows ?? []);
    },
    async writeMutations(mutations) {
      let consecutivePuts: Mutation[] = [];
      for (const mutation of mutations) {
        if (mutation[0] === 'put') {
          consecutivePuts.push(mutation);
        } else {
          await putRows(consecutivePuts);
          consecutivePuts = [];
          await removeRows(mutation);
        }
      }
      await putRows(consecutivePuts);
    },
  };
}
