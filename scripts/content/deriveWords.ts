import { compareStrings, groupItems } from '../../src/domain/common/arrays';
import { isContentWord, type Word, type WordEntry } from '../../src/domain/words/word';

/**
 * Function words, phrases and second senses are secondary. Each of a level's first 25 follows four
 * primary words, and each later one follows at least one.
 */
const SPACED_SECONDARY_WORD_COUNT = 25;
const PRIMARY_WORDS_PER_SECONDARY_WORD = 4;

export function deriveWords(entries: readonly WordEntry[]): Word[] {
  const sensesByHeadword = groupItems(entries, (entry) => entry.headword);
  return entries.map((entry) => {
    const senses = sensesByHeadword.get(entry.headword) ?? [];
    return {
      ...entry,
      isMainSense: senses.every((sense) => sense.frequencyRank >= entry.frequencyRank),
      isHeteronym: senses.some((sense) => sense.ipa !== entry.ipa),
    };
  });
}

function isPrimaryWord(word: Word): boolean {
  return word.isMainSense && isContentWord(word);
}

/** Ranks one level's words by frequency, but delays secondary words so that they do not cluster. */
function rankLevelWords(levelWords: readonly Word[]): { word: Word; studyRank: number }[] {
  const primaryWords = levelWords.filter(isPrimaryWord);
  const secondaryWords = levelWords.filter((word) => !isPrimaryWord(word));
  const getMinimumRank = (secondaryIndex: number): number => {
    const spacedCount = Math.min(secondaryIndex + 1, SPACED_SECONDARY_WORD_COUNT);
    const precedingCount =
      spacedCount * PRIMARY_WORDS_PER_SECONDARY_WORD + (secondaryIndex + 1 - spacedCount);
    return (primaryWords[precedingCount] ?? primaryWords.at(-1))?.frequencyRank ?? 0;
  };
  return [
    ...primaryWords.map((word) => ({ word, studyRank: word.frequencyRank })),
    ...secondaryWords.map((word, index) => ({
      word,
      studyRank: Math.max(word.frequencyRank, getMinimumRank(index)),
    })),
  ];
}

export function sortInStudyOrder(words: readonly Word[]): Word[] {
  const wordsByFrequency = words.toSorted(
    (first, second) =>
      first.frequencyRank - second.frequencyRank || compareStrings(first.id, second.id),
  );
  return [...groupItems(wordsByFrequency, (word) => word.level).values()]
    .flatMap(rankLevelWords)
    .sort((first, second) => first.studyRank - second.studyRank)
    .map(({ word }) => word);
}
