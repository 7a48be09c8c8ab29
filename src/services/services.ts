import type { ComponentType } from 'react';

import type { Random } from '../domain/common/random';
import type { AudioCache, AudioClient, AudioPlayer, DeviceVoice } from './audio';
import type { BackupFiles } from './backupFiles';
import type { Billing } from './billing';
import type { DateTimeFieldProps } from './dateTimeField';
import type { Clock, Device } from './device';
import type { KeyValueStore } from './keyValueStore';
import type { ReminderScheduler } from './reminderScheduler';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SyncStore } from './syncStore';

/** Everything outside the app. An entry point or a test passes it to `App`. */
export interface Services {
  clock: Clock;
  random: Random;
  device: Device;
  keyValueStore: KeyValueStore;
  billing: Billing;
  /** Null on a platform without iCloud. */
  syncStore: SyncStore | null;
  backupFiles: BackupFiles;
  reminderScheduler: ReminderScheduler;
  speechRecognizer: SpeechRecognizer;
  audioClient: AudioClient;
  audioCache: AudioCache;
  audioPlayer: AudioPlayer;
  deviceVoice: DeviceVoice;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
