import { createTimestampAfter } from '../domain/common/dates';
import type { Settings } from '../domain/settings/settings';
import type { Clock } from '../services/device';
import type { RecordStore } from './recordStore';

export interface SettingsActions {
  updateSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void;
}

export function createSettingsActions(records: RecordStore, clock: Clock): SettingsActions {
  return {
    updateSetting(name, value) {
      const previousUpdatedAt = records.state.getState().settings.get(name)?.updatedAt;
      const updatedAt = createTimestampAfter(previousUpdatedAt, clock.getNow());
      void records.commitChanges({ settings: [{ id: name, value, updatedAt }] });
    },
  };
}
