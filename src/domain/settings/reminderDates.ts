import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';

/** iOS keeps 64 pending notifications, and a repeating trigger cannot skip a studied day. */
const SCHEDULED_DAY_COUNT = 30;

/** Returns the local date of `day` at the local time `reminderTime` ("HH:mm"). */
export function applyReminderTime(day: Date, reminderTime: string): Date {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function formatReminderTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

export function listReminderDates(
  reminderTime: string,
  hasStudiedToday: boolean,
  now: Date,
): Date[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    applyReminderTime(addDays(now, dayOffset), reminderTime),
  )
    .slice(hasStudiedToday ? 1 : 0)
    .filter((date) => date > now);
}
