import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createDevice } from '../src/platform/device';
import type { Clock } from '../src/services/device';
import type { Services } from '../src/services/services';
import type { SyncStore } from '../src/services/syncStore';
import { createFakeBilling } from '../test/fakes/fakeBilling';
import { createFakeReminderScheduler } from '../test/fakes/fakeReminderScheduler';
import { createMemoryCloud } from '../test/fakes/memorySyncStore';
import { createSeededRandom } from '../test/fakes/seededRandom';
import { createDevAudio } from './devAudio';
import { createBrowserServices, createPhoneServices } from './hostServices';
import type { Scenario } from './scenario';
import { createScriptedRecognizer, interpretSpeechScript } from './scriptedRecognizer';
import { seedStorage } from './seedStorage';

/** The clock starts at the scenario's time, and then runs normally. */
function createClock({ now }: Scenario): Clock {
  const offsetMs = now === undefined ? 0 : Date.parse(now) - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

function createSyncStore({ sync }: Scenario): SyncStore | null {
  if (sync === 'unsupported') return null;
  const syncStore = createMemoryCloud().connectDevice();
  syncStore.pullFailure = sync ?? null;
  return syncStore;
}

export async function createDevServices(scenario: Scenario): Promise<Services> {
  const { learner, locale } = scenario;
  const clock = createClock(scenario);
  const device = createDevice('dev-device');
  const hostServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
  const { getLastPlayedText, ...audioServices } = createDevAudio(scenario, hostServices);

  return {
    ...hostServices,
    ...audioServices,
    clock,
    random: learner ? createSeededRandom() : Math.random,
    device: locale ? { ...device, getLanguageTags: () => [locale] } : device,
    keyValueStore: learner ? await seedStorage(scenario, clock) : AsyncStorage,
    billing: createFakeBilling(scenario.purchase),
    syncStore: createSyncStore(scenario),
    reminderScheduler: createFakeReminderScheduler(scenario.notifications),
    speechRecognizer: createScriptedRecognizer(scenario.microphone ?? 'askable', () =>
      interpretSpeechScript(scenario.speech, getLastPlayedText()),
    ),
  };
}
