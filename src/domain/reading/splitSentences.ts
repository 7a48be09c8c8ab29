import type { TextSpan } from '../common/textRange';
import {
  classifyAbbreviation,
  startsWithLowercase,
  startsWithSentenceOpener,
} from './boundaryWords';
import { INVISIBLE_CHARACTERS } from './lookupKey';
import { CONTEXT_LENGTH, findParagraphBoundaries, splitAtIndexes } from './splitParagraphs';

const CITATION_OR_EMOJI = '\\[\\w{1,3}\\]|[¹²³⁰-⁹\\u2600-\\u27BF\\uD800-\\uDFFF\\uFE0F\\u200D]';
/** Final punctuation with the closing quotes, citations, emoji and whitespace after it. */
const TERMINATOR = new RegExp(
  `[.!?…。！？]+["'”’»)\\]」]*(?:${CITATION_OR_EMOJI})*[\\s${INVISIBLE_CHARACTERS}]*`,
  'g',
);
const CJK_TERMINATOR = /[。！？]/;
const CLOSING_MARK = /["'”’»)\]]/;
const ELLIPSIS = /\.\.|…/;
const LIST_NUMBER = /(?:^|[\r\n])\s*\d{1,2}$/;
const NUMBER_LABEL = /\b(?:No|no|p|fig)$/;
const SPEECH_TAG =
  /^(?:[A-Z][a-z]*\.? ){1,2}(?:said|says|asked|asks|replied|shouted|whispered)[.,]/;

function isSentenceEnd(textBefore: string, terminator: string, textAfter: string): boolean {
  if (CJK_TERMINATOR.test(terminator)) return true;
  if (!/\s/.test(terminator) || textAfter.startsWith('.')) return false;
  if (CLOSING_MARK.test(terminator) || ELLIPSIS.test(terminator)) {
    return !startsWithLowercase(textAfter) && !SPEECH_TAG.test(textAfter);
  }
  if (/[!?]/.test(terminator)) return true;
  if (LIST_NUMBER.test(textBefore)) return false;
  if (NUMBER_LABEL.test(textBefore) && /^\d/.test(textAfter)) return false;

  const abbreviationKind = classifyAbbreviation(textBefore);
  if (abbreviationKind === 'ambiguous')
    return startsWithSentenceOpener(textAfter) || /^I[ '’]/.test(textAfter);
  return abbreviationKind === 'none';
}

function findSentenceBoundaries(text: string): number[] {
  return [...text.matchAll(TERMINATOR)].flatMap(({ 0: terminator, index }) => {
    const endIndex = index + terminator.length;
    const textBefore = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const textAfter = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    return isSentenceEnd(textBefore, terminator, textAfter) ? [endIndex] : [];
  });
}

/** Splits `text` at sentence ends and paragraph breaks. A hard line wrap ends no sentence. */
export function splitSentences(text: string): TextSpan[] {
  const boundaryIndexes = [...findParagraphBoundaries(text), ...findSentenceBoundaries(text)];
  return splitAtIndexes(
    text,
    boundaryIndexes.sort((first, second) => first - second),
  );
}
