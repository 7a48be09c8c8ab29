import { calculateSimilarity } from '../common/alignSequences';
import { type DiffCharacter, diffCharacters } from '../common/diffCharacters';
import { alignSpokenWords } from './alignSpokenWords';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export interface SpeechScore {
  /** An integer from 0 to 100. */
  score: number;
  diff: DiffCharacter[];
}

function joinWords(words: readonly (string | null)[]): string {
  return words.filter((word) => word !== null).join(' ');
}

/** Scores 100 × (1 − Levenshtein distance / longer length) on the normalized texts. */
export function scoreSpeech(targetText: string, recognizedText: string): SpeechScore {
  const steps = alignSpokenWords(targetText, recognizedText);
  const target = joinWords(steps.map((step) => step.expected));
  const recognized = joinWords(
    steps.map((step) => (step.operation === 'match' ? step.expected : step.actual)),
  );
  const hasWords = LETTER_OR_DIGIT.test(targetText) && LETTER_OR_DIGIT.test(recognizedText);
  const similarity = calculateSimilarity(
    target.replaceAll("'", ''),
    recognized.replaceAll("'", ''),
  );
  return {
    score: hasWords ? Math.round(100 * similarity) : 0,
    diff: diffCharacters(target, recognized),
  };
}
