import * as Speech from 'expo-speech';

import { setPlatform } from '../../test/support/setPlatform';
import { createDeviceVoice } from './deviceVoice';

jest.mock('expo-audio', () => ({ setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const THAI_VOICE = { identifier: 'thai', language: 'th-TH', quality: 'Enhanced' };
const VOICES = [
  THAI_VOICE,
  { identifier: 'en-us-network', language: 'en-US', quality: 'Enhanced' },
  { identifier: 'british', language: 'en-GB', quality: 'Enhanced' },
  { identifier: 'american', language: 'en-US', quality: 'Default' },
];

async function startSpeech(voices = VOICES) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices);
  const controller = new AbortController();
  const onWord = jest.fn();
  const outcome = createDeviceVoice().speakText(
    'We eat',
    { rate: 1.5, signal: controller.signal },
    onWord,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, controller, onWord, options: Speech.speak.mock.lastCall?.[1] };
}

test.each([
  ['android', { voice: 'american', language: 'en', rate: 1.5 }],
  ['ios', { voice: 'american', language: 'en-US', rate: 1.15 }],
])('%s speaks with %j', async (operatingSystem, expectedOptions) => {
  setPlatform(operatingSystem);
  expect((await startSpeech()).options).toMatchObject(expectedOptions);
});

test('without an English voice, speech fails', async () => {
  const { outcome } = await startSpeech([THAI_VOICE]);
  expect(await outcome).toBe('failed');
});

test('a boundary event gives the range of its word', async () => {
  const { options, onWord } = await startSpeech();
  options.onBoundary({ charIndex: 3, charLength: 3 });
  expect(onWord).toHaveBeenCalledWith({ startIndex: 3, endIndex: 6 });
});

test('a stop resolves without waiting for the engine', async () => {
  const { outcome, controller } = await startSpeech();
  controller.abort();
  expect(await outcome).toBe('stopped');
});

test('an engine that never starts fails', async () => {
  const { outcome } = await startSpeech();
  jest.runOnlyPendingTimers();
  expect(await outcome).toBe('failed');
});

test('a stop silences the engine', async () => {
  const { controller } = await startSpeech();
  Speech.stop.mockClear();
  controller.abort();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
