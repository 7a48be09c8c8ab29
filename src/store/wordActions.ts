import { createTimestampAfter } from '../domain/common/dates';
import {
  createCard,
  createUnscheduledCard,
  markCardKnown,
  type ReviewCard,
} from '../domain/review/reviewCard';
import type { Clock } from '../services/device';
import type { RecordStore } from './recordStore';
import type { Undo } from './studyActions';

export interface WordActions {
  addToReview(wordId: string): void;
  /** Masters the words without counting them as studied. The result restores their schedules. */
  markWordsKnown(wordIds: readonly string[]): Undo;
  /** Makes a word new again. */
  resetWord(wordId: string): void;
}

export function createWordActions(records: RecordStore, clock: Clock): WordActions {
  function getCard(wordId: string, now: Date): ReviewCard {
    return records.state.getState().cards.get(wordId) ?? createUnscheduledCard(wordId, now);
  }

  /** Saves each card as a version that wins the sync merge over the current one. */
  function replaceCards(cards: readonly ReviewCard[]): void {
    const now = clock.getNow();
    const updatedCards = cards.map((card) => {
      const { lastReviewedAt, updatedAt } = getCard(card.wordId, now);
      return { ...card, lastReviewedAt, updatedAt: createTimestampAfter(updatedAt, now) };
    });
    void records.commitChanges({ cards: updatedCards });
  }

  return {
    addToReview: (wordId) => replaceCards([createCard(wordId, clock.getNow())]),
    resetWord: (wordId) => replaceCards([createUnscheduledCard(wordId, clock.getNow())]),
    markWordsKnown(wordIds) {
      const now = clock.getNow();
      const previousCards = wordIds.map((wordId) => getCard(wordId, now));
      replaceCards(previousCards.map((card) => markCardKnown(card, now)));
      return () => replaceCards(previousCards);
    },
  };
}
