import { removeDuplicates } from '../common/arrays';
import { combineReadings, spellCardinal, spellDigitPair } from './numberReadings';

const MINUTES_PER_HOUR = 60;

function listHourReadings(hour: number): string[] {
  return removeDuplicates([spellCardinal(hour), spellCardinal(hour % 12 || 12)]);
}

function listMinuteReadings(minuteCount: number): string[] {
  const fractions = { 15: ['quarter', 'a quarter'], 30: ['half'] }[minuteCount] ?? [];
  return [...fractions, ...combineReadings([spellCardinal(minuteCount)], ['', 'minutes'])];
}

export function listTimeReadings(hour: number, minute: number): string[] {
  const hours = listHourReadings(hour);
  if (minute === 0) {
    const names = hour % 12 === 0 ? ['noon', 'midnight'] : [];
    return [...combineReadings(hours, ["o'clock", '']), ...names];
  }
  return [
    ...combineReadings(hours, [spellDigitPair(minute)]),
    ...combineReadings(listMinuteReadings(minute), ['past', 'after'], hours),
    ...combineReadings(
      listMinuteReadings(MINUTES_PER_HOUR - minute),
      ['to'],
      listHourReadings(hour + 1),
    ),
  ];
}
