import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect } from 'react';

import { Button } from '../../components/core/Button';
import { Footer } from '../../components/core/Footer';
import { ChoicePrompt } from '../../components/quiz/ChoicePrompt';
import { MultipleChoice } from '../../components/quiz/MultipleChoice';
import type { ChoiceQuestion } from '../../domain/quiz/question';
import { getSpokenText } from '../../domain/words/word';
import { usePlayback } from '../../hooks/usePlayback';
import type { Labels } from '../../i18n/labels';
import type { QuestionCardProps } from './questionCardProps';

const INSTRUCTIONS: Labels<ChoiceQuestion['mode']> = {
  wt: msg`Choose the meaning`,
  dw: msg`Choose the word`,
  blank: msg`Fill the gap`,
  listen: msg`What do you hear?`,
};

export function ChoiceCard({
  question,
  response,
  feedback,
  headerAction,
  isNewWord = false,
  onRespond,
  onSkipAudio,
}: QuestionCardProps<ChoiceQuestion>): ReactElement {
  const { t } = useLingui();
  const playback = usePlayback();
  const { playText } = playback;
  const isListening = question.mode === 'listen';
  const isAnswered = feedback !== undefined;

  // `playText` changes with the speed, so choosing a speed plays the word again.
  useEffect(() => {
    if (isListening) void playText(getSpokenText(question.word));
  }, [isListening, question.word, playText]);

  const actions = (
    <Footer>
      <Button
        variant="secondary"
        label={t`I don’t know`}
        onPress={() => onRespond({ kind: 'unknown' })}
      />
      {isListening && (
        <Button variant="plain" label={t`I can’t listen now`} onPress={onSkipAudio} />
      )}
    </Footer>
  );

  return (
    <MultipleChoice
      instruction={t(INSTRUCTIONS[question.mode])}
      headerAction={headerAction}
      choices={question}
      isAnswered={isAnswered}
      selectedIndex={response?.kind === 'choice' ? response.optionIndex : undefined}
      onSelect={(optionIndex) => onRespond({ kind: 'choice', optionIndex })}
      footer={feedback ?? actions}
    >
      <ChoicePrompt
        question={question}
        isNewWord={isNewWord}
        isAnswered={isAnswered}
        playback={playback}
      />
    </MultipleChoice>
  );
}
