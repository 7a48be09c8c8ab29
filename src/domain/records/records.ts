import type { TestResult } from '../assessment/testResult';
import type { Entitlement } from '../entitlement/entitlement';
import type { DailyStat } from '../progress/dailyStat';
import type { QuizAnswer } from '../quiz/quizAnswer';
import type { ArticleQuizResult, UserArticle } from '../reading/article';
import type { ReviewCard } from '../review/reviewCard';
import type { SettingRecord } from '../settings/settings';
import type { SpeakingAttempt } from '../speaking/speakingAttempt';
import type { ProgressReset } from './progressReset';

/** Everything that the app stores about a learner. */
export interface RecordByType {
  resets: ProgressReset;
  entitlements: Entitlement;
  settings: SettingRecord;
  articles: UserArticle;
  cards: ReviewCard;
  dailyStats: DailyStat;
  testResults: TestResult;
  articleQuizResults: ArticleQuizResult;
  answers: QuizAnswer;
  attempts: SpeakingAttempt;
}

export type RecordType = keyof RecordByType;
export type AnyRecord = RecordByType[RecordType];
export type RecordLists = { [Type in RecordType]: readonly RecordByType[Type][] };
export type RecordMaps = { [Type in RecordType]: ReadonlyMap<string, RecordByType[Type]> };

/** The record types that "Reset progress" deletes. */
export const PROGRESS_TYPES: readonly RecordType[] = [
  'cards',
  'dailyStats',
  'testResults',
  'articleQuizResults',
  'answers',
  'attempts',
];
/** The record types that grow without bound, and are therefore not kept in memory. */
export const HISTORY_TYPES: readonly RecordType[] = ['answers', 'attempts'];
export const RECORD_TYPES: readonly RecordType[] = [
  'resets',
  'entitlements',
  'settings',
  'articles',
  ...PROGRESS_TYPES,
];

export function getRecordId(record: AnyRecord): string {
  return 'id' in record ? record.id : record.wordId;
}

export function createRecordLists(
  createList: <Type extends RecordType>(type: Type) => readonly RecordByType[Type][],
): RecordLists {
  const entries = RECORD_TYPES.map((type): [RecordType, unknown] => [type, createList(type)]);
  return Object.fromEntries(entries) as RecordLists;
}

export function createRecordMaps(
  createMap: <Type extends RecordType>(type: Type) => ReadonlyMap<string, RecordByType[Type]>,
): RecordMaps {
  const entries = RECORD_TYPES.map((type): [RecordType, unknown] => [type, createMap(type)]);
  return Object.fromEntries(entries) as RecordMaps;
}

export const EMPTY_RECORD_LISTS = createRecordLists(() => []);

/** Returns a copy of `recordsById` in which `records` are added or replaced. */
export function upsertRecords<Item extends AnyRecord>(
  recordsById: ReadonlyMap<string, Item>,
  records: readonly Item[],
): ReadonlyMap<string, Item> {
  if (records.length === 0) return recordsById;
  const updatedRecords = new Map(recordsById);
  for (const record of records) updatedRecords.set(getRecordId(record), record);
  return updatedRecords;
}

export function indexRecords<Item extends AnyRecord>(
  records: readonly Item[],
): ReadonlyMap<string, Item> {
  return upsertRecords(new Map<string, Item>(), records);
}
