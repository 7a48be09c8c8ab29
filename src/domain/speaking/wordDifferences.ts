import type { WordBank } from '../words/wordBank';
import { pairSpokenWords, type WordPair } from './pairSpokenWords';
import { findSoundConfusion, findSpellingConfusion, type SoundConfusion } from './soundConfusions';

export interface WordDifference extends WordPair {
  confusion: SoundConfusion | null;
}

/** A regular plural gets the IPA of its headword plus the ending. */
function findIpa(spokenWord: string, wordBank: WordBank): string | undefined {
  const words = wordBank.findWords(spokenWord);
  const singular = words.find(({ headword }) => `${headword}s` === spokenWord);
  return (
    words.find(({ headword }) => headword.toLowerCase() === spokenWord)?.ipa ??
    (singular && `${singular.ipa}s`)
  );
}

/** The bank has the IPA of headwords only, so other forms ("lice") are compared by spelling. */
function findConfusion(
  { expected, recognized }: WordPair,
  wordBank: WordBank,
): SoundConfusion | null {
  if (expected === null || recognized === null) return null;
  const expectedIpa = findIpa(expected, wordBank);
  const recognizedIpa = findIpa(recognized, wordBank);
  return expectedIpa && recognizedIpa
    ? findSoundConfusion(expectedIpa, recognizedIpa)
    : findSpellingConfusion(expected, recognized);
}

/** Names each word that differed, with the usual confusion that explains it, if there is one. */
export function listWordDifferences(
  targetText: string,
  recognizedText: string,
  wordBank: WordBank,
): WordDifference[] {
  return pairSpokenWords(targetText, recognizedText)
    .filter(({ expected, recognized }) => expected !== recognized)
    .map((pair) => ({ ...pair, confusion: findConfusion(pair, wordBank) }));
}
