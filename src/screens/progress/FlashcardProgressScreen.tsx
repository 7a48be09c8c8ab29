import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo, useState } from 'react';

import { Card } from '../../components/core/Card';
import { GradientHeader } from '../../components/core/GradientHeader';
import { RowGroup } from '../../components/core/RowGroup';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { SegmentedControl } from '../../components/core/SegmentedControl';
import { Row } from '../../components/core/Stack';
import { Statistic } from '../../components/core/Statistic';
import { DailyLineChart } from '../../components/progress/DailyLineChart';
import { LevelBreakdownRow } from '../../components/progress/LevelBreakdownRow';
import { sumNumbers } from '../../domain/common/arrays';
import { countWordsByLevel, listRecentDays } from '../../domain/progress/progressSummary';
import { useActivity } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useNow';
import { useCardCollection } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routeTypes';

const CHART_DAY_COUNT = 30;

export function FlashcardProgressScreen({
  navigation,
}: RootScreenProps<'FlashcardProgress'>): ReactElement {
  const { t } = useLingui();
  const { wordBank, cards } = useCardCollection();
  const { countsByDate } = useActivity();
  const today = useToday();
  const [metric, setMetric] = useState<'newWords' | 'reviews'>('newWords');
  const levels = useMemo(() => countWordsByLevel(wordBank, cards), [wordBank, cards]);
  const days = listRecentDays(countsByDate, today, CHART_DAY_COUNT).map((day) => ({
    date: day.date,
    value: day[metric],
  }));
  const values = days.map(({ value }) => value);
  const maximum = Math.max(...values);
  const metricOptions = [
    { value: 'newWords', label: t`New words` },
    { value: 'reviews', label: t`Reviews` },
  ] as const;

  return (
    <ScrollScreen
      isHeaderPinned
      header={<GradientHeader title={t`Flashcard Progress`} onBack={navigation.goBack} />}
    >
      <Card>
        <SegmentedControl options={metricOptions} selectedValue={metric} onSelect={setMetric} />
        <Row>
          <Statistic value={sumNumbers(values)} label={t`in the last 30 days`} />
        </Row>
        <DailyLineChart days={days} label={t`Chart of the last 30 days. Best day: ${maximum}`} />
      </Card>
      <SectionHeading title={t`Words by level`} />
      <RowGroup>
        {levels.map((progress) => (
          <LevelBreakdownRow key={progress.level} progress={progress} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
