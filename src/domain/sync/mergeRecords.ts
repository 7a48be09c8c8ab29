import { compareStrings } from '../common/arrays';
import type { DailyStat } from '../progress/dailyStat';
import { getResetAt } from '../records/progressReset';
import {
  type AnyRecord,
  createRecordLists,
  getRecordId,
  PROGRESS_TYPES,
  type RecordByType,
  type RecordLists,
  type RecordMaps,
  type RecordType,
} from '../records/records';
import type { Row } from '../records/row';
import { encodeRow } from '../records/rowCodecs';

type Comparator<Item> = (first: Item, second: Item) => number;

function countEvents(stat: DailyStat): number {
  return stat.answers + stat.speakingAttempts;
}

/** Rules that come before last-write-wins. */
const PRIMARY_COMPARATORS: { [Type in RecordType]?: Comparator<RecordByType[Type]> } = {
  cards: (first, second) => compareStrings(first.lastReviewedAt ?? '', second.lastReviewedAt ?? ''),
  // One device's counts only grow, so an old backup cannot lower them.
  dailyStats: (first, second) => countEvents(first) - countEvents(second),
};

function compareRows(first: Row, second: Row): number {
  const isEqual =
    first.length === second.length && first.every((value, index) => value === second[index]);
  return isEqual ? 0 : compareStrings(JSON.stringify(first), JSON.stringify(second));
}

/** A total order, so every device picks the same version even when the timestamps are equal. */
export function isNewerRecord<Type extends RecordType>(
  type: Type,
  candidate: RecordByType[Type],
  current: RecordByType[Type] | undefined,
): boolean {
  if (current === undefined) return true;
  const order =
    (PRIMARY_COMPARATORS[type]?.(candidate, current) ?? 0) ||
    compareStrings(candidate.updatedAt, current.updatedAt) ||
    compareRows(encodeRow(type, candidate), encodeRow(type, current));
  return order > 0;
}

/** Keeps the newest version of each id in `records`. */
export function indexNewestRecords<Type extends RecordType>(
  type: Type,
  records: readonly RecordByType[Type][],
): Map<string, RecordByType[Type]> {
  const recordsById = new Map<string, RecordByType[Type]>();
  for (const record of records) {
    const id = getRecordId(record);
    if (isNewerRecord(type, record, recordsById.get(id))) recordsById.set(id, record);
  }
  return recordsById;
}

export function isDroppedByReset(type: RecordType, record: AnyRecord, resetAt: string): boolean {
  return record.updatedAt < resetAt && PROGRESS_TYPES.includes(type);
}

/** Selects the records of `incoming` that win over `local` and that no reset on either side drops. */
export function selectWinningRecords(local: RecordMaps, incoming: RecordLists): RecordLists {
  const resetAt = getResetAt([...local.resets.values(), ...incoming.resets]);
  return createRecordLists((type) => {
    const records = incoming[type].filter(
      (record) =>
        !isDroppedByReset(type, record, resetAt) &&
        isNewerRecord(type, record, local[type].get(getRecordId(record))),
    );
    // After a partial push, the cloud can hold both an article and its tombstone.
    return [...indexNewestRecords(type, records).values()];
  });
}
