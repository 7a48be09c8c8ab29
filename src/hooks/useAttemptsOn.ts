import { useEffect, useState } from 'react';

import type { SpeakingDay } from '../domain/progress/progressSummary';
import { sortAttemptsNewestFirst, type SpeakingAttempt } from '../domain/speaking/speakingAttempt';
import { useAppStores } from './useAppStores';

/** Loads the attempts of one day from storage. The result is undefined while they load. */
export function useAttemptsOn({ date, attemptCount }: SpeakingDay): SpeakingAttempt[] | undefined {
  const { history } = useAppStores().records;
  const [attempts, setAttempts] = useState<SpeakingAttempt[]>();
  useEffect(() => {
    void history.readAttemptsOn(date).then(sortAttemptsNewestFirst).then(setAttempts);
  }, [history, date, attemptCount]);
  return attempts;
}
