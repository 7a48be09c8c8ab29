import {
  type AudioPlayer as NativePlayer,
  createAudioPlayer as createNativePlayer,
} from 'expo-audio';

import type { AudioPlayer, PlaybackOptions, PlaybackOutcome } from '../services/audio';

/** A call or unplugged headphones pause the player without any final status. */
export const STALL_TIMEOUT_MS = 1500;

const STATUS_INTERVAL_MS = 50;

function playToEnd(
  player: NativePlayer,
  uri: string,
  { rate, signal }: PlaybackOptions,
  onPosition: (positionMs: number) => void,
): Promise<PlaybackOutcome> {
  return new Promise((resolve) => {
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    const stopPlayback = (): void => finishPlayback('stopped');
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        finishPlayback('failed');
      } else if (status.didJustFinish) {
        finishPlayback('finished');
      } else if (status.playing) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(stopPlayback, STALL_TIMEOUT_MS);
        onPosition(status.currentTime * 1000);
      }
    });

    function finishPlayback(outcome: PlaybackOutcome): void {
      clearTimeout(stallTimer);
      subscription.remove();
      signal.removeEventListener('abort', stopPlayback);
      player.pause();
      resolve(outcome);
    }

    signal.addEventListener('abort', stopPlayback);
    player.replace({ uri });
    // iOS sets pitch correction per item, so the rate follows each `replace`.
    player.setPlaybackRate(rate, 'high');
    player.play();
  });
}

export function createAudioPlayer(): AudioPlayer {
  let idlePlayer: NativePlayer | undefined;

  return {
    async playClip(uri, options, onPosition) {
      // By default iOS deactivates the session after a clip, which stops a recognizer that just started.
      const player =
        idlePlayer ??
        createNativePlayer(null, {
          updateInterval: STATUS_INTERVAL_MS,
          keepAudioSessionActive: true,
        });
      idlePlayer = undefined;
      const outcome = await playToEnd(player, uri, options, onPosition);
      if (outcome === 'finished') {
        idlePlayer = player;
      } else {
        // A player that the system paused resumes on the next foreground, even after `pause`.
        player.remove();
        player.release();
      }
      return outcome;
    },
  };
}
