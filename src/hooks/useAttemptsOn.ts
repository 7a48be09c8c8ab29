import { useEffect, useState } from 'react';

import type { SpeakingDay } from '../domain/progress/progressSummary';
import { sortAttemptsNewestFirst, type SpeakingAttempt } from '../domain/speaking/speakingAttempt';
import { useAppStores } from './useAppStores';

/** Loads the attempts of one day from storage. The result is undefined while they load. */
export function useAttemptsOn({ date, attemptCount }: SpeakingDay): SpeakingAttempt[] | undefined {
  const { storageReader } = useAppStores().records;
  const [attempts, setAttempts] = useState<SpeakingAttempt[]>();
  useEffect(() => {
    void storageReader.readAttemptsOn(date).then(sortAttemptsNewestFirst).then(setAttempts);
  }, [storageReader, date, attemptCount]);
  return attempts;
}
