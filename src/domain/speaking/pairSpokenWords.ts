import { calculateSimilarity } from '../common/alignSequences';
import { alignSpokenWords } from './alignSpokenWords';

export interface WordPair {
  /** Null for an extra word. */
  expected: string | null;
  /** Null for a missing word. A word that sounds right has the spelling of `expected`. */
  recognized: string | null;
}

/** Pairs words in order. The longer list skips a word when a later one is a closer match. */
function pairDifferingWords(
  expectedWords: readonly string[],
  recognizedWords: readonly string[],
): WordPair[] {
  const [expected, ...laterExpected] = expectedWords;
  const [recognized, ...laterRecognized] = recognizedWords;
  if (expected === undefined)
    return recognizedWords.map((word) => ({ expected: null, recognized: word }));
  if (recognized === undefined)
    return expectedWords.map((word) => ({ expected: word, recognized: null }));

  const similarity = calculateSimilarity(expected, recognized);
  const hasCloserMatch = (word: string, candidates: readonly string[]): boolean =>
    candidates.some((candidate) => calculateSimilarity(word, candidate) > similarity);
  if (laterExpected.length > laterRecognized.length && hasCloserMatch(recognized, laterExpected)) {
    return [{ expected, recognized: null }, ...pairDifferingWords(laterExpected, recognizedWords)];
  }
  if (laterRecognized.length > laterExpected.length && hasCloserMatch(expected, laterRecognized)) {
    return [{ expected: null, recognized }, ...pairDifferingWords(expectedWords, laterRecognized)];
  }
  return [{ expected, recognized }, ...pairDifferingWords(laterExpected, laterRecognized)];
}

/** Pairs each normalized word of `targetText` with the word that was said for it. */
export function pairSpokenWords(targetText: string, recognizedText: string): WordPair[] {
  const pairs: WordPair[] = [];
  let expectedWords: string[] = [];
  let recognizedWords: string[] = [];
  for (const { operation, expected, actual } of alignSpokenWords(targetText, recognizedText)) {
    if (operation === 'match') {
      pairs.push(...pairDifferingWords(expectedWords, recognizedWords), {
        expected,
        recognized: expected,
      });
      expectedWords = [];
      recognizedWords = [];
    } else {
      if (expected !== null) expectedWords.push(expected);
      if (actual !== null) recognizedWords.push(actual);
    }
  }
  return [...pairs, ...pairDifferingWords(expectedWords, recognizedWords)];
}
