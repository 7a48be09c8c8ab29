import type { TextSpan } from '../common/textRange';
import {
  classifyAbbreviation,
  startsWithLowercase,
  startsWithSentenceOpener,
} from './boundaryWords';

/** Boundary rules read this many characters on each side, which keeps splitting linear. */
export const CONTEXT_LENGTH = 48;

const MAXIMUM_SHORT_LINE_LENGTH = 40;

/** A line break with the indentation and email quote marks after it. */
const LINE_BREAK = /(?:\r\n|[\r\n\f\u2028\u2029])[\s>]*/g;
const BLANK_LINE = /\n[^\n]*\n|\r[^\r]*\r|\u2029/;
const LIST_MARKER = /^(?:[•◦▪‣·●○■□➢✓\uF0B7*–-]|\d{1,2}[.)]|\(?[a-z]\))\s/;
const CHAT_PREFIX = /^(?:\[\d|[A-Z][\w.]*(?: [A-Z]\w*)?: )/;
const SENTENCE_END = /[.!?:…。！？]["'”’)\]]*$/;
const EMOJI_END = /[\u2600-\u27BF\uDC00-\uDFFF\uFE0F]$/;
const SHORT_HEADING =
  /(?:^|[\r\n])(?:[A-Z]\S* (?:(?:a|an|and|for|in|of|on|the|to) )*){0,5}[A-Z][^\s,]*$/;

/** Tells a line break that the author made from one that a PDF or an email program inserted. */
function isParagraphBreak(
  textBefore: string,
  lineBreak: string,
  textAfter: string,
  wrapWidth: number,
): boolean {
  if (BLANK_LINE.test(lineBreak) || LIST_MARKER.test(textAfter) || CHAT_PREFIX.test(textAfter))
    return true;
  if (startsWithLowercase(textAfter) || /[\u00AD\u2010\u2011-]$/.test(textBefore)) return false;
  if (startsWithSentenceOpener(textAfter)) return true;
  if (textBefore.endsWith('.')) return classifyAbbreviation(textBefore.slice(0, -1)) === 'none';
  const lineLength = textBefore.length - textBefore.lastIndexOf('\n') - 1;
  const isShortLine = lineLength < Math.min(wrapWidth / 2, MAXIMUM_SHORT_LINE_LENGTH);
  return (
    isShortLine ||
    [SENTENCE_END, EMOJI_END, SHORT_HEADING].some((pattern) => pattern.test(textBefore))
  );
}

/** Cuts `text` at the ascending `boundaryIndexes`, trims each part, and drops the blank ones. */
export function splitAtIndexes(text: string, boundaryIndexes: readonly number[]): TextSpan[] {
  return [0, ...boundaryIndexes]
    .map((boundaryIndex, index) => {
      const part = text.slice(boundaryIndex, boundaryIndexes[index]);
      const startIndex = boundaryIndex + part.length - part.trimStart().length;
      const trimmedText = part.trim();
      return { text: trimmedText, startIndex, endIndex: startIndex + trimmedText.length };
    })
    .filter((span) => /[^\s>\u200B-\u200F\u2060]/.test(span.text));
}

export function findParagraphBoundaries(text: string): number[] {
  const wrapWidth = text.split('\n').reduce((width, line) => Math.max(width, line.length), 0);
  return [...text.matchAll(LINE_BREAK)]
    .filter(({ 0: lineBreak, index }) => {
      const endIndex = index + lineBreak.length;
      const textBefore = text.slice(Math.max(0, index - CONTEXT_LENGTH), index).trimEnd();
      return isParagraphBreak(
        textBefore,
        lineBreak,
        text.slice(endIndex, endIndex + CONTEXT_LENGTH),
        wrapWidth,
      );
    })
    .map((match) => match.index);
}

export function splitParagraphs(text: string): TextSpan[] {
  return splitAtIndexes(text, findParagraphBoundaries(text));
}
