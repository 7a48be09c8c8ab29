import type { Device } from '../../src/services/device';

interface FakeDevice extends Device {
  languageTags: string[];
  haptics: boolean[];
  settingsOpenCount: number;
  setForeground(isForeground: boolean): void;
}

export function createFakeDevice(deviceId = 'device'): FakeDevice {
  const listeners = new Set<{ listener: (isForeground: boolean) => void }>();
  let idCount = 0;

  const device: FakeDevice = {
    appVersion: '1.2.3',
    languageTags: ['en-US'],
    haptics: [],
    settingsOpenCount: 0,
    getDeviceId: () => deviceId,
    createId: () => `${deviceId}-${(idCount += 1)}`,
    getLanguageTags: () => device.languageTags,
    openSystemSettings: () => (device.settingsOpenCount += 1),
    playAnswerHaptic: (isCorrect) => device.haptics.push(isCorrect),
    setForeground: (isForeground) => listeners.forEach(({ listener }) => listener(isForeground)),
    subscribeToForeground(listener) {
      const subscription = { listener };
      listeners.add(subscription);
      return () => listeners.delete(subscription);
    },
  };
  return device;
}
