import type { WordBank } from '../words/wordBank';
import { scoreSpeech, type SpeechScore } from './scoreSpeech';
import { listWordDifferences, type WordDifference } from './wordDifferences';

/** Everything that a speaking result shows. */
export interface SpeechAssessment extends SpeechScore {
  target: string;
  recognized: string;
  differences: WordDifference[];
}

export function assessSpeech(
  target: string,
  recognized: string,
  wordBank: WordBank,
): SpeechAssessment {
  return {
    target,
    recognized,
    ...scoreSpeech(target, recognized),
    differences: listWordDifferences(target, recognized, wordBank),
  };
}
