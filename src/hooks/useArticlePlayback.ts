import { useEffect, useMemo, useState } from 'react';

import { shiftRange, type TextRange } from '../domain/common/textRange';
import { splitUtterances } from '../domain/reading/splitUtterances';
import { useAppStores } from './useAppStores';
import { usePlayback } from './usePlayback';

const PREFETCHED_SENTENCE_COUNT = 2;

interface ArticlePlayback {
  isPlaying: boolean;
  hasFailed: boolean;
  /** The index in the text at which the playing sentence starts. */
  sentenceStartIndex: number | null;
  highlight: TextRange | null;
  rate: number;
  setRate: (rate: number) => void;
  /** Playback resumes at the start of the sentence in which it was paused. */
  setIsPlaying: (isPlaying: boolean) => void;
}

export function useArticlePlayback(text: string, isBundledText: boolean): ArticlePlayback {
  const { playback } = useAppStores();
  const { playText, stop, playingText, highlight, failedText, rate, setRate } = usePlayback({
    isBundledText,
  });
  const sentences = useMemo(() => splitUtterances(text), [text]);
  const [sentenceIndex, setSentenceIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const sentence = isPlaying ? sentences[sentenceIndex] : undefined;

  useEffect(() => {
    if (!sentence) return;
    let isCurrent = true;
    const nextIndex = sentenceIndex + 1;
    void playText(sentence.text).then((outcome) => {
      if (!isCurrent) return;
      if (outcome === 'finished') setSentenceIndex(nextIndex % sentences.length);
      if (outcome !== 'finished' || nextIndex === sentences.length) setIsPlaying(false);
    });
    if (isBundledText) {
      void playback.prefetchTexts(
        sentences.slice(nextIndex, nextIndex + PREFETCHED_SENTENCE_COUNT).map((next) => next.text),
      );
    }
    return () => {
      isCurrent = false;
      stop();
    };
  }, [sentence, sentenceIndex, sentences, isBundledText, playback, playText, stop]);

  return {
    isPlaying,
    hasFailed: failedText !== null,
    sentenceStartIndex: sentence?.startIndex ?? null,
    highlight:
      highlight && sentence?.text === playingText
        ? shiftRange(highlight, sentence.startIndex)
        : null,
    rate,
    setRate,
    setIsPlaying,
  };
}
