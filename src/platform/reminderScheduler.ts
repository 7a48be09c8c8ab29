import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler, ReminderTexts } from '../services/reminderScheduler';
import { createTaskQueue } from '../services/taskQueue';
import { getPermissionState } from './permissionState';

const CHANNEL_ID = 'daily-reminder';

async function createChannel({ channelName }: ReminderTexts): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: AndroidImportance.DEFAULT,
  });
}

async function scheduleReminders(dates: readonly Date[], texts: ReminderTexts): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (dates.length === 0 || !(await getPermissionsAsync()).granted) return;
  await createChannel(texts);
  for (const date of dates) {
    // iOS rejects a date that has passed while this task was queued.
    if (date.getTime() <= Date.now()) continue;
    await scheduleNotificationAsync({
      identifier: `${CHANNEL_ID}-${date.getTime()}`,
      content: { title: texts.title, body: texts.body },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

/** Sets no notification handler, so no reminder appears while the app is open. */
export function createReminderScheduler(): ReminderScheduler {
  const enqueueTask = createTaskQueue();
  return {
    getPermission: async () => getPermissionState(await getPermissionsAsync()),
    async requestPermission(texts) {
      // Android 13+ shows the prompt only once a channel exists.
      await createChannel(texts);
      return getPermissionState(await requestPermissionsAsync());
    },
    replaceReminders: (dates, texts) => enqueueTask(() => scheduleReminders(dates, texts)),
  };
}
