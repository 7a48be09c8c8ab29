import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { TextRange } from '../domain/common/textRange';
import type { PlaybackOutcome } from '../services/audio';
import type { PlaybackHandle } from '../services/playback';
import { useAppStores } from './useAppStores';
import { useSetting } from './useRecords';

interface TextPlayback {
  playingText: string | null;
  highlight: TextRange | null;
  failedText: string | null;
  rate: number;
  /** Overrides the default speech rate for this screen. */
  setRate: (rate: number) => void;
  playText: (text: string) => Promise<PlaybackOutcome>;
  toggleText: (text: string) => void;
  stop: () => void;
}

/** Plays one text at a time, and stops when its screen loses focus. */
export function usePlayback({ isBundledText = true } = {}): TextPlayback {
  const { playback } = useAppStores();
  const defaultRate = useSetting('speechRate');
  const [rateOverride, setRate] = useState<number>();
  const [playingText, setPlayingText] = useState<string | null>(null);
  const [failedText, setFailedText] = useState<string | null>(null);
  const [highlight, setHighlight] = useState<TextRange | null>(null);
  const handleRef = useRef<PlaybackHandle>(null);
  const rate = rateOverride ?? defaultRate;

  const stop = useCallback(() => handleRef.current?.stop(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const playText = useCallback(
    async (text: string) => {
      setPlayingText(text);
      setFailedText(null);
      setHighlight(null);
      const handle = playback.playText({ text, isBundledText, rate, onWord: setHighlight });
      handleRef.current = handle;
      const outcome = await handle.outcome;
      if (handleRef.current === handle) {
        setPlayingText(null);
        setFailedText(outcome === 'failed' ? text : null);
        setHighlight(null);
      }
      return outcome;
    },
    [playback, isBundledText, rate],
  );

  function toggleText(text: string): void {
    if (text === playingText) stop();
    else void playText(text);
  }

  return { playingText, highlight, failedText, rate, setRate, playText, toggleText, stop };
}
