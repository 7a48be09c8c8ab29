import type { PermissionState } from './device';

export interface ReminderTexts {
  /** Names the notification category in Android's settings. */
  channelName: string;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  getPermission(): Promise<PermissionState>;
  requestPermission(texts: ReminderTexts): Promise<PermissionState>;
  /** Cancels every scheduled reminder, then schedules one per date. */
  replaceReminders(dates: readonly Date[], texts: ReminderTexts): Promise<void>;
}
