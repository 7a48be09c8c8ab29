import type { TextSpan } from '../common/textRange';
import { splitSentences } from './splitSentences';

/** Android's voice refuses over 4,000 characters, which text without punctuation can exceed. */
const UTTERANCE = /[^]{1,1000}(?:\s|$)|[^]{1,1000}/g;

/** Splits `text` into sentences, and a sentence of over 1,000 characters at its spaces. */
export function splitUtterances(text: string): Pick<TextSpan, 'text' | 'startIndex'>[] {
  return splitSentences(text).flatMap((sentence) =>
    [...sentence.text.matchAll(UTTERANCE)].map((match) => ({
      text: match[0],
      startIndex: sentence.startIndex + match.index,
    })),
  );
}
