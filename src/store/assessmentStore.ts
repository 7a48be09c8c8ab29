import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  calculateLevelScores,
  determineFinalLevel,
  getNextLevel,
  TEST_QUESTION_COUNTS,
  type TestAnswer,
} from '../domain/assessment/adaptiveLevel';
import {
  buildTestQuestion,
  getTestMode,
  type TestContext,
} from '../domain/assessment/buildTestQuestion';
import type { TestKind, TestResult } from '../domain/assessment/testResult';
import { gradeResponse } from '../domain/quiz/gradeResponse';
import { type Question, type QuizResponse, TEXT_MODE } from '../domain/quiz/question';
import { getSetting } from '../domain/settings/settings';
import type { AppStores } from './appStores';
import { selectIsUnlocked } from './selectors';

export interface AssessmentState {
  question: Question;
  answers: TestAnswer[];
  /** Set, and saved, after the last answer. */
  result: TestResult | null;
  /** Ignored unless `question` is the current one, so a double tap records one answer. */
  submitResponse(question: Question, response: QuizResponse): void;
  /** Replaces this and every later Listening question with a text question. */
  switchToTextMode(): void;
}

/** Runs the Level Test or the Speaking Test. */
export function createAssessmentStore(
  { wordBank, services, actions, records }: AppStores,
  kind: TestKind,
): StoreApi<AssessmentState> {
  const context: TestContext = {
    wordBank,
    random: services.random,
    language: getSetting(records.state.getState().settings, 'lang'),
    isFreeOnly: kind === 'speaking' && !selectIsUnlocked(records.state.getState()),
  };
  const startTime = services.clock.getNow().getTime();
  const usedWordIds: string[] = [];
  let canListen = true;

  function buildNextQuestion(answers: readonly TestAnswer[]): Question {
    const rotationMode = getTestMode(kind, answers.length);
    const mode = rotationMode === 'listen' && !canListen ? TEXT_MODE : rotationMode;
    const question = buildTestQuestion(
      { level: getNextLevel(answers), mode, usedWordIds },
      context,
    );
    usedWordIds.push(question.word.id);
    return question;
  }

  function saveResult(answers: readonly TestAnswer[]): TestResult {
    const levelScores = calculateLevelScores(answers);
    const durationSec = Math.max(
      0,
      Math.round((services.clock.getNow().getTime() - startTime) / 1000),
    );
    return actions.saveTestResult({
      kind,
      level: determineFinalLevel(levelScores),
      questions: answers.length,
      durationSec,
      levelScores,
    });
  }

  return createStore<AssessmentState>((setState, getState) => ({
    question: buildNextQuestion([]),
    answers: [],
    result: null,

    submitResponse(question, response) {
      const state = getState();
      if (question !== state.question || state.result) return;
      actions.countUnscheduledAnswer();
      const answers = [
        ...state.answers,
        { level: question.word.level, isCorrect: gradeResponse(question, response) },
      ];
      if (answers.length === TEST_QUESTION_COUNTS[kind])
        setState({ answers, result: saveResult(answers) });
      else setState({ answers, question: buildNextQuestion(answers) });
    },

    switchToTextMode() {
      canListen = false;
      setState({ question: buildNextQuestion(getState().answers) });
    },
  }));
}
