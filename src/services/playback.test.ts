import { FAKE_TIMINGS } from '../../test/fakes/fakeAudioClient';
import { createTestServices } from '../../test/support/createTestServices';
import { DOWNLOAD_TIMEOUT_MS, SERVER_BACKOFF_MS } from './clipLoader';
import { createPlayback } from './playback';

let services;
let playback;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  services.audioClient.behavior = 'ok';
  playback = createPlayback(services);
});

function startText(overrides) {
  return playback.playText({
    text: 'We eat',
    isBundledText: true,
    rate: 1,
    onWord: jest.fn(),
    ...overrides,
  });
}

async function playToEnd(overrides) {
  startText(overrides);
  await jest.runAllTimersAsync();
}

test('a clip is downloaded once and then played from the cache', async () => {
  await playToEnd();
  await playToEnd();
  expect(services.audioClient.requestedKeys).toHaveLength(1);
});

test('a prefetch and a playback of one text share a download', async () => {
  void playback.prefetchTexts(['We eat']);
  await playToEnd();
  expect(services.audioClient.requestedKeys).toHaveLength(1);
});

test.each([0.5, 1, 1.5])('at the rate %d, highlighting follows the timings', async (rate) => {
  const onWord = jest.fn();
  await playToEnd({ rate, onWord });
  expect(onWord.mock.calls.flat()).toEqual(FAKE_TIMINGS);
});

describe.each([
  ['a 404', { behavior: 'notFound' }],
  ['a dropped connection', { behavior: 'dropConnection' }],
  ['a slow response', { delayMs: DOWNLOAD_TIMEOUT_MS + 1 }],
  ['an empty body', { bytes: new Uint8Array() }],
  ['an HTML page', { bytes: new TextEncoder().encode('<html>Sign in</html>') }],
])('after %s', (_description, clientSettings) => {
  beforeEach(async () => {
    Object.assign(services.audioClient, clientSettings);
    await playToEnd();
  });

  test('the device voice speaks', () => {
    expect(services.deviceVoice.utterances).toEqual([{ text: 'We eat', rate: 1 }]);
  });

  test('nothing is cached', () => {
    expect(services.audioCache.clips.size).toBe(0);
  });
});

test('the device voice starts at the timeout, before a slow response arrives', async () => {
  services.audioClient.delayMs = 60_000;
  startText();
  await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS);
  expect(services.deviceVoice.utterances).toHaveLength(1);
});

test.each([
  ['dropConnection', 0, 1],
  ['dropConnection', SERVER_BACKOFF_MS, 2],
  ['notFound', 0, 2],
])(
  'after %s and %i ms, two playbacks have made %i requests',
  async (behavior, delayMs, expectedCount) => {
    services.audioClient.behavior = behavior;
    await playToEnd();
    jest.advanceTimersByTime(delayMs);
    await playToEnd();
    expect(services.audioClient.requestedKeys).toHaveLength(expectedCount);
  },
);

test('a new playback stops the previous one', async () => {
  const first = startText();
  await jest.advanceTimersByTimeAsync(100);
  startText({ text: 'Other' });
  expect(await first.outcome).toBe('stopped');
});

test('a response that arrives after a stop plays nothing', async () => {
  services.audioClient.delayMs = 1000;
  startText().stop();
  await jest.runAllTimersAsync();
  expect([...services.audioPlayer.playedClips, ...services.deviceVoice.utterances]).toEqual([]);
});

test('a clip that the player cannot decode is deleted from the cache', async () => {
  services.audioPlayer.canDecode = false;
  await playToEnd();
  expect(services.audioCache.clips.size).toBe(0);
});

test('a cache that cannot be written leaves the device voice', async () => {
  jest.spyOn(services.audioCache, 'writeClip').mockRejectedValue(new Error('disk full'));
  await playToEnd();
  expect(services.deviceVoice.utterances).toHaveLength(1);
});

test('a clip plays at the requested rate', async () => {
  await playToEnd({ rate: 0.5 });
  expect(services.audioPlayer.playedClips).toMatchObject([{ rate: 0.5 }]);
});
