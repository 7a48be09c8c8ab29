import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo } from 'react';

import { listReminderDates } from '../domain/settings/reminderDates';
import type { ReminderTexts } from '../services/reminderScheduler';
import { useActivity } from './useActivity';
import { useAppStores } from './useAppStores';
import { useForegroundCount } from './useForegroundCount';
import { usePermission } from './usePermission';
import { useSetting } from './useRecords';

interface ReminderToggle {
  isOn: boolean;
  isBlocked: boolean;
  setIsOn: (isOn: boolean) => Promise<void>;
}

function useReminderTexts(): ReminderTexts {
  const { t } = useLingui();
  return useMemo(
    () => ({
      channelName: t`Daily reminder`,
      title: t`Time for your English words`,
      body: t`A few minutes today is one more step up.`,
    }),
    [t],
  );
}

/** Keeps the scheduled reminders in step with the settings, today's study and the time zone. */
export function useReminderSchedule(): void {
  const { reminderScheduler, clock } = useAppStores().services;
  const isOn = useSetting('reminderOn');
  const reminderTime = useSetting('reminderTime');
  const hasStudiedToday = useActivity().todayCounts.answers > 0;
  const texts = useReminderTexts();
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    const dates = isOn ? listReminderDates(reminderTime, hasStudiedToday, clock.getNow()) : [];
    void reminderScheduler.replaceReminders(dates, texts);
  }, [reminderScheduler, clock, isOn, reminderTime, hasStudiedToday, texts, foregroundCount]);
}

export function useReminderToggle(): ReminderToggle {
  const { actions, services } = useAppStores();
  const [permission, setPermission] = usePermission(services.reminderScheduler);
  const isEnabled = useSetting('reminderOn');
  const texts = useReminderTexts();

  async function requestPermission(): Promise<boolean> {
    const permissionState = await services.reminderScheduler.requestPermission(texts);
    setPermission(permissionState);
    return permissionState === 'granted';
  }

  return {
    isOn: isEnabled && (permission ?? 'granted') === 'granted',
    isBlocked: permission === 'blocked',
    setIsOn: async (isOn) =>
      actions.updateSetting('reminderOn', isOn && (await requestPermission())),
  };
}
