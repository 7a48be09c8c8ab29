import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useColorScheme } from 'react-native';

import { useIsOnboarded } from '../hooks/useRecords';
import { useReminderSchedule } from '../hooks/useReminders';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { StartLevelScreen } from '../screens/onboarding/StartLevelScreen';
import { ExamPlanScreen } from '../screens/profile/ExamPlanScreen';
import { TestResultScreen } from '../screens/profile/TestResultScreen';
import { FlashcardProgressScreen } from '../screens/progress/FlashcardProgressScreen';
import { SpeakingProgressScreen } from '../screens/progress/SpeakingProgressScreen';
import { AdaptiveTestScreen } from '../screens/quiz/AdaptiveTestScreen';
import { SessionScreen } from '../screens/quiz/SessionScreen';
import { ArticleEditorScreen } from '../screens/reading/ArticleEditorScreen';
import { ArticleQuizScreen } from '../screens/reading/ArticleQuizScreen';
import { ReaderScreen } from '../screens/reading/ReaderScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StorageWarning } from '../screens/storage/StorageWarning';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { DifficultWordsScreen } from '../screens/words/DifficultWordsScreen';
import { WordDetailScreen } from '../screens/words/WordDetailScreen';
import { WordListScreen } from '../screens/words/WordListScreen';
import { useColors } from '../theme';
import type { RootRoutes } from './routeTypes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Every other route has the gradient behind the status bar. */
const PLAIN_ROUTES: readonly string[] = [
  'Session',
  'AdaptiveTest',
  'Reader',
  'ArticleEditor',
  'ArticleQuiz',
] satisfies (keyof RootRoutes)[];

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isOnboarded = useIsOnboarded();
  const [routeName, setRouteName] = useState('');
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  useReminderSchedule();

  return (
    <NavigationContainer
      theme={theme}
      onStateChange={(state) => setRouteName(state?.routes.at(-1)?.name ?? '')}
    >
      <StatusBar style={PLAIN_ROUTES.includes(routeName) ? 'auto' : 'light'} />
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="StartLevel" component={StartLevelScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="WordList" component={WordListScreen} />
        <Stack.Screen name="WordDetail" component={WordDetailScreen} />
        <Stack.Screen name="DifficultWords" component={DifficultWordsScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="ArticleEditor" component={ArticleEditorScreen} />
        <Stack.Screen name="FlashcardProgress" component={FlashcardProgressScreen} />
        <Stack.Screen name="SpeakingProgress" component={SpeakingProgressScreen} />
        <Stack.Screen name="TestResult" component={TestResultScreen} />
        <Stack.Screen name="ExamPlan" component={ExamPlanScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group screenOptions={{ animation: 'fade_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="Session" component={SessionScreen} />
          <Stack.Screen name="AdaptiveTest" component={AdaptiveTestScreen} />
          <Stack.Screen name="ArticleQuiz" component={ArticleQuizScreen} />
          <Stack.Screen name="Unlock" component={UnlockScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <StorageWarning />
    </NavigationContainer>
  );
}
