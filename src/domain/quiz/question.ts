import type { TextRange } from '../common/textRange';
import type { MeaningLanguage, Word } from '../words/word';

/** `wt` is Word→Translation, and `dw` is Definition→Word. */
export const QUIZ_MODES = ['wt', 'dw', 'blank', 'arrange', 'listen', 'speak'] as const;
/** Replaces Listening or Speaking when the learner cannot use sound. */
export const TEXT_MODE = 'wt';
export const DISTRACTOR_COUNT = 3;

export type QuizMode = (typeof QUIZ_MODES)[number];

export interface Choices {
  options: string[];
  answerIndex: number;
  /** Set where the options are translations. */
  language?: MeaningLanguage;
}

export interface GapSentence {
  text: string;
  gap: TextRange;
}

export type ChoiceQuestion = Choices & { kind: 'choice'; word: Word } & (
    { mode: 'wt' | 'dw' | 'listen' } | { mode: 'blank'; sentence: GapSentence }
  );

export interface TypedQuestion {
  kind: 'typed';
  mode: 'blank';
  word: Word;
  sentence: GapSentence;
}

export interface ArrangeQuestion {
  kind: 'arrange';
  mode: 'arrange';
  word: Word;
  tiles: string[];
  answerTiles: string[];
}

export interface SpeakingQuestion {
  kind: 'speaking';
  mode: 'speak';
  word: Word;
  sentence: string;
}

export type Question = ChoiceQuestion | TypedQuestion | ArrangeQuestion | SpeakingQuestion;

/** What the learner gave for a question. `unknown` is "I don't know". */
export type QuizResponse =
  | { kind: 'choice'; optionIndex: number }
  | { kind: 'typed'; text: string }
  | { kind: 'arrange'; tiles: readonly string[] }
  | { kind: 'speaking'; bestScore: number }
  | { kind: 'unknown' };

export interface SessionAnswer {
  wordId: string;
  /** Null for "I already know this". */
  response: QuizResponse | null;
  isCorrect: boolean;
}
