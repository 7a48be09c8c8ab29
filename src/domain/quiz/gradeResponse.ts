import { createPhraseKey } from '../reading/lookupKey';
import { convertToAmericanSpelling } from '../speaking/spellingVariants';
import type { Word } from '../words/word';
import type { Question, QuizResponse } from './question';
import { areTilesEqual } from './tiles';

export const PASSING_SPEECH_SCORE = 70;

/** Accepts the headword and its British spellings, but no inflection. */
function isAcceptedSpelling(word: Word, typedText: string): boolean {
  const typedKey = createPhraseKey(typedText);
  const headwordKey = createPhraseKey(word.headword);
  const isListedForm = word.lookupForms.some((form) => createPhraseKey(form) === typedKey);
  return (
    typedKey === headwordKey ||
    (isListedForm && convertToAmericanSpelling(typedKey) === convertToAmericanSpelling(headwordKey))
  );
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
      return response.bestScore >= PASSING_SPEECH_SCORE;
    case 'unknown':
      return false;
  }
}
