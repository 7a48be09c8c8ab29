import type { PermissionState } from '../../src/services/device';
import type { ReminderScheduler, ReminderTexts } from '../../src/services/reminderScheduler';

interface FakeReminderScheduler extends ReminderScheduler {
  permission: PermissionState;
  scheduledDates: readonly Date[];
  scheduledTexts?: ReminderTexts;
}

export function createFakeReminderScheduler(
  permission: PermissionState = 'askable',
): FakeReminderScheduler {
  const scheduler: FakeReminderScheduler = {
    permission,
    scheduledDates: [],
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'askable') scheduler.permission = 'granted';
      return scheduler.permission;
    },
    async replaceReminders(dates, texts) {
      scheduler.scheduledDates = dates;
      scheduler.scheduledTexts = texts;
    },
  };
  return scheduler;
}
