import * as z from 'zod/mini';

import { removeDuplicates } from '../domain/common/arrays';
import type { FormatProblem } from '../domain/records/versionedJson';
import type { KeyValueStore } from '../services/keyValueStore';
import { createTaskQueue } from '../services/taskQueue';
import { applyMutations, type Mutation, mutationSchema } from './mutation';
import {
  createSegmentKey,
  getPartitionPrefix,
  getSegmentIndex,
  openSegmentStore,
} from './segmentStore';
import { EMPTY_VALUE, readStoredRows, serializeRows, type StoredRow } from './storedValue';

const JOURNAL_PREFIX = 'journal/pending/';

/** Makes a write to several keys atomic: it is stored in a journal first, and replayed at launch. */
interface RowDatabase {
  listPartitionPrefixes(tablePrefix: string): Promise<string[]>;
  /** Includes the mutations that are not written yet. An id can repeat; its last row is current. */
  readRows(keyPrefix: string): Promise<StoredRow[]>;
  /** Resolves to false on failure. The mutations then stay queued for the next call. */
  writeMutations(mutations: readonly Mutation[]): Promise<boolean>;
}

async function readJournal(
  keyValueStore: KeyValueStore,
  key: string,
): Promise<Mutation[] | FormatProblem> {
  const rows = await readStoredRows(keyValueStore, key);
  return typeof rows === 'string'
    ? rows
    : (z.array(mutationSchema).safeParse(rows).data ?? 'unreadable');
}

export async function openRowDatabase(
  keyValueStore: KeyValueStore,
  reportProblem: (problem: FormatProblem) => void,
): Promise<RowDatabase> {
  const segments = await openSegmentStore(keyValueStore, reportProblem);
  const enqueueTask = createTaskQueue();
  let journalKey = segments.listKeys(JOURNAL_PREFIX).at(-1) ?? createSegmentKey(JOURNAL_PREFIX, 0);
  let pendingMutations: Mutation[] = [];

  const journal = await readJournal(keyValueStore, journalKey);
  if (typeof journal === 'string') {
    reportProblem(journal);
    journalKey = createSegmentKey(JOURNAL_PREFIX, getSegmentIndex(journalKey) + 1);
  } else {
    pendingMutations = journal;
  }

  /** After a skipped journal, an empty one stays, so that the stale one is never replayed. */
  function clearJournal(): Promise<void> {
    if (getSegmentIndex(journalKey) === 0) return keyValueStore.removeItem(journalKey);
    return keyValueStore.setItem(journalKey, EMPTY_VALUE);
  }

  async function flushPendingMutations(): Promise<void> {
    for (const { text, rowCount } of serializeRows(pendingMutations)) {
      await keyValueStore.setItem(journalKey, text);
      await segments.writeMutations(pendingMutations.slice(0, rowCount));
      await clearJournal();
      pendingMutations = pendingMutations.slice(rowCount);
    }
  }

  /** A full disk has no room for a journal until a pending reset has freed its space. */
  async function pruneAndFlushAgain(): Promise<void> {
    await segments.writeMutations(pendingMutations.filter(([operation]) => operation === 'prune'));
    await flushPendingMutations();
  }

  function listPartitionPrefixes(tablePrefix: string): string[] {
    const pendingPrefixes = pendingMutations.flatMap(([operation, prefix]) =>
      operation === 'put' && prefix.startsWith(tablePrefix) ? [prefix] : [],
    );
    return removeDuplicates([
      ...segments.listKeys(tablePrefix).map(getPartitionPrefix),
      ...pendingPrefixes,
    ]).sort();
  }

  return {
    listPartitionPrefixes: (tablePrefix) =>
      enqueueTask(async () => listPartitionPrefixes(tablePrefix)),
    readRows: (keyPrefix) =>
      enqueueTask(async () => {
        const rows = await segments.readRows(keyPrefix);
        const mutations = pendingMutations.filter(
          ([, prefix]) => prefix.startsWith(keyPrefix) || keyPrefix.startsWith(prefix),
        );
        return mutations.length === 0 ? rows : applyMutations(rows, mutations);
      }),
    writeMutations: (mutations) =>
      enqueueTask(() => {
        pendingMutations = pendingMutations.concat(mutations);
        return flushPendingMutations()
          .catch(pruneAndFlushAgain)
          .then(
            () => true,
            () => false,
          );
      }),
  };
}
