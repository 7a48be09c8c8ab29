import { createTimestampAfter } from '../common/dates';
import {
  createRecordLists,
  getRecordId,
  PROGRESS_TYPES,
  type RecordLists,
  type RecordMaps,
  type RecordType,
} from '../records/records';
import { decodeRows, encodeRow } from '../records/rowCodecs';
import { isArrayOfArrays, parseVersionedJson } from '../records/versionedJson';
import { isNewerRecord } from './mergeRecords';

export const MAXIMUM_BACKUP_BYTES = 100_000_000;

const BACKUP_FORMAT = 'wordstair-backup';
const BACKUP_FORMAT_VERSION = 1;
/** A reset is left out: importing one would delete progress on the importing device. */
const BACKUP_TYPES: readonly RecordType[] = ['settings', 'articles', ...PROGRESS_TYPES];

export type BackupProblem = 'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge';
export type BackupOutcome = 'exported' | 'imported' | 'writeFailed' | 'readFailed' | BackupProblem;

export function serializeBackup(records: RecordLists, now: Date): string {
  const tables = BACKUP_TYPES.map(
    (type) => [type, records[type].map((record) => encodeRow(type, record))] as const,
  );
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    ...Object.fromEntries(tables),
  });
}

/** The card and stat codecs check only the shape of a date, and a person can edit a backup. */
function hasValidDates({ cards, dailyStats }: RecordLists): boolean {
  const dates = [
    ...cards.flatMap((card) => [card.dueAt, card.lastReviewedAt ?? card.updatedAt]),
    ...dailyStats.map((stat) => stat.date),
  ];
  return dates.every((date) => !Number.isNaN(Date.parse(date)));
}

/** Returns all records of the backup, or the reason why none can be used. */
export function parseBackup(text: string): RecordLists | BackupProblem {
  // `trim` also removes the byte order mark that some editors add.
  const document = parseVersionedJson(text.trim(), BACKUP_FORMAT_VERSION);
  if (!text.includes(`"${BACKUP_FORMAT}"`)) return 'notBackup';
  if (document.problem) return document.problem === 'unreadable' ? 'damaged' : document.problem;

  const getRows = (type: RecordType): unknown[][] | undefined => {
    const rows = document.fields[type];
    return BACKUP_TYPES.includes(type) && isArrayOfArrays(rows) ? rows : undefined;
  };
  const records = createRecordLists((type) => decodeRows(type, getRows(type) ?? []));
  const isComplete = BACKUP_TYPES.every((type) => records[type].length === getRows(type)?.length);
  return isComplete && hasValidDates(records) ? records : 'damaged';
}

/**
 * Merges each backup record with its local version, and undeletes articles. Progress and undeleted
 * articles get a new `updatedAt`, so that no earlier reset or tombstone drops them, even an unsynced one.
 */
export function selectRestoredRecords(
  local: RecordMaps,
  backup: RecordLists,
  now: Date,
): RecordLists {
  const updatedAt = now.toISOString();
  const restored = createRecordLists((type) =>
    backup[type].map((record) => {
      const localRecord = local[type].get(getRecordId(record));
      const winner = localRecord && isNewerRecord(type, localRecord, record) ? localRecord : record;
      return PROGRESS_TYPES.includes(type) ? { ...winner, updatedAt } : winner;
    }),
  );
  const undeletedArticles = backup.articles.flatMap((article) => {
    const localArticle = local.articles.get(article.id);
    return localArticle?.isDeleted
      ? [{ ...article, updatedAt: createTimestampAfter(localArticle.updatedAt, now) }]
      : [];
  });
  return {
    ...restored,
    articles: [...restored.articles, ...undeletedArticles].filter((article) => !article.isDeleted),
  };
}
