import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { diffCharacters } from '../../domain/common/diffCharacters';
import { gradeResponse } from '../../domain/quiz/gradeResponse';
import type { QuizResponse, TypedQuestion } from '../../domain/quiz/question';
import { foldText } from '../../domain/reading/lookupKey';
import { getDistinctTranslation, type MeaningLanguage } from '../../domain/words/word';
import { joinDetails } from '../../i18n/joinDetails';
import { Caption } from '../core/Caption';
import { Card } from '../core/Card';
import { CharacterDiff } from '../core/CharacterDiff';
import { Notice } from '../core/Notice';
import { Column } from '../core/Stack';
import { CheckFooter } from './CheckFooter';
import { GapPrompt } from './GapPrompt';
import { LetterCells } from './LetterCells';
import { QuestionLayout } from './QuestionLayout';

interface TypedAnswerProps {
  question: TypedQuestion;
  language: MeaningLanguage;
  feedback?: ReactElement;
  headerAction?: ReactElement;
  onRespond: (response: QuizResponse) => void;
}

export function TypedAnswer({
  question,
  language,
  feedback,
  headerAction,
  onRespond,
}: TypedAnswerProps): ReactElement {
  const { t } = useLingui();
  const { word, sentence } = question;
  const [inputValue, setInputValue] = useState('');
  const [inputBottomOffset, setInputBottomOffset] = useState(0);
  const typedText = inputValue.trim();
  const response: QuizResponse | null =
    typedText === '' ? null : { kind: 'typed', text: typedText };
  const isAnswered = feedback !== undefined;

  return (
    <QuestionLayout
      instruction={t`Type the missing word`}
      headerAction={headerAction}
      visibleOffset={inputBottomOffset}
      footer={feedback ?? <CheckFooter response={response} onRespond={onRespond} />}
    >
      <GapPrompt sentence={sentence} isAnswered={isAnswered} />
      <Notice
        icon="bulb"
        color="info"
        message={joinDetails(
          `${word.headword.charAt(0)}…`,
          getDistinctTranslation(word, language) ?? word.definition,
        )}
      />
      <Column
        onLayout={({ nativeEvent: { layout } }) => setInputBottomOffset(layout.y + layout.height)}
      >
        {!isAnswered && (
          <LetterCells
            value={inputValue}
            expectedText={word.headword}
            onChange={setInputValue}
            onSubmit={() => response && onRespond(response)}
          />
        )}
        {isAnswered && response && !gradeResponse(question, response) && (
          <Card gap="sm">
            <Caption>{t`You typed “${typedText}”`}</Caption>
            <CharacterDiff diff={diffCharacters(foldText(word.headword), foldText(typedText))} />
          </Card>
        )}
      </Column>
    </QuestionLayout>
  );
}
