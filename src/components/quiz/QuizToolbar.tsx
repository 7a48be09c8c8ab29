import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Caption } from '../core/Caption';
import { IconButton } from '../core/IconButton';
import { ProgressBar } from '../core/ProgressBar';
import { Column } from '../core/Stack';
import { useAnnouncement } from '../core/useAnnouncement';

interface QuizToolbarProps {
  questionIndex: number;
  answerCount: number;
  questionCount: number;
  onClose: () => void;
}

export function QuizToolbar({
  questionIndex,
  answerCount,
  questionCount,
  onClose,
}: QuizToolbarProps): ReactElement {
  const { t } = useLingui();
  const questionNumber = questionIndex + 1;
  const progressLabel = t`Question ${questionNumber} of ${questionCount}`;
  useAnnouncement(progressLabel);
  return (
    <>
      <IconButton icon="close" label={t`Close`} onPress={onClose} />
      <Column isFlexible>
        <ProgressBar ratio={answerCount / questionCount} label={progressLabel} />
      </Column>
      <Caption weight="semibold">{`${questionNumber}/${questionCount}`}</Caption>
    </>
  );
}
