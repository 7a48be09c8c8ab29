import type { WordBank } from '../words/wordBank';
import { pairSpokenWords, type WordPair } from './pairSpokenWords';
import { findSoundConfusion, findSpellingConfusion, type SoundConfusion } from './soundConfusions';

export interface WordDifference extends WordPair {
  confusion: SoundConfusion | null;
}

function findIpa(spokenWord: string, wordBank: WordBank): string | undefined {
  return wordBank.findWords(spokenWord).find((word) => word.headword.toLowerCase() === spokenWord)
    ?.ipa;
}

/** The bank has the IPA of headwords only, so inflections ("lice") are compared by spelling. */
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
