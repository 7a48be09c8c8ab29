import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { uuid } from 'expo-modules-core';
import { AppState } from 'react-native';

import packageJson from '../../package.json';
import type { Device } from '../services/device';

export function createDevice(deviceId: string): Device {
  return {
    appVersion: packageJson.version,
    getDeviceId: () => deviceId,
    createId: () => uuid.v4(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openSystemSettings: () => void Linking.openSettings(),
    playAnswerHaptic(isCorrect) {
      const { Success, Error } = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(isCorrect ? Success : Error);
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
