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
import { readStoredRows, serializeRows, type StoredRow } from './storedValue';

const JOURNAL_PREFIX = 'journal/pending/';

/** Makes a write to several keys atomic: it is stored in a journal first, and replayed at launch. */
export interface RowDatabase {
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

  async function flushPendingMutations(): Promise<void> {
    for (const { text, rowCount } of serializeRows(pendingMutations)) {
      await keyValueStore.setItem(journalKey, text);
      await segments.writeMutations(pendingMutations.slice(0, rowCount));
      await keyValueStore.removeItem(journalKey);
      pendingMutations = pendingMutations.slice(rowCount);
    }
  }

  return {
    listPartitionPrefixes: (tablePrefix) =>
      enqueueTask(async () =>
        removeDuplicates(segments.listKeys(tablePrefix).map(getPartitionPrefix)),
      ),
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
        return flushPendingMutations().then(
          () => true,
          () => false,
        );
      }),
  };
}
