import { Directory, File, Paths } from 'expo-file-system';

import { FAKE_TIMINGS } from '../../test/fakes/fakeAudioClient';
import { createAudioCache, MAXIMUM_CACHE_BYTES } from './audioCache';

const CLIP = { bytes: Uint8Array.from([0xff, 0xfb]), timings: FAKE_TIMINGS };
const directory = new Directory(Paths.cache, 'audio');

afterEach(() => {
  jest.restoreAllMocks();
  if (directory.exists) directory.delete();
});

test('a written clip is read after a restart', async () => {
  await createAudioCache().writeClip('key', CLIP);
  expect(await createAudioCache().readClip('key')).toEqual({
    uri: expect.stringMatching(/key\.mp3$/),
    timings: FAKE_TIMINGS,
  });
});

test('a clip that the system has purged is a miss', async () => {
  const cache = createAudioCache();
  await cache.writeClip('key', CLIP);
  directory.delete();
  expect(await cache.readClip('key')).toBeNull();
});

test('an interrupted write is a miss', async () => {
  const cache = createAudioCache();
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('disk full'));
  await cache.writeClip('key', CLIP).catch(() => undefined);
  expect(await cache.readClip('key')).toBeNull();
});

test('the oldest clip is evicted when the cache is full', async () => {
  const cache = createAudioCache();
  for (const audioKey of ['oldest', 'middle', 'newest']) {
    await cache.writeClip(audioKey, { ...CLIP, bytes: new Uint8Array(MAXIMUM_CACHE_BYTES * 0.4) });
    jest.advanceTimersByTime(1000);
  }
  expect(
    directory
      .list()
      .map(({ name }) => name)
      .filter((name) => name.endsWith('.mp3')),
  ).toEqual(['middle.mp3', 'newest.mp3']);
});
