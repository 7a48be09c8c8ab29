import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Choices } from '../../domain/quiz/question';
import { type OptionAppearance, OptionButton } from '../core/OptionButton';
import { QuestionLayout, type QuestionLayoutProps } from './QuestionLayout';

interface MultipleChoiceProps extends Omit<QuestionLayoutProps, 'visibleOffset'> {
  choices: Choices;
  isAnswered: boolean;
  selectedIndex: number | undefined;
  onSelect: (optionIndex: number) => void;
}

/** Renders every four-option question. `children` is the prompt. */
export function MultipleChoice({
  choices,
  isAnswered,
  selectedIndex,
  onSelect,
  children,
  ...layoutProps
}: MultipleChoiceProps): ReactElement {
  const { t } = useLingui();
  const [answerBottomOffset, setAnswerBottomOffset] = useState(0);

  function handleAnswerLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setAnswerBottomOffset(layout.y + layout.height);
  }

  function describeOption(
    phrase: string,
    optionIndex: number,
  ): { appearance: OptionAppearance; label: string } {
    if (!isAnswered) return { appearance: 'idle', label: phrase };
    if (optionIndex === choices.answerIndex)
      return { appearance: 'positive', label: t`Correct: ${phrase}` };
    return optionIndex === selectedIndex
      ? { appearance: 'negative', label: t`Wrong: ${phrase}` }
      : { appearance: 'dimmed', label: phrase };
  }

  return (
    <QuestionLayout {...layoutProps} visibleOffset={isAnswered ? answerBottomOffset : 0}>
      {children}
      {choices.options.map((option, optionIndex) => (
        <OptionButton
          key={option}
          testID="answer-option"
          text={option}
          accessibilityLanguage={choices.language ?? 'en-US'}
          {...describeOption(option, optionIndex)}
          disabled={isAnswered}
          onPress={() => onSelect(optionIndex)}
          onLayout={optionIndex === choices.answerIndex ? handleAnswerLayout : undefined}
        />
      ))}
    </QuestionLayout>
  );
}
