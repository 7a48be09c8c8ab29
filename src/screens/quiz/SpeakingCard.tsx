import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/core/Button';
import { Card } from '../../components/core/Card';
import { Footer } from '../../components/core/Footer';
import { Row } from '../../components/core/Stack';
import { QuestionLayout } from '../../components/quiz/QuestionLayout';
import { Recorder } from '../../components/speaking/Recorder';
import { SentencePrompt } from '../../components/speaking/SentencePrompt';
import { SpeakingBlocked } from '../../components/speaking/SpeakingBlocked';
import { SpeechResult } from '../../components/speaking/SpeechResult';
import { isPassingSpeechScore } from '../../domain/quiz/gradeResponse';
import type { SpeakingQuestion } from '../../domain/quiz/question';
import { assessSpeech, type SpeechAssessment } from '../../domain/speaking/assessSpeech';
import { isBlockedStatus } from '../../domain/speaking/speakingStatus';
import { useAppStores } from '../../hooks/useAppStores';
import { usePlayback } from '../../hooks/usePlayback';
import { useSpeechRecording } from '../../hooks/useSpeechRecording';
import type { QuestionCardProps } from './questionCardProps';

/** Saves every try as an attempt, and grades the card once, on Next, by its best score. */
export function SpeakingCard({
  question,
  feedback,
  headerAction,
  onRespond,
  onSkipAudio,
}: QuestionCardProps<SpeakingQuestion>): ReactElement {
  const { t } = useLingui();
  const { actions, services, wordBank } = useAppStores();
  const playback = usePlayback();
  const [assessment, setAssessment] = useState<SpeechAssessment | null>(null);
  const [bestScore, setBestScore] = useState<number | null>(null);

  const recording = useSpeechRecording((recognized) => {
    const newAssessment = assessSpeech(question.sentence, recognized, wordBank);
    const { target, score } = newAssessment;
    actions.recordSpeakingAttempt({ target, recognized, score });
    services.device.playAnswerHaptic(isPassingSpeechScore(score));
    setAssessment(newAssessment);
    setBestScore((previousScore) => Math.max(previousScore ?? 0, score));
  });

  const layoutProps = { instruction: t`Listen, then say it`, headerAction };
  const submitBestScore = (): void => onRespond({ kind: 'speaking', bestScore: bestScore ?? 0 });
  const skipLabel = isBlockedStatus(recording.status) ? t`Skip` : t`I can’t speak now`;
  const exitButton =
    bestScore === null ? (
      <Button variant="plain" label={skipLabel} onPress={onSkipAudio} />
    ) : (
      <Button variant="plain" label={t`Next`} onPress={submitBestScore} />
    );

  if (feedback) {
    return (
      <QuestionLayout {...layoutProps} footer={feedback}>
        <SentencePrompt question={question} playback={playback} />
      </QuestionLayout>
    );
  }

  if (assessment) {
    const resultActions = (
      <Row isWrapping>
        <Button
          isFlexible
          variant="secondary"
          icon="refresh"
          label={t`Retry`}
          onPress={() => setAssessment(null)}
        />
        <Button isFlexible label={t`Next`} onPress={submitBestScore} />
      </Row>
    );
    return (
      <QuestionLayout {...layoutProps} footer={<Footer />}>
        <Card>
          <SpeechResult assessment={assessment} playback={playback} actions={resultActions} />
        </Card>
      </QuestionLayout>
    );
  }

  if (isBlockedStatus(recording.status)) {
    return (
      <QuestionLayout
        {...layoutProps}
        headerAction={undefined}
        footer={<Footer>{exitButton}</Footer>}
      >
        <SpeakingBlocked
          status={recording.status}
          onRequestPermission={() => void recording.requestPermission()}
          onOpenSettings={() => services.device.openSystemSettings()}
          onRetry={recording.clearError}
        />
      </QuestionLayout>
    );
  }

  // The microphone stays outside the scrolling content, which could take over a held press.
  const recorder = (
    <Footer>
      <Recorder
        status={recording.status}
        volumes={recording.volumes}
        onStart={() => void recording.startRecording()}
        onStop={recording.stopRecording}
      />
      {exitButton}
    </Footer>
  );
  return (
    <QuestionLayout {...layoutProps} footer={recorder}>
      <SentencePrompt question={question} playback={playback} />
    </QuestionLayout>
  );
}
