import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { FeedbackPanel } from '../../components/quiz/FeedbackPanel';
import { WordFeedback } from '../../components/quiz/WordFeedback';
import { getItemAt } from '../../domain/common/arrays';
import type { Question, SessionAnswer } from '../../domain/quiz/question';
import { calculateDueDelay } from '../../domain/review/dueTime';
import { useNow } from '../../hooks/useNow';
import { usePlayback } from '../../hooks/usePlayback';
import { useRecords, useSetting } from '../../hooks/useRecords';
import { useFormatters } from '../../i18n/useFormatters';
import { useOpenWord } from '../words/useOpenWord';

interface SessionFeedbackProps {
  question: Question;
  answer: SessionAnswer;
  onUndo: () => void;
  onContinue: () => void;
}

function getAnswerText(question: Question): string {
  if (question.kind === 'choice') return getItemAt(question.options, question.answerIndex);
  return question.kind === 'arrange' ? question.answerTiles.join(' ') : question.word.headword;
}

export function SessionFeedback({
  question,
  answer,
  onUndo,
  onContinue,
}: SessionFeedbackProps): ReactElement {
  const { t } = useLingui();
  const { formatDueDelay } = useFormatters();
  const card = useRecords(({ cards }) => cards.get(question.word.id));
  const language = useSetting('lang');
  const now = useNow();
  const playback = usePlayback();
  const openWord = useOpenWord();
  const dueTime = card && formatDueDelay(calculateDueDelay(card, now));
  const isMarkedKnown = answer.response === null;

  return (
    <FeedbackPanel
      isCorrect={answer.isCorrect}
      correctTitle={isMarkedKnown ? t`Marked as known` : undefined}
      answerText={getAnswerText(question)}
      note={dueTime && !isMarkedKnown ? t`Review ${dueTime}` : undefined}
      onUndo={onUndo}
      onContinue={onContinue}
    >
      <WordFeedback
        question={question}
        language={language}
        playback={playback}
        onOpenWord={() => openWord(question.word)}
      />
    </FeedbackPanel>
  );
}
