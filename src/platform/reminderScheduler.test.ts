import * as Notifications from 'expo-notifications';

import { setPlatform } from '../../test/support/setPlatform';
import { createReminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));

const TEXTS = { channelName: 'Reminder', title: 'Title', body: 'Body' };

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

test.each([
  [true, 'askable'],
  [false, 'blocked'],
])('the status "denied" with canAskAgain=%s is %s', async (canAskAgain, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain,
  });
  expect(await createReminderScheduler().getPermission()).toBe(expectedState);
});

test('the channel is created before the permission prompt', async () => {
  await createReminderScheduler().requestPermission(TEXTS);
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('each future date gets a typed trigger, and a past date gets none', async () => {
  const date = new Date(2027, 5, 1);
  await createReminderScheduler().replaceReminders([new Date(2026, 0, 1), date], TEXTS);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ trigger: { type: 'date', date, channelId: 'daily-reminder' } }],
  ]);
});

test('an empty list cancels the scheduled reminders', async () => {
  await createReminderScheduler().replaceReminders([], TEXTS);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});
