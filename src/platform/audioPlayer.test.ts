import { createAudioPlayer as createNativePlayer } from 'expo-audio';

import { createAudioPlayer, STALL_TIMEOUT_MS } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

let calls, emitStatus, controller, onPosition, outcome;

beforeEach(() => {
  calls = [];
  const methods = ['replace', 'setPlaybackRate', 'play', 'pause', 'remove', 'release'].map(
    (name) => [name, jest.fn(() => calls.push(name))],
  );
  createNativePlayer.mockReturnValue({
    ...Object.fromEntries(methods),
    addListener(_eventName, listener) {
      emitStatus = listener;
      return { remove: jest.fn() };
    },
  });
  controller = new AbortController();
  onPosition = jest.fn();
  outcome = createAudioPlayer().playClip(
    'clip.mp3',
    { rate: 0.5, signal: controller.signal },
    onPosition,
  );
});

test('the player keeps the audio session and updates every 50 ms', () => {
  expect(createNativePlayer).toHaveBeenCalledWith(null, {
    updateInterval: 50,
    keepAudioSessionActive: true,
  });
});

test('the rate is set after the source is replaced', () => {
  expect(calls).toEqual(['replace', 'setPlaybackRate', 'play']);
});

test('the position is not scaled by the rate', () => {
  emitStatus({ playing: true, currentTime: 1.2 });
  expect(onPosition).toHaveBeenCalledWith(1200);
});

test.each([
  [{ didJustFinish: true }, 'finished'],
  [{ error: 'cannot decode' }, 'failed'],
])('the status %j ends playback as %s', async (status, expectedOutcome) => {
  emitStatus(status);
  expect(await outcome).toBe(expectedOutcome);
});

test('a stop pauses the player', () => {
  controller.abort();
  expect(calls.at(-1)).toBe('pause');
});

test('a stopped player is released, so that it cannot resume by itself', async () => {
  controller.abort();
  await outcome;
  expect(calls.slice(-2)).toEqual(['remove', 'release']);
});

test('a clip that the system pauses ends as stopped', async () => {
  emitStatus({ playing: true, currentTime: 0.2 });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(await outcome).toBe('stopped');
});

test('the player gets the rate, with pitch correction', () => {
  expect(createNativePlayer().setPlaybackRate).toHaveBeenCalledWith(0.5, 'high');
});
