import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { TestKind, TestResult } from '../domain/assessment/testResult';
import type { QuizMode } from '../domain/quiz/question';
import type { Article } from '../domain/reading/article';
import type { SessionSource } from '../domain/review/studyQueue';

export type TabRoutes = {
  Study: undefined;
  Read: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  StartLevel: undefined;
  Tabs: undefined;
  Session: { source: SessionSource; mode: QuizMode };
  WordList: undefined;
  WordDetail: { wordId: string };
  DifficultWords: undefined;
  Reader: { articleId: string };
  ArticleEditor: { articleId?: string };
  ArticleQuiz: { article: Article };
  FlashcardProgress: undefined;
  SpeakingProgress: undefined;
  AdaptiveTest: { kind: TestKind };
  TestResult: { result: TestResult };
  ExamPlan: undefined;
  Settings: undefined;
  About: undefined;
  Unlock: undefined;
};

/** The navigation state with only the tabs, open at Study. */
export const HOME_STATE = { routes: [{ name: 'Tabs' as const }] };

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;
