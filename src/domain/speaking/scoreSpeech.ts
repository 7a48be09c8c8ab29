import { calculateSimilarity } from '../common/alignSequences';
import { type DiffCharacter, diffCharacters } from '../common/diffCharacters';
import { pairSpokenWords, type WordPair } from './pairSpokenWords';

const MINIMUM_RELATED_SIMILARITY = 0.4;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export interface SpeechScore {
  /** An integer from 0 to 100. */
  score: number;
  diff: DiffCharacter[];
}

function joinWords(words: readonly (string | null)[]): string {
  return words
    .filter((word) => word !== null)
    .join(' ')
    .replaceAll("'", '');
}

function prefixSpace(word: string | null): string {
  return word === null ? '' : ` ${word}`;
}

/** An unrelated word makes the whole expected word wrong; its letters would only garble it. */
function diffWordPair({ expected, recognized }: WordPair): DiffCharacter[] {
  if (
    expected &&
    recognized &&
    calculateSimilarity(expected, recognized) < MINIMUM_RELATED_SIMILARITY
  ) {
    return Array.from(prefixSpace(expected), (char) => ({
      char,
      status: char === ' ' ? 'match' : 'wrong',
    }));
  }
  return diffCharacters(prefixSpace(expected), prefixSpace(recognized));
}

/** Diffs word by word, so that a letter of one word is never matched with another word. */
function diffWordPairs(pairs: readonly WordPair[]): DiffCharacter[] {
  // The first word has no space before it.
  return pairs.flatMap(diffWordPair).slice(1);
}

/** Scores 100 × (1 − Levenshtein distance / longer length) on the normalized texts. */
export function scoreSpeech(targetText: string, recognizedText: string): SpeechScore {
  const pairs = pairSpokenWords(targetText, recognizedText);
  const similarity = calculateSimilarity(
    joinWords(pairs.map((pair) => pair.expected)),
    joinWords(pairs.map((pair) => pair.recognized)),
  );
  const hasWords = LETTER_OR_DIGIT.test(targetText) && LETTER_OR_DIGIT.test(recognizedText);
  return { score: hasWords ? Math.round(100 * similarity) : 0, diff: diffWordPairs(pairs) };
}
