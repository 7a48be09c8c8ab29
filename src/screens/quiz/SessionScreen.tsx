import type { ReactElement } from 'react';

import { PlainScreen } from '../../components/core/PlainScreen';
import { MarkKnownButton } from '../../components/quiz/MarkKnownButton';
import { QuizToolbar } from '../../components/quiz/QuizToolbar';
import { useQuizSession } from '../../hooks/useQuizSession';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { QuestionCard } from './QuestionCard';
import { SessionFeedback } from './SessionFeedback';
import { SessionSummary } from './SessionSummary';

export function SessionScreen({ navigation, route }: RootScreenProps<'Session'>): ReactElement {
  const session = useQuizSession(route.params.source, route.params.mode);
  const { questions, questionIndex, answers, mode } = session;
  const question = questions[questionIndex];
  const answer = answers[questionIndex];

  if (!question) {
    return (
      <SessionSummary
        answers={answers}
        onDone={navigation.goBack}
        onPractice={(wordIds) =>
          navigation.replace('Session', { source: { kind: 'practice', wordIds }, mode })
        }
      />
    );
  }

  const isNewWord = session.newWordIds.includes(question.word.id);
  return (
    <PlainScreen
      toolbar={
        <QuizToolbar
          questionIndex={questionIndex}
          answerCount={answers.length}
          questionCount={questions.length}
          onClose={navigation.goBack}
        />
      }
    >
      <QuestionCard
        key={`${questionIndex}/${question.mode}`}
        showsHints
        isNewWord={isNewWord}
        question={question}
        response={answer?.response ?? undefined}
        feedback={
          answer && (
            <SessionFeedback
              question={question}
              answer={answer}
              onUndo={session.undoAnswer}
              onContinue={session.showNextQuestion}
            />
          )
        }
        headerAction={
          isNewWord ? (
            <MarkKnownButton isHidden={answer !== undefined} onPress={session.markWordKnown} />
          ) : undefined
        }
        onRespond={session.submitResponse}
        onSkipAudio={session.switchToTextMode}
      />
    </PlainScreen>
  );
}
