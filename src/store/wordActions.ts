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

  /** Saves each card as the learner's latest judgement, which wins the sync merge as a review does. */
  function replaceCards(cards: readonly ReviewCard[]): void {
    const now = clock.getNow();
    const updatedCards = cards.map((card) => {
      const lastReviewedAt = createTimestampAfter(getCard(card.wordId, now).lastReviewedAt, now);
      return { ...card, lastReviewedAt, updatedAt: lastReviewedAt };
    });
    void records.commitChanges({ cards: updatedCards });
  }

  return {
    // `lastReviewedAt` stays, so an unsynced review on another device wins over this card.
    addToReview(wordId) {
      const now = clock.getNow();
      const { lastReviewedAt, updatedAt } = getCard(wordId, now);
      const card = {
        ...createCard(wordId, now),
        lastReviewedAt,
        updatedAt: createTimestampAfter(updatedAt, now),
      };
      void records.commitChanges({ cards: [card] });
    },
    resetWord: (wordId) => replaceCards([createUnscheduledCard(wordId, clock.getNow())]),
    markWordsKnown(wordIds) {
      const now = clock.getNow();
      const previousCards = wordIds.map((wordId) => getCard(wordId, now));
      replaceCards(previousCards.map((card) => markCardKnown(card, now)));
      return () => replaceCards(previousCards);
    },
  };
}
