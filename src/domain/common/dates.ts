import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** The output of `Date.toISOString`. Its fixed width makes string order equal time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const localDateSchema = z.iso.date();

/** Returns "YYYY-MM-DD" in the device's time zone: Gregorian, with ASCII digits in every locale. */
export function formatLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

/** Counts calendar days since 1970-01-01, independently of time zone and daylight saving. */
export function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function addCalendarDays(localDate: string, dayCount: number): string {
  return new Date((getDayNumber(localDate) + dayCount) * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `now`, or 1 ms after `previousTimestamp` if the clock has not passed it. */
export function createTimestampAfter(
  previousTimestamp: string | null | undefined,
  now: Date,
): string {
  const minimumTime = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), minimumTime)).toISOString();
}
