import { createPhraseKey } from '../reading/lookupKey';
import { convertToAmericanSpelling } from '../words/spellingVariants';
import type { Word } from '../words/word';
import type { Question, QuizResponse } from './question';
import { areTilesEqual } from './tiles';

const PASSING_SPEECH_SCORE = 70;

export function isPassingSpeechScore(score: number): boolean {
  return score >= PASSING_SPEECH_SCORE;
}

function normalizeSpelling(text: string): string {
  return convertToAmericanSpelling(createPhraseKey(text)).replaceAll(' ', '');
}

/** Accepts the headword with any hyphenation and in its British spellings, but no inflection. */
function isAcceptedSpelling({ headword }: Word, typedText: string): boolean {
  // Normalization merges -ise with -ize, but "surprize" is no spelling of "surprise".
  const hasExtraZ = /z/i.test(typedText) && !headword.toLowerCase().includes('z');
  return !hasExtraZ && normalizeSpelling(typedText) === normalizeSpelling(headword);
}

export function gradeResponse(question: Question, response: QuizResponse): boolean {
  switch (response.kind) {
    case 'choice':
      return question.kind === 'choice' && response.optionIndex === question.answerIndex;
    case 'arrange':
      return question.kind === 'arrange' && areTilesEqual(response.tiles, question.answerTiles);
    case 'typed':
      return isAcceptedSpelling(question.word, response.text);
    case 'speaking':
      return isPassingSpeechScore(response.bestScore);
    case 'unknown':
      return false;
  }
}
