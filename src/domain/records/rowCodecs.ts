import { testResultSchema } from '../assessment/testResult';
import { entitlementSchema } from '../entitlement/entitlement';
import { quizAnswerSchema } from '../quiz/quizAnswer';
import { articleQuizResultSchema, userArticleSchema } from '../reading/article';
import { settingRecordSchema } from '../settings/settings';
import { speakingAttemptSchema } from '../speaking/speakingAttempt';
import { cardRowCodec } from './cardRowCodec';
import { dailyStatRowCodec } from './dailyStatRowCodec';
import { progressResetSchema } from './progressReset';
import type { RecordByType, RecordType } from './records';
import { createRowCodec, type Row, type RowCodec } from './row';

const ROW_CODECS: { [Type in RecordType]: RowCodec<RecordByType[Type]> } = {
  resets: createRowCodec(progressResetSchema, []),
  entitlements: createRowCodec(entitlementSchema, ['unlocked', 'purchaseId', 'purchasedAt']),
  settings: createRowCodec(settingRecordSchema, ['value']),
  articles: createRowCodec(userArticleSchema, ['title', 'body', 'isDeleted', 'createdAt']),
  cards: cardRowCodec,
  dailyStats: dailyStatRowCodec,
  testResults: createRowCodec(testResultSchema, [
    'kind',
    'level',
    'questions',
    'durationSec',
    'levelScores',
    'at',
  ]),
  articleQuizResults: createRowCodec(articleQuizResultSchema, [
    'articleId',
    'correct',
    'total',
    'at',
  ]),
  answers: createRowCodec(quizAnswerSchema, [
    'wordId',
    'mode',
    'correct',
    'answeredAt',
    'localDate',
  ]),
  attempts: createRowCodec(speakingAttemptSchema, [
    'sentenceId',
    'target',
    'recognized',
    'score',
    'at',
    'localDate',
  ]),
};

export function encodeRow<Type extends RecordType>(type: Type, record: RecordByType[Type]): Row {
  return ROW_CODECS[type].encodeRow(record);
}

/** Leaves out each invalid row, so a shorter result means that `rows` is damaged. */
export function decodeRows<Type extends RecordType>(
  type: Type,
  rows: readonly (readonly unknown[])[],
): RecordByType[Type][] {
  return rows.map(ROW_CODECS[type].decodeRow).filter((record) => record !== null);
}
