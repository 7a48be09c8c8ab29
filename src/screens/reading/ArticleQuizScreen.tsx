import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '../../components/core/Button';
import { Footer } from '../../components/core/Footer';
import { Notice } from '../../components/core/Notice';
import { PlainScreen } from '../../components/core/PlainScreen';
import { RowGroup } from '../../components/core/RowGroup';
import { SectionHeading } from '../../components/core/SectionHeading';
import { StatusMessage } from '../../components/core/StatusMessage';
import { AnswerKeyRow } from '../../components/quiz/AnswerKeyRow';
import { DoubleTapGuard } from '../../components/quiz/DoubleTapGuard';
import { FeedbackPanel } from '../../components/quiz/FeedbackPanel';
import { GapPrompt } from '../../components/quiz/GapPrompt';
import { MultipleChoice } from '../../components/quiz/MultipleChoice';
import { QuizToolbar } from '../../components/quiz/QuizToolbar';
import { ScoreSummary } from '../../components/quiz/ScoreSummary';
import { TextPrompt } from '../../components/quiz/TextPrompt';
import { getItemAt } from '../../domain/common/arrays';
import { ARTICLE_QUESTION_COUNT } from '../../domain/reading/generateBlanks';
import { useArticleQuiz } from '../../hooks/useArticleQuiz';
import type { RootScreenProps } from '../../navigation/routeTypes';

export function ArticleQuizScreen({
  navigation,
  route,
}: RootScreenProps<'ArticleQuiz'>): ReactElement {
  const { t } = useLingui();
  const {
    questions,
    questionIndex,
    selectedIndexes,
    correctCount,
    selectOption,
    showNextQuestion,
  } = useArticleQuiz(route.params.article);
  const questionCount = questions.length;
  const question = questions[questionIndex];
  const selectedIndex = selectedIndexes[questionIndex];
  const isAnswered = selectedIndex !== undefined;

  if (questionCount === 0) {
    return (
      <PlainScreen>
        <StatusMessage
          icon="document-text"
          color="warning"
          title={t`No quiz for this text`}
          message={t`A quiz needs English sentences with words from the dictionary.`}
        >
          <Button label={t`Back`} onPress={navigation.goBack} />
        </StatusMessage>
      </PlainScreen>
    );
  }

  if (!question) {
    const footer = (
      <>
        <Button label={t`Done`} onPress={navigation.popToTop} />
        <Button variant="secondary" label={t`Read again`} onPress={navigation.goBack} />
      </>
    );
    return (
      <ScoreSummary correctCount={correctCount} questionCount={questionCount} footer={footer}>
        <SectionHeading title={t`Answers`} />
        <RowGroup>
          {questions.map((answered, index) => (
            <AnswerKeyRow
              key={index}
              question={answered}
              selectedIndex={getItemAt(selectedIndexes, index)}
            />
          ))}
        </RowGroup>
      </ScoreSummary>
    );
  }

  const footer = isAnswered ? (
    <FeedbackPanel
      isCorrect={selectedIndex === question.answerIndex}
      answerText={getItemAt(question.options, question.answerIndex)}
      onContinue={showNextQuestion}
    />
  ) : (
    <Footer>
      {questionIndex === 0 && questionCount < ARTICLE_QUESTION_COUNT && (
        <Notice
          icon="information-circle"
          color="info"
          message={t`${plural(questionCount, { one: 'This text has enough words for only # question.', other: 'This text has enough words for only # questions.' })}`}
        />
      )}
    </Footer>
  );

  return (
    <PlainScreen
      toolbar={
        <QuizToolbar
          questionIndex={questionIndex}
          answerCount={selectedIndexes.length}
          questionCount={questionCount}
          onClose={navigation.goBack}
        />
      }
    >
      <DoubleTapGuard key={questionIndex} isFlexible>
        <MultipleChoice
          instruction={'prompt' in question ? t`Choose the answer` : t`Fill the gap`}
          choices={question}
          isAnswered={isAnswered}
          selectedIndex={selectedIndex}
          onSelect={selectOption}
          footer={footer}
        >
          {'prompt' in question ? (
            <TextPrompt text={question.prompt} />
          ) : (
            <GapPrompt sentence={question.sentence} isAnswered={isAnswered} />
          )}
        </MultipleChoice>
      </DoubleTapGuard>
    </PlainScreen>
  );
}
