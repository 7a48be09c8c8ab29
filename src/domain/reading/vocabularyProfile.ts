import { groupItems, sumNumbers } from '../common/arrays';
import { type CardsByWordId, hasBeenStudied } from '../review/reviewCard';
import { type Level, LEVELS } from '../words/level';
import type { WordBank } from '../words/wordBank';
import { listWordTokens } from './tokenizeText';

const LEARNER_WORDS_PER_MINUTE = 110;

interface WordOccurrence {
  /** Every entry that the word form can mean. */
  wordIds: string[];
  lowestLevel: Level;
  count: number;
}

/** The words of a text, independent of any learner. */
export interface VocabularyProfile {
  wordCount: number;
  /** Names and other words outside the bank are left out. */
  occurrences: WordOccurrence[];
}

export function buildVocabularyProfile(body: string, wordBank: WordBank): VocabularyProfile {
  const tokens = listWordTokens(body);
  const occurrences = [...groupItems(tokens, (token) => token.lookupKey)].flatMap(
    ([lookupKey, keyTokens]) => {
      const wordIds = wordBank.findWordIds(lookupKey);
      const levels = wordIds.map((wordId) => wordBank.getLevel(wordId));
      const lowestLevel = LEVELS.find((level) => levels.includes(level));
      return lowestLevel ? [{ wordIds, lowestLevel, count: keyTokens.length }] : [];
    },
  );
  return { wordCount: tokens.length, occurrences };
}

export function estimateReadingMinutes({ wordCount }: VocabularyProfile): number {
  return Math.max(1, Math.round(wordCount / LEARNER_WORDS_PER_MINUTE));
}

/** A word counts as known if it is below `studyLevel` or one of its senses has been studied. */
export function estimateKnownRatio(
  { occurrences }: VocabularyProfile,
  cards: CardsByWordId,
  studyLevel: Level,
): number {
  const lowerLevels = LEVELS.slice(0, LEVELS.indexOf(studyLevel));
  const isStudied = (wordId: string): boolean => hasBeenStudied(cards.get(wordId));
  const knownOccurrences = occurrences.filter(
    ({ wordIds, lowestLevel }) => lowerLevels.includes(lowestLevel) || wordIds.some(isStudied),
  );
  const totalCount = sumNumbers(occurrences.map(({ count }) => count));
  return sumNumbers(knownOccurrences.map(({ count }) => count)) / Math.max(1, totalCount);
}
