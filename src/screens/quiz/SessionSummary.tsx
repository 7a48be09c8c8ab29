import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '../../components/core/Button';
import { Caption } from '../../components/core/Caption';
import { ResultIcon } from '../../components/core/ResultIcon';
import { RowGroup } from '../../components/core/RowGroup';
import { SectionHeading } from '../../components/core/SectionHeading';
import { Row } from '../../components/core/Stack';
import { AchievementPill } from '../../components/quiz/AchievementPill';
import { ScoreSummary } from '../../components/quiz/ScoreSummary';
import { compareStrings } from '../../domain/common/arrays';
import type { SessionAnswer } from '../../domain/quiz/question';
import { calculateDueDelay } from '../../domain/review/dueTime';
import { isScheduled, MAXIMUM_INTERVAL_DAYS } from '../../domain/review/reviewCard';
import { useActivity } from '../../hooks/useActivity';
import { useNow } from '../../hooks/useNow';
import { useRecords, useSetting } from '../../hooks/useRecords';
import { useFormatters } from '../../i18n/useFormatters';
import { WordLink } from '../words/WordLink';

interface SessionSummaryProps {
  answers: readonly SessionAnswer[];
  onDone: () => void;
  onPractice: (wordIds: string[]) => void;
}

export function SessionSummary({ answers, onDone, onPractice }: SessionSummaryProps): ReactElement {
  const { t } = useLingui();
  const { formatDueDelay } = useFormatters();
  const { streak, todayCounts } = useActivity();
  const cards = useRecords((records) => records.cards);
  const dailyGoal = useSetting('dailyGoal');
  const now = useNow();
  const missedWordIds = answers
    .filter((answer) => !answer.isCorrect)
    .map((answer) => answer.wordId);
  const missedCount = missedWordIds.length;
  const sessionCards = answers
    .flatMap(({ wordId }) => cards.get(wordId) ?? [])
    .filter(isScheduled)
    .sort((first, second) => compareStrings(first.dueAt, second.dueAt));

  const footer = (
    <>
      <Button label={t`Done`} onPress={onDone} />
      {missedCount > 0 && (
        <Button
          variant="secondary"
          label={t`${plural(missedCount, { one: 'Practice # missed word', other: 'Practice # missed words' })}`}
          onPress={() => onPractice(missedWordIds)}
        />
      )}
    </>
  );

  return (
    <ScoreSummary
      correctCount={answers.length - missedCount}
      questionCount={answers.length}
      footer={footer}
    >
      <Row isWrapping justify="center">
        {streak > 0 && (
          <AchievementPill
            icon="flame"
            text={t`${plural(streak, { one: '#-day streak', other: '#-day streak' })}`}
          />
        )}
        {todayCounts.newWords >= dailyGoal && (
          <AchievementPill icon="trophy" text={t`Daily goal reached`} />
        )}
      </Row>
      <SectionHeading title={t`Due next`} />
      <RowGroup>
        {sessionCards.map((card) => {
          const dueTime = formatDueDelay(calculateDueDelay(card, now));
          return (
            <WordLink
              key={card.wordId}
              wordId={card.wordId}
              leading={<ResultIcon isCorrect={!missedWordIds.includes(card.wordId)} />}
              trailing={
                <Caption maxFontSizeMultiplier={1.3}>
                  {card.intervalDays === MAXIMUM_INTERVAL_DAYS ? t`Mastered` : dueTime}
                </Caption>
              }
              statusLabel={t`Review ${dueTime}`}
            />
          );
        })}
      </RowGroup>
    </ScoreSummary>
  );
}
