import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildQuestion, type QuestionContext } from '../domain/quiz/buildQuestion';
import { gradeResponse } from '../domain/quiz/gradeResponse';
import {
  type Question,
  type QuizMode,
  type QuizResponse,
  type SessionAnswer,
  TEXT_MODE,
} from '../domain/quiz/question';
import { hasBeenStudied } from '../domain/review/reviewCard';
import { selectSessionWordIds, type SessionSource } from '../domain/review/studyQueue';
import { getSetting } from '../domain/settings/settings';
import type { AppStores } from './appStores';
import { selectIsUnlocked } from './selectors';
import type { Undo } from './studyActions';

export interface SessionState {
  mode: QuizMode;
  questions: Question[];
  /** Equals the question count once the session is complete. */
  questionIndex: number;
  /** The current question shows its feedback while it has an answer here. */
  answers: SessionAnswer[];
  /** The words that had never been answered when the session started. */
  newWordIds: string[];
  submitResponse: (response: QuizResponse) => void;
  markWordKnown: () => void;
  undoAnswer: () => void;
  showNextQuestion: () => void;
  /** Asks the current and remaining words in a mode that needs no sound. Records nothing. */
  switchToTextMode: () => void;
}

export function createSessionStore(
  stores: AppStores,
  source: SessionSource,
  mode: QuizMode,
): StoreApi<SessionState> {
  const { wordBank, services, actions, sync } = stores;
  const records = stores.records.state.getState();
  const { cards, settings } = records;
  const isUnlocked = selectIsUnlocked(records);
  const context: QuestionContext = {
    wordBank,
    isFreeOnly: !isUnlocked,
    random: services.random,
    language: getSetting(settings, 'lang'),
    usesTypedAnswers: getSetting(settings, 'typedAnswers'),
  };
  const wordIds = selectSessionWordIds(
    { wordBank, cards, isUnlocked },
    source,
    services.clock.getNow(),
  );
  let undoLastAnswer: Undo | undefined;

  return createStore<SessionState>((setState, getState) => {
    /** Returns undefined once the current question is answered, so a double tap records one answer. */
    function getOpenQuestion(): Question | undefined {
      const { questions, questionIndex, answers } = getState();
      return answers.length === questionIndex ? questions[questionIndex] : undefined;
    }

    function openFeedback(answer: SessionAnswer, undo: Undo): void {
      sync.setPaused(true);
      undoLastAnswer = undo;
      setState(({ answers }) => ({ answers: [...answers, answer] }));
    }

    function closeFeedback(answers: SessionAnswer[]): void {
      undoLastAnswer = undefined;
      setState({ answers, questionIndex: answers.length });
      sync.setPaused(false);
    }

    return {
      mode,
      questions: wordIds.map((wordId) => buildQuestion(wordBank.getWord(wordId), mode, context)),
      questionIndex: 0,
      answers: [],
      newWordIds: wordIds.filter((wordId) => !hasBeenStudied(cards.get(wordId))),

      submitResponse(response) {
        const question = getOpenQuestion();
        if (!question) return;
        const wordId = question.word.id;
        const isCorrect = gradeResponse(question, response);
        openFeedback(
          { wordId, response, isCorrect },
          actions.recordAnswer(wordId, question.mode, isCorrect),
        );
        // A speaking card has shown its result and haptic already, so it has no feedback panel.
        if (question.kind === 'speaking') closeFeedback(getState().answers);
        else services.device.playAnswerHaptic(isCorrect);
      },

      markWordKnown() {
        const wordId = getOpenQuestion()?.word.id;
        if (wordId)
          openFeedback(
            { wordId, response: null, isCorrect: true },
            actions.markWordsKnown([wordId]),
          );
      },

      undoAnswer() {
        undoLastAnswer?.();
        closeFeedback(getState().answers.slice(0, getState().questionIndex));
      },

      showNextQuestion: () => closeFeedback(getState().answers),

      switchToTextMode() {
        const questions = getState().questions.map(({ word }) =>
          buildQuestion(word, TEXT_MODE, context),
        );
        setState({ mode: TEXT_MODE, questions });
      },
    };
  });
}
