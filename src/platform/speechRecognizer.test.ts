import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';

import { setPlatform } from '../../test/support/setPlatform';
import { END_EVENT_TIMEOUT_MS } from './recognitionRun';
import { createSpeechRecognizer } from './speechRecognizer';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const START = ['start'];
const END = ['end'];
const createResultEvent = (transcript, isFinal) => [
  'result',
  { isFinal, results: [{ transcript }] },
];
const createErrorEvent = (error) => ['error', { error }];

let listeners, recognizer, onVolume, result;

beforeEach(() => {
  setPlatform('android');
  listeners = new Map();
  Object.assign(nativeModule, {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setCategoryIOS: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn().mockResolvedValue({}),
    getSupportedLocales: jest.fn().mockResolvedValue({ installedLocales: [] }),
    getPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
  recognizer = createSpeechRecognizer();
  onVolume = jest.fn();
});

async function replayEvents(...events) {
  events.forEach(([eventName, payload]) => listeners.get(eventName)?.(payload));
  await jest.advanceTimersByTimeAsync(0);
}

async function startAndReplay(...events) {
  result = recognizer.start(onVolume);
  await jest.advanceTimersByTimeAsync(0);
  await replayEvents(...events);
}

function listOnDeviceFlags() {
  return nativeModule.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition);
}

describe('options', () => {
  test('recognition is continuous English with one unbiased alternative', async () => {
    setPlatform('android', 31);
    await startAndReplay();
    expect(nativeModule.start).toHaveBeenCalledWith({
      lang: 'en-US',
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      requiresOnDeviceRecognition: false,
      volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    });
  });

  test('Android 13 does not mask words', async () => {
    await startAndReplay();
    expect(nativeModule.start.mock.lastCall[0].androidIntentOptions).toEqual({
      EXTRA_MASK_OFFENSIVE_WORDS: false,
    });
  });

  test.each([
    ['android', ['en-US'], true],
    ['android', ['th-TH'], false],
    ['ios', [], true],
  ])(
    '%s with the models %j has onDevice=%s',
    async (operatingSystem, installedLocales, isOnDevice) => {
      setPlatform(operatingSystem);
      nativeModule.getSupportedLocales.mockResolvedValue({ installedLocales });
      await startAndReplay();
      expect(listOnDeviceFlags()).toEqual([isOnDevice]);
    },
  );

  test('a rejected model query uses the network', async () => {
    nativeModule.getSupportedLocales.mockRejectedValue(new Error('no service'));
    await startAndReplay();
    expect(listOnDeviceFlags()).toEqual([false]);
  });
});

describe('results', () => {
  test('final segments and the trailing interim are joined', async () => {
    await startAndReplay(
      START,
      createResultEvent('we', false),
      createResultEvent('we eat', true),
      createResultEvent(' rice', false),
      ['result', { isFinal: true, results: [] }],
      END,
    );
    expect(await result).toEqual({ text: 'we eat rice' });
  });

  test('interim text is kept when stop gives the error "client"', async () => {
    await startAndReplay(START, createResultEvent('we eat rice', false));
    recognizer.stop();
    await replayEvents(createErrorEvent('client'), END);
    expect(await result).toEqual({ text: 'we eat rice' });
  });

  test('volumes are clamped to the range 0 to 1', async () => {
    await startAndReplay(START, ...[-2, 5, 14].map((value) => ['volumechange', { value }]));
    expect(onVolume.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });

  test('a call discards the text heard before it', async () => {
    await startAndReplay(
      START,
      createResultEvent('we', false),
      createErrorEvent('interrupted'),
      END,
    );
    expect(await result).toEqual({ error: 'interrupted' });
  });

  test('"nomatch" is silence', async () => {
    await startAndReplay(START, ['nomatch'], END);
    expect(await result).toEqual({ error: 'silence' });
  });

  test.each([
    ['not-allowed', 'denied'],
    ['network', 'offline'],
    ['aborted', 'interrupted'],
    ...['no-speech', 'speech-timeout', 'client'].map((code) => [code, 'silence']),
    ...[
      'language-not-supported',
      'busy',
      'unknown',
      'too-many-requests',
      'audio-capture',
      'service-not-allowed',
    ].map((code) => [code, 'unavailable']),
  ])('the code "%s" means %s', async (code, error) => {
    await startAndReplay(createErrorEvent(code), END);
    expect(await result).toEqual({ error });
  });

  test('"service-not-allowed" without the permission means denied', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    await startAndReplay(createErrorEvent('service-not-allowed'), END);
    expect(await result).toEqual({ error: 'denied' });
  });
});

describe('ending', () => {
  test.each([
    [[], 0],
    [[START], 1],
  ])(
    'after an early stop and the events %j, the native stop has %i calls',
    async (events, callCount) => {
      await startAndReplay();
      recognizer.stop();
      await replayEvents(...events);
      expect(nativeModule.stop).toHaveBeenCalledTimes(callCount);
    },
  );

  test('a missing "end" event is replaced by an abort after 3 seconds', async () => {
    await startAndReplay(START);
    recognizer.stop();
    await jest.advanceTimersByTimeAsync(END_EVENT_TIMEOUT_MS);
    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  test('a restart waits for the "end" event of the previous run', async () => {
    await startAndReplay(START);
    await startAndReplay();
    expect(nativeModule.start).toHaveBeenCalledTimes(1);
  });

  test('iOS returns to the playback category', async () => {
    setPlatform('ios');
    await startAndReplay(START, END);
    expect(nativeModule.setCategoryIOS).toHaveBeenCalledWith({
      category: 'playback',
      categoryOptions: [],
      mode: 'default',
    });
  });
});

describe('fallback', () => {
  test('an on-device failure is retried once over the network', async () => {
    setPlatform('ios');
    await startAndReplay(createErrorEvent('service-not-allowed'), END);
    await replayEvents(createErrorEvent('network'), END);
    expect(listOnDeviceFlags()).toEqual([true, false]);
  });

  test('an on-device failure after the release moves the next try to the network', async () => {
    setPlatform('ios');
    await startAndReplay(START);
    recognizer.stop();
    await replayEvents(createErrorEvent('audio-capture'), END);
    await startAndReplay();
    expect(listOnDeviceFlags()).toEqual([true, false]);
  });

  test('Android without a model or a network asks for the English model', async () => {
    await startAndReplay(createErrorEvent('network'), END);
    expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: 'en-US',
    });
  });
});
