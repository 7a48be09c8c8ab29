import './src/platform/intlPolyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { loadStoreBillingModule } from './modules/store-billing';
import { createAudioClient } from './src/api/audioClient';
import { App } from './src/App';
import { createAudioCache } from './src/platform/audioCache';
import { createAudioPlayer } from './src/platform/audioPlayer';
import { configureAudioSession } from './src/platform/audioSession';
import { backupFiles } from './src/platform/backupFiles';
import { createDevice } from './src/platform/device';
import { loadDeviceId } from './src/platform/deviceId';
import { createDeviceVoice } from './src/platform/deviceVoice';
import { iCloudSyncStore } from './src/platform/iCloudSyncStore';
import { NativeDateTimeField } from './src/platform/NativeDateTimeField';
import { createReminderScheduler } from './src/platform/reminderScheduler';
import { createSpeechRecognizer } from './src/platform/speechRecognizer';
import { createStoreBilling } from './src/platform/storeBilling';
import type { Services } from './src/services/services';

void SplashScreen.preventAutoHideAsync();
configureAudioSession();

const services: Services = {
  clock: { getNow: () => new Date() },
  random: Math.random,
  device: createDevice(loadDeviceId()),
  keyValueStore: AsyncStorage,
  billing: createStoreBilling(loadStoreBillingModule()),
  syncStore: Platform.OS === 'ios' ? iCloudSyncStore : null,
  backupFiles,
  reminderScheduler: createReminderScheduler(),
  speechRecognizer: createSpeechRecognizer(),
  audioClient: createAudioClient(process.env.EXPO_PUBLIC_AUDIO_BASE_URL ?? 'http://localhost:8000'),
  audioCache: createAudioCache(),
  audioPlayer: createAudioPlayer(),
  deviceVoice: createDeviceVoice(),
  DateTimeField: NativeDateTimeField,
};

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    null,
    createElement(App, { services, onReady: SplashScreen.hide }),
  ),
);
