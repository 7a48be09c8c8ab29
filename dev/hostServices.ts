import { BackHandler } from 'react-native';

import { createAudioCache } from '../src/platform/audioCache';
import { createAudioPlayer } from '../src/platform/audioPlayer';
import { configureAudioSession } from '../src/platform/audioSession';
import { backupFiles } from '../src/platform/backupFiles';
import { createDeviceVoice } from '../src/platform/deviceVoice';
import { NativeDateTimeField } from '../src/platform/NativeDateTimeField';
import type { DeviceVoice } from '../src/services/audio';
import type { Services } from '../src/services/services';
import { createMemoryAudioCache } from '../test/fakes/memoryAudioCache';
import { createSilentVoice } from '../test/fakes/silentAudio';
import { browserAudioPlayer } from './browser/browserAudioPlayer';
import { browserBackupFiles } from './browser/browserBackupFiles';
import { BrowserDateTimeField } from './browser/BrowserDateTimeField';

/** The services that differ between a browser and a phone that runs the dev entry. */
export type HostServices = Pick<
  Services,
  'audioCache' | 'audioPlayer' | 'deviceVoice' | 'backupFiles' | 'DateTimeField'
>;

export function createPhoneServices(): HostServices {
  configureAudioSession();
  return {
    audioCache: createAudioCache(),
    audioPlayer: createAudioPlayer(),
    deviceVoice: createDeviceVoice(),
    backupFiles,
    DateTimeField: NativeDateTimeField,
  };
}

/** A browser without voices, such as headless Chromium, still shows the highlighting. */
function createBrowserVoice(): DeviceVoice {
  const realVoice = createDeviceVoice();
  const silentVoice = createSilentVoice();
  return {
    speakText: (...request) =>
      (speechSynthesis.getVoices().length > 0 ? realVoice : silentVoice).speakText(...request),
  };
}

export function createBrowserServices(): HostServices {
  // A browser has no hardware back button, and logs an error when react-native-modal subscribes.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  return {
    audioCache: createMemoryAudioCache((_audioKey, { bytes }) =>
      URL.createObjectURL(new Blob([bytes], { type: 'audio/mpeg' })),
    ),
    audioPlayer: browserAudioPlayer,
    deviceVoice: createBrowserVoice(),
    backupFiles: browserBackupFiles,
    DateTimeField: BrowserDateTimeField,
  };
}
