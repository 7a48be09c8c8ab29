import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/core/IconTile';
import { Notice } from '../../components/core/Notice';
import { RowGroup } from '../../components/core/RowGroup';
import { TextButton } from '../../components/core/TextButton';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { applyReminderTime, formatReminderTime } from '../../domain/settings/reminderDates';
import { useAppStores } from '../../hooks/useAppStores';
import { useNow } from '../../hooks/useNow';
import { useSetting } from '../../hooks/useRecords';
import { useReminderToggle } from '../../hooks/useReminders';
import { DateTimeRow } from './DateTimeRow';

export function ReminderSettings(): ReactElement {
  const { t } = useLingui();
  const { actions, services } = useAppStores();
  const { isOn, isBlocked, setIsOn } = useReminderToggle();
  const reminderTime = useSetting('reminderTime');
  const now = useNow();
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t`Daily reminder`}
          subtitle={t`Only if you haven’t studied yet`}
          leading={<IconTile icon="notifications" color="C2" />}
          isOn={isOn}
          isDisabled={isBlocked}
          onChange={(value) => void setIsOn(value)}
        />
        {isOn && (
          <DateTimeRow
            title={t`Time`}
            mode="time"
            value={applyReminderTime(now, reminderTime)}
            onChange={(date) => actions.updateSetting('reminderTime', formatReminderTime(date))}
          />
        )}
      </RowGroup>
      {isBlocked && (
        <Notice
          icon="notifications-off"
          color="warning"
          message={t`Notifications are off for Wordstair. Allow them to get reminders.`}
        >
          <TextButton
            color="warning"
            label={t`Open Settings`}
            onPress={() => services.device.openSystemSettings()}
          />
        </Notice>
      )}
    </>
  );
}
