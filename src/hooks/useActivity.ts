import { useMemo } from 'react';

import { calculateStreak } from '../domain/progress/calculateStreak';
import {
  type CountsByDate,
  type DailyCounts,
  sumCountsByDate,
  ZERO_COUNTS,
} from '../domain/progress/dailyStat';
import { listStudyDates } from '../domain/progress/progressSummary';
import { useToday } from './useNow';
import { useRecords } from './useRecords';

interface Activity {
  countsByDate: CountsByDate;
  todayCounts: DailyCounts;
  studyDates: string[];
  streak: number;
}

export function useActivity(): Activity {
  const dailyStats = useRecords((records) => records.dailyStats);
  const today = useToday();
  return useMemo(() => {
    const countsByDate = sumCountsByDate(dailyStats);
    const studyDates = listStudyDates(countsByDate);
    return {
      countsByDate,
      studyDates,
      todayCounts: countsByDate.get(today) ?? ZERO_COUNTS,
      streak: calculateStreak(studyDates, today),
    };
  }, [dailyStats, today]);
}
