import { getCardShard } from '../domain/records/cardShard';
import type { RecordByType, RecordType } from '../domain/records/records';

const SINGLE_PARTITION = 'all';

const PARTITIONERS: { [Type in RecordType]?: (record: RecordByType[Type]) => string } = {
  articles: (article) => article.id,
  cards: (card) => getCardShard(card.wordId),
  dailyStats: (stat) => stat.date.slice(0, 'YYYY-MM'.length),
  answers: (answer) => answer.localDate,
  attempts: (attempt) => attempt.localDate,
};

export function createTablePrefix(type: RecordType): string {
  return `${type}/`;
}

export function createPartitionPrefix(type: RecordType, partition: string): string {
  return `${createTablePrefix(type)}${partition}/`;
}

export function getRecordPrefix<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): string {
  return createPartitionPrefix(type, PARTITIONERS[type]?.(record) ?? SINGLE_PARTITION);
}
