import { type AlignmentStep, calculateSimilarity } from '../common/alignSequences';
import type { WordBank } from '../words/wordBank';
import { alignSpokenWords } from './alignSpokenWords';
import { findSoundConfusion, type SoundConfusion } from './soundConfusions';

export interface WordDifference {
  /** Null for an extra word. */
  expected: string | null;
  /** Null for a missing word. */
  recognized: string | null;
  confusion: SoundConfusion | null;
}

type WordPair = Pick<WordDifference, 'expected' | 'recognized'>;

/** Groups the steps between two matching words. */
function listMismatchGroups(steps: readonly AlignmentStep[]): AlignmentStep[][] {
  const groups: AlignmentStep[][] = [[]];
  for (const step of steps) {
    if (step.operation === 'match') groups.push([]);
    else groups.at(-1)?.push(step);
  }
  return groups;
}

/** Pairs words in order. The longer list skips a word when its next word is a closer match. */
function pairWords(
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
    return [{ expected, recognized: null }, ...pairWords(laterExpected, recognizedWords)];
  }
  if (laterRecognized.length > laterExpected.length && hasCloserMatch(expected, laterRecognized)) {
    return [{ expected: null, recognized }, ...pairWords(expectedWords, laterRecognized)];
  }
  return [{ expected, recognized }, ...pairWords(laterExpected, laterRecognized)];
}

/** The bank has the IPA of headwords only, so an inflection has none. */
function findIpa(spokenWord: string | null, wordBank: WordBank): string | undefined {
  if (spokenWord === null) return undefined;
  return wordBank.findWords(spokenWord).find((word) => word.headword.toLowerCase() === spokenWord)
    ?.ipa;
}

/** Names each word that differed, with the usual confusion that explains it, if there is one. */
export function listWordDifferences(
  targetText: string,
  recognizedText: string,
  wordBank: WordBank,
): WordDifference[] {
  return listMismatchGroups(alignSpokenWords(targetText, recognizedText))
    .flatMap((steps) =>
      pairWords(
        steps.flatMap((step) => step.expected ?? []),
        steps.flatMap((step) => step.actual ?? []),
      ),
    )
    .map((pair) => {
      const expectedIpa = findIpa(pair.expected, wordBank);
      const recognizedIpa = findIpa(pair.recognized, wordBank);
      return {
        ...pair,
        confusion:
          expectedIpa && recognizedIpa ? findSoundConfusion(expectedIpa, recognizedIpa) : null,
      };
    });
}
