import { removeDuplicates } from '../common/arrays';
import { getDayNumber } from '../common/dates';

interface DaySequence {
  lastDayNumber: number;
  length: number;
}

function listConsecutiveSequences(studyDates: readonly string[]): DaySequence[] {
  const dayNumbers = removeDuplicates(studyDates)
    .map(getDayNumber)
    .sort((first, second) => first - second);
  const sequences: DaySequence[] = [];
  for (const dayNumber of dayNumbers) {
    const sequence = sequences.at(-1);
    if (sequence?.lastDayNumber === dayNumber - 1) {
      sequence.lastDayNumber = dayNumber;
      sequence.length += 1;
    } else {
      sequences.push({ lastDayNumber: dayNumber, length: 1 });
    }
  }
  return sequences;
}

function getLongestLength(sequences: readonly DaySequence[]): number {
  return Math.max(0, ...sequences.map((sequence) => sequence.length));
}

/** A streak is current if it ends yesterday or later; travel can put its end after today. */
export function calculateStreak(studyDates: readonly string[], currentLocalDate: string): number {
  const yesterdayNumber = getDayNumber(currentLocalDate) - 1;
  return getLongestLength(
    listConsecutiveSequences(studyDates).filter(
      ({ lastDayNumber }) => lastDayNumber >= yesterdayNumber,
    ),
  );
}

export function calculateBestStreak(studyDates: readonly string[]): number {
  return getLongestLength(listConsecutiveSequences(studyDates));
}
