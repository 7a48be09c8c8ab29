import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Article } from '../domain/reading/article';
import { type ArticleQuestion, generateBlanks } from '../domain/reading/generateBlanks';
import type { AppStores } from './appStores';

export interface ArticleQuizState {
  questions: ArticleQuestion[];
  /** Equals the question count once the quiz is complete. */
  questionIndex: number;
  selectedIndexes: number[];
  correctCount: number;
  selectOption(optionIndex: number): void;
  showNextQuestion(): void;
}

export function createArticleQuizStore(
  { wordBank, services, actions }: AppStores,
  article: Article,
): StoreApi<ArticleQuizState> {
  const questions =
    article.source === 'curated'
      ? article.questions
      : generateBlanks(article.body, wordBank, services.random);

  return createStore<ArticleQuizState>((setState, getState) => ({
    questions,
    questionIndex: 0,
    selectedIndexes: [],
    correctCount: 0,

    selectOption(optionIndex) {
      const state = getState();
      if (state.selectedIndexes.length > state.questionIndex) return;
      const isCorrect = optionIndex === questions[state.questionIndex]?.answerIndex;
      const selectedIndexes = [...state.selectedIndexes, optionIndex];
      const correctCount = state.correctCount + (isCorrect ? 1 : 0);
      setState({ selectedIndexes, correctCount });
      services.device.playAnswerHaptic(isCorrect);
      actions.countUnscheduledAnswer();
      if (selectedIndexes.length === questions.length) {
        actions.saveQuizResult({
          articleId: article.id,
          correct: correctCount,
          total: questions.length,
        });
      }
    },

    showNextQuestion: () =>
      setState(({ selectedIndexes }) => ({ questionIndex: selectedIndexes.length })),
  }));
}
