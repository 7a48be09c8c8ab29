import { createScriptedRecognizer } from '../../dev/scriptedRecognizer';
import { createFakeAudioClient } from '../fakes/fakeAudioClient';
import { createFakeBackupFiles } from '../fakes/fakeBackupFiles';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { createMemoryAudioCache } from '../fakes/memoryAudioCache';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createSeededRandom } from '../fakes/seededRandom';
import { createSilentPlayer, createSilentVoice } from '../fakes/silentAudio';

export function createTestServices(overrides = {}) {
  return {
    clock: { getNow: () => new Date() },
    random: createSeededRandom(),
    device: createFakeDevice(),
    keyValueStore: createMemoryKeyValueStore(),
    billing: createFakeBilling(),
    syncStore: null,
    backupFiles: createFakeBackupFiles(),
    reminderScheduler: createFakeReminderScheduler(),
    speechRecognizer: createScriptedRecognizer('granted', () => ({ error: 'silence' })),
    audioClient: createFakeAudioClient('dropConnection'),
    audioCache: createMemoryAudioCache(),
    audioPlayer: createSilentPlayer(),
    deviceVoice: createSilentVoice(),
    // A host component of this name lets a test fire its `change` event.
    DateTimeField: 'DateTimeField',
    ...overrides,
  };
}
