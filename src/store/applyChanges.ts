import { getResetAt } from '../domain/records/progressReset';
import {
  createRecordMaps,
  getRecordId,
  HISTORY_TYPES,
  indexRecords,
  type RecordMaps,
  upsertRecords,
} from '../domain/records/records';
import { isDroppedByReset } from '../domain/sync/mergeRecords';
import type { RecordChanges } from '../storage/recordStorage';

/** Applies `changes` to the records in memory. An unchanged record type keeps its map. */
export function applyChanges(records: RecordMaps, { saved, deleted }: RecordChanges): RecordMaps {
  const resetAt = getResetAt(saved.resets);
  return createRecordMaps((type) => {
    if (HISTORY_TYPES.includes(type)) return records[type];
    if (deleted[type].length === 0 && saved.resets.length === 0)
      return upsertRecords(records[type], saved[type]);

    const deletedIds = deleted[type].map(getRecordId);
    const keptRecords = [...records[type].values()].filter(
      (record) =>
        !deletedIds.includes(getRecordId(record)) && !isDroppedByReset(type, record, resetAt),
    );
    return upsertRecords(indexRecords(keptRecords), saved[type]);
  });
}
