import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect } from 'react';

import { Dialog } from '../../components/core/Dialog';
import { PlainScreen } from '../../components/core/PlainScreen';
import { QuizToolbar } from '../../components/quiz/QuizToolbar';
import { TEST_QUESTION_COUNTS } from '../../domain/assessment/adaptiveLevel';
import { useAdaptiveTest } from '../../hooks/useAdaptiveTest';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { QuestionCard } from './QuestionCard';

export function AdaptiveTestScreen({
  navigation,
  route,
}: RootScreenProps<'AdaptiveTest'>): ReactElement {
  const { t } = useLingui();
  const { kind } = route.params;
  const { question, answers, result, submitResponse, switchToTextMode } = useAdaptiveTest(kind);
  const questionCount = TEST_QUESTION_COUNTS[kind];
  const leaveConfirmation = useLeaveConfirmation(answers.length > 0 && !result);

  useEffect(() => {
    if (result) navigation.replace('TestResult', { result });
  }, [navigation, result]);

  return (
    <PlainScreen
      toolbar={
        <QuizToolbar
          questionIndex={Math.min(answers.length, questionCount - 1)}
          answerCount={answers.length}
          questionCount={questionCount}
          onClose={navigation.goBack}
        />
      }
    >
      <QuestionCard
        key={question.word.id}
        question={question}
        onRespond={(response) => submitResponse(question, response)}
        onSkipAudio={kind === 'speaking' ? navigation.goBack : switchToTextMode}
      />
      {leaveConfirmation.isConfirming && (
        <Dialog
          icon="exit"
          title={t`Quit the test?`}
          message={t`You will not get a result. You can start again at any time.`}
          destructiveAction={{ label: t`Quit`, onPress: leaveConfirmation.confirm }}
          onClose={leaveConfirmation.cancel}
        />
      )}
    </PlainScreen>
  );
}
