import type { AudioPlayer, PlaybackOutcome } from '../../src/services/audio';

/** The `timeupdate` event fires only about four times a second, which skips words. */
const POSITION_INTERVAL_MS = 50;

export const browserAudioPlayer: AudioPlayer = {
  playClip: (uri, { rate, signal }, onPosition) =>
    new Promise((resolve) => {
      const audio = new Audio(uri);
      const timer = setInterval(() => onPosition(audio.currentTime * 1000), POSITION_INTERVAL_MS);

      function finishPlayback(outcome: PlaybackOutcome): void {
        clearInterval(timer);
        audio.pause();
        resolve(outcome);
      }

      signal.addEventListener('abort', () => finishPlayback('stopped'));
      audio.addEventListener('ended', () => finishPlayback('finished'));
      audio.playbackRate = rate;
      audio.play().catch(() => finishPlayback('failed'));
    }),
};
