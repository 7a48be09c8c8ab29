import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { advanceTime, launchApp, pressControls } from '../support/appDriver';

async function openSettings(permission, settings) {
  const reminderScheduler = createFakeReminderScheduler(permission);
  await launchApp({ settings, services: { reminderScheduler } });
  await pressControls('Profile', 'Settings');
  return reminderScheduler;
}

test('turning the reminder on schedules it from today', async () => {
  const scheduler = await openSettings('askable');
  await pressControls('Daily reminder');
  expect(scheduler.scheduledDates[0]).toEqual(new Date(2027, 0, 9, 19));
});

test('a new time reschedules the reminders', async () => {
  const scheduler = await openSettings('granted', { reminderOn: true });
  fireEvent(screen.getByLabelText('Time'), 'change', new Date(2027, 0, 9, 21, 15));
  await advanceTime();
  expect(scheduler.scheduledDates[0]).toEqual(new Date(2027, 0, 9, 21, 15));
});

test('studying removes today’s reminder', async () => {
  const scheduler = await openSettings('granted', { reminderOn: true });
  await pressControls('Back', 'Study', 'Learn new', 'I don’t know');
  expect(scheduler.scheduledDates[0]).toEqual(new Date(2027, 0, 10, 19));
});

test('turning the reminder off cancels it', async () => {
  const scheduler = await openSettings('granted', { reminderOn: true });
  await pressControls('Daily reminder');
  expect(scheduler.scheduledDates).toEqual([]);
});

test('denied notifications disable the toggle with an explanation', async () => {
  await openSettings('blocked');
  expect(screen.getByLabelText('Daily reminder')).toBeDisabled();
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

test('reminders are in the interface language', async () => {
  const { reminderScheduler } = await launchApp({
    settings: { reminderOn: true, interfaceLanguage: 'th' },
  });
  expect(reminderScheduler.scheduledTexts.title).toMatch(/[ก-๙]/);
});
