import type { ReactElement } from 'react';

import { DoubleTapGuard } from '../../components/quiz/DoubleTapGuard';
import { SentenceBuilder } from '../../components/quiz/SentenceBuilder';
import { TypedAnswer } from '../../components/quiz/TypedAnswer';
import { useSetting } from '../../hooks/useRecords';
import { ChoiceCard } from './ChoiceCard';
import type { QuestionCardProps } from './questionCardProps';
import { SpeakingCard } from './SpeakingCard';

/** Renders a question of any kind, for sessions and tests. Give it a new key for each question. */
export function QuestionCard({ question, ...cardProps }: QuestionCardProps): ReactElement {
  const language = useSetting('lang');
  const { feedback, headerAction, onRespond, showsHints } = cardProps;
  const inputProps = { feedback, headerAction, onRespond };
  return (
    <DoubleTapGuard isFlexible>
      {question.kind === 'choice' && <ChoiceCard {...cardProps} question={question} />}
      {question.kind === 'speaking' && <SpeakingCard {...cardProps} question={question} />}
      {question.kind === 'typed' && (
        <TypedAnswer {...inputProps} question={question} language={language} />
      )}
      {question.kind === 'arrange' && (
        <SentenceBuilder
          {...inputProps}
          question={question}
          hintLanguage={showsHints ? language : null}
        />
      )}
    </DoubleTapGuard>
  );
}
