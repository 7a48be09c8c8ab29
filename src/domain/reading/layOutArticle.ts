import { shiftRange, type TextRange, type TextSpan } from '../common/textRange';
import { splitParagraphs } from './splitParagraphs';
import { splitSentences } from './splitSentences';
import { type Token, tokenizeText } from './tokenizeText';

/** A highlight step re-renders its whole paragraph, so a longer one is split between sentences. */
const MAXIMUM_PARAGRAPH_LENGTH = 900;

export interface Paragraph extends TextRange {
  tokens: Token[];
}

function splitLongParagraph(paragraph: TextSpan): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { startIndex, endIndex } of splitSentences(paragraph.text)) {
    const lastRange = ranges.at(-1);
    if (lastRange && endIndex - lastRange.startIndex <= MAXIMUM_PARAGRAPH_LENGTH)
      lastRange.endIndex = endIndex;
    else ranges.push({ startIndex, endIndex });
  }
  return ranges.map((range) => shiftRange(range, paragraph.startIndex));
}

/** Splits `text` into paragraphs of tokens. Every index in the result is an index into `text`. */
export function layOutArticle(text: string): Paragraph[] {
  return splitParagraphs(text)
    .flatMap(splitLongParagraph)
    .map(({ startIndex, endIndex }) => ({
      startIndex,
      endIndex,
      tokens: tokenizeText(text.slice(startIndex, endIndex)).map((token) =>
        shiftRange(token, startIndex),
      ),
    }));
}
