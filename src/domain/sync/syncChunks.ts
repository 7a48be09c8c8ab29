import { groupItems } from '../common/arrays';
import { listUserArticles } from '../reading/article';
import { getCardShard } from '../records/cardShard';
import { EMPTY_RECORD_LISTS, type RecordByType, type RecordMaps } from '../records/records';
import { DEVICE_ONLY_SETTINGS } from '../settings/settings';
import { sortAttemptsNewestFirst } from '../speaking/speakingAttempt';
import type { SyncChunk, SyncedType } from './syncValue';

export const SYNCED_ATTEMPT_COUNT = 200;

export interface KeyedChunk extends SyncChunk {
  key: string;
}

function splitIntoChunks<Type extends SyncedType>(
  type: Type,
  records: Iterable<RecordByType[Type]>,
  getPartition: (record: RecordByType[Type]) => string = () => 'all',
): KeyedChunk[] {
  return [...groupItems(records, getPartition)].map(([partition, partitionRecords]) => ({
    key: `${type}.${partition}`,
    type,
    records: { ...EMPTY_RECORD_LISTS, [type]: partitionRecords },
  }));
}

/** Lists the chunks that always sync, the reset first. */
export function listRequiredChunks(records: RecordMaps): KeyedChunk[] {
  const settings = [...records.settings.values()].filter(
    ({ id }) => !DEVICE_ONLY_SETTINGS.includes(id),
  );
  const tombstones = [...records.articles.values()].filter((article) => article.isDeleted);
  const attempts = sortAttemptsNewestFirst([...records.attempts.values()]).slice(
    0,
    SYNCED_ATTEMPT_COUNT,
  );
  return [
    ...splitIntoChunks('resets', records.resets.values()),
    ...splitIntoChunks('articles', tombstones, () => '.deleted'),
    ...splitIntoChunks('settings', settings),
    ...splitIntoChunks('cards', records.cards.values(), (card) => getCardShard(card.wordId)),
    ...splitIntoChunks('dailyStats', records.dailyStats.values(), (stat) =>
      stat.date.slice(0, 'YYYY'.length),
    ),
    ...splitIntoChunks('testResults', records.testResults.values()),
    ...splitIntoChunks('articleQuizResults', records.articleQuizResults.values()),
    ...splitIntoChunks('attempts', attempts),
  ];
}

/** Lists one chunk per pasted article, newest first. They take the space that remains. */
export function listArticleChunks(records: RecordMaps): KeyedChunk[] {
  return splitIntoChunks(
    'articles',
    listUserArticles(records.articles.values()),
    (article) => article.id,
  );
}
