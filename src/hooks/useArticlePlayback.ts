import { useEffect, useMemo, useState } from 'react';

import { splitSentences } from '../domain/reading/splitSentences';
import { shiftRange, type TextRange, type TextSpan } from '../domain/reading/tokenizeText';
import { useAppStores } from './useAppStores';
import { usePlayback } from './usePlayback';

const PREFETCHED_SENTENCE_COUNT = 2;
/** Android's voice refuses over 4,000 characters, which text without punctuation can exceed. */
const UTTERANCE = /[^]{1,1000}(?:\s|$)|[^]{1,1000}/g;

export interface ArticlePlayback {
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

function splitUtterances(text: string): Pick<TextSpan, 'text' | 'startIndex'>[] {
  return splitSentences(text).flatMap((sentence) =>
    [...sentence.text.matchAll(UTTERANCE)].map((match) => ({
      text: match[0],
      startIndex: sentence.startIndex + match.index,
    })),
  );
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
