import { createAudioPlayer as createNativePlayer } from 'expo-audio';

import type { AudioPlayer, PlaybackOutcome } from '../services/audio';

const STATUS_INTERVAL_MS = 50;

/** Reuses one native player for the life of the app. */
export function createAudioPlayer(): AudioPlayer {
  // By default iOS deactivates the session after a clip, which stops a recognizer that just started.
  const player = createNativePlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });

  return {
    playClip: (uri, { rate, signal }, onPosition) =>
      new Promise((resolve) => {
        const subscription = player.addListener('playbackStatusUpdate', (status) => {
          if (status.error) finishPlayback('failed');
          else if (status.didJustFinish) finishPlayback('finished');
          else if (status.playing) onPosition(status.currentTime * 1000);
        });
        const handleAbort = (): void => finishPlayback('stopped');

        function finishPlayback(outcome: PlaybackOutcome): void {
          subscription.remove();
          signal.removeEventListener('abort', handleAbort);
          player.pause();
          resolve(outcome);
        }

        signal.addEventListener('abort', handleAbort);
        player.replace({ uri });
        // iOS sets pitch correction per item, so the rate follows each `replace`.
        player.setPlaybackRate(rate, 'high');
        player.play();
      }),
  };
}
