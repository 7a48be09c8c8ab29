import { compareStrings } from '../domain/common/arrays';
import { getResetAt } from '../domain/records/progressReset';
import {
  getRecordId,
  indexRecords,
  PROGRESS_TYPES,
  RECORD_TYPES,
  type RecordByType,
  type RecordLists,
  type RecordType,
} from '../domain/records/records';
import { decodeRows, encodeRow } from '../domain/records/rowCodecs';
import type { FormatProblem } from '../domain/records/versionedJson';
import type { SpeakingAttempt } from '../domain/speaking/speakingAttempt';
import { indexNewestRecords } from '../domain/sync/mergeRecords';
import type { KeyValueStore } from '../services/keyValueStore';
import type { Mutation } from './mutation';
import { createPartitionPrefix, createTablePrefix, getRecordPrefix } from './partitions';
import { openRowDatabase } from './rowDatabase';
import type { StoredRow } from './storedValue';

export interface RecordChanges {
  /** A saved reset also deletes the progress records that were updated before it. */
  saved: RecordLists;
  deleted: RecordLists;
}

export interface RecordStorage {
  readTable<Type extends RecordType>(type: Type): Promise<ReadonlyMap<string, RecordByType[Type]>>;
  readAttemptsOn(localDate: string): Promise<SpeakingAttempt[]>;
  /** Reads whole days, newest first, until it has `minimumCount` attempts. */
  readLatestAttempts(minimumCount: number): Promise<SpeakingAttempt[]>;
  /** Resolves to false on failure. The changes are then retried with the next write. */
  writeChanges(changes: RecordChanges): Promise<boolean>;
}

function listMutations({ saved, deleted }: RecordChanges): Mutation[] {
  return RECORD_TYPES.flatMap((type) => [
    ...(PROGRESS_TYPES.includes(type) ? saved.resets : []).map((reset): Mutation => [
      'prune',
      createTablePrefix(type),
      reset.updatedAt,
    ]),
    ...deleted[type].map((record): Mutation => [
      'delete',
      getRecordPrefix(type, record),
      getRecordId(record),
    ]),
    ...saved[type]
      .map((record): Mutation => ['put', getRecordPrefix(type, record), encodeRow(type, record)])
      // A large write spans several journals; sorted, it still rewrites each partition about once.
      .sort(([, firstPrefix], [, secondPrefix]) => compareStrings(firstPrefix, secondPrefix)),
  ]);
}

export async function openRecordStorage(
  keyValueStore: KeyValueStore,
  reportProblem: (problem: FormatProblem) => void,
): Promise<RecordStorage> {
  const database = await openRowDatabase(keyValueStore, reportProblem);

  /** A reset cannot prune a value that is unreadable at that moment, so each read applies it too. */
  async function dropResetRows(rows: StoredRow[]): Promise<StoredRow[]> {
    const resetAt = getResetAt((await readRecords('resets', createTablePrefix('resets'))).values());
    return resetAt === '' ? rows : rows.filter(([, updatedAt]) => String(updatedAt) >= resetAt);
  }

  async function readRecords<Type extends RecordType>(
    type: Type,
    keyPrefix: string,
  ): Promise<ReadonlyMap<string, RecordByType[Type]>> {
    const storedRows = await database.readRows(keyPrefix);
    const rows = PROGRESS_TYPES.includes(type) ? await dropResetRows(storedRows) : storedRows;
    const records = decodeRows(type, rows);
    if (records.length < rows.length) reportProblem('unreadable');
    const recordsById = indexRecords(records);
    // An id repeats when its record was written again beside an unreadable segment.
    return recordsById.size === records.length ? recordsById : indexNewestRecords(type, records);
  }

  async function readAttempts(partitionPrefix: string): Promise<SpeakingAttempt[]> {
    return [...(await readRecords('attempts', partitionPrefix)).values()];
  }

  return {
    readTable: (type) => readRecords(type, createTablePrefix(type)),
    readAttemptsOn: (localDate) => readAttempts(createPartitionPrefix('attempts', localDate)),
    async readLatestAttempts(minimumCount) {
      const partitionPrefixes = await database.listPartitionPrefixes(createTablePrefix('attempts'));
      const attempts: SpeakingAttempt[] = [];
      for (const partitionPrefix of partitionPrefixes.reverse()) {
        if (attempts.length >= minimumCount) break;
        attempts.push(...(await readAttempts(partitionPrefix)));
      }
      return attempts;
    },
    writeChanges: (changes) => database.writeMutations(listMutations(changes)),
  };
}
