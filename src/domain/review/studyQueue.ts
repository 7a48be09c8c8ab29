import { startOfDay } from 'date-fns/startOfDay';

import { compareStrings } from '../common/arrays';
import type { Level } from '../words/level';
import type { WordList } from '../words/word';
import type { WordBank } from '../words/wordBank';
import {
  type CardsByWordId,
  createDuePredicate,
  getWordStatus,
  isScheduled,
  type ReviewCard,
} from './reviewCard';

export const SESSION_CARD_COUNT = 10;

const UPCOMING_WORD_COUNT = 5;
const UPCOMING_FREE_WORD_COUNT = 3;

export interface CardCollection {
  wordBank: WordBank;
  cards: CardsByWordId;
  isUnlocked: boolean;
}

export interface StudyFilter {
  levels: readonly Level[];
  list: WordList;
}

export type SessionSource =
  | { kind: 'review' | 'learn'; filter: StudyFilter }
  | { kind: 'practice'; wordIds: readonly string[] };

export interface StudyOverview {
  dueCount: number;
  newCount: number;
  /** New words at every level and in every list. */
  unfilteredNewCount: number;
  upcomingWordIds: string[];
}

/** Leaves out locked words, and words that only a newer version of the bank contains. */
function listAvailableCards({ wordBank, cards, isUnlocked }: CardCollection): ReviewCard[] {
  return wordBank
    .listWordIds({ isFreeOnly: !isUnlocked })
    .map((wordId) => cards.get(wordId))
    .filter((card) => card !== undefined);
}

/** Keeps a short sorted list instead of sorting a backlog of thousands. */
function listMostOverdueWordIds(collection: CardCollection, now: Date): string[] {
  const selectedCards: ReviewCard[] = [];
  for (const card of listAvailableCards(collection).filter(createDuePredicate(now))) {
    const lastCard = selectedCards[SESSION_CARD_COUNT - 1];
    if (lastCard && lastCard.dueAt <= card.dueAt) continue;
    if (lastCard) selectedCards.pop();
    selectedCards.push(card);
    selectedCards.sort((first, second) => compareStrings(first.dueAt, second.dueAt));
  }
  return selectedCards.map((card) => card.wordId);
}

export function listNewWordIds(
  { wordBank, cards, isUnlocked }: CardCollection,
  filter: StudyFilter,
): string[] {
  return wordBank
    .listWordIds({ ...filter, isFreeOnly: !isUnlocked })
    .filter((wordId) => getWordStatus(cards.get(wordId)) === 'new');
}

/** Lists the missed words that are not mastered yet, most lapses first. */
export function listDifficultCards(collection: CardCollection): ReviewCard[] {
  return listAvailableCards(collection)
    .filter((card) => card.lapses > 0 && card.state !== 'mastered')
    .sort((first, second) => second.lapses - first.lapses);
}

/** Takes words not yet answered today first, so that each practice moves down the list. */
export function selectPracticeWordIds(difficultCards: readonly ReviewCard[], now: Date): string[] {
  const dayStart = startOfDay(now).toISOString();
  const getSortKey = ({ lastReviewedAt }: ReviewCard): string =>
    lastReviewedAt && lastReviewedAt >= dayStart ? lastReviewedAt : '';
  return [...difficultCards]
    .sort((first, second) => compareStrings(getSortKey(first), getSortKey(second)))
    .slice(0, SESSION_CARD_COUNT)
    .map((card) => card.wordId);
}

export function selectSessionWordIds(
  collection: CardCollection,
  source: SessionSource,
  now: Date,
): string[] {
  if (source.kind === 'practice') return source.wordIds.slice(0, SESSION_CARD_COUNT);
  const dueWordIds = source.kind === 'review' ? listMostOverdueWordIds(collection, now) : [];
  return dueWordIds.concat(listNewWordIds(collection, source.filter)).slice(0, SESSION_CARD_COUNT);
}

/** While locked, the next free words are followed by words that the unlock would add. */
function listUpcomingWordIds(
  collection: CardCollection,
  filter: StudyFilter,
  newWordIds: readonly string[],
): string[] {
  if (collection.isUnlocked) return newWordIds.slice(0, UPCOMING_WORD_COUNT);
  const freeWordIds = new Set(newWordIds);
  const lockedWordIds = listNewWordIds({ ...collection, isUnlocked: true }, filter).filter(
    (wordId) => !freeWordIds.has(wordId),
  );
  return newWordIds
    .slice(0, UPCOMING_FREE_WORD_COUNT)
    .concat(lockedWordIds)
    .slice(0, UPCOMING_WORD_COUNT);
}

export function summarizeStudyQueue(
  collection: CardCollection,
  filter: StudyFilter,
  now: Date,
): StudyOverview {
  const { wordBank, cards, isUnlocked } = collection;
  const isDue = createDuePredicate(now);
  let dueCount = 0;
  let unfilteredNewCount = 0;
  for (const wordId of wordBank.listWordIds({ isFreeOnly: !isUnlocked })) {
    const card = cards.get(wordId);
    if (!card || !isScheduled(card)) unfilteredNewCount += 1;
    else if (isDue(card)) dueCount += 1;
  }
  const newWordIds = listNewWordIds(collection, filter);
  return {
    dueCount,
    newCount: newWordIds.length,
    unfilteredNewCount,
    upcomingWordIds: listUpcomingWordIds(collection, filter, newWordIds),
  };
}
