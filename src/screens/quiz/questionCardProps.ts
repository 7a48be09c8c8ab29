import type { ReactElement } from 'react';

import type { Question, QuizResponse } from '../../domain/quiz/question';

export interface QuestionCardProps<CardQuestion extends Question = Question> {
  question: CardQuestion;
  onRespond: (response: QuizResponse) => void;
  /** Called when the learner cannot listen or speak now. */
  onSkipAudio: () => void;
  /** The given response and its feedback panel. A test shows neither. */
  response?: QuizResponse;
  feedback?: ReactElement;
  /** "I already know this", which only a new word of a session has. */
  headerAction?: ReactElement;
  isNewWord?: boolean;
  showsHints?: boolean;
}
