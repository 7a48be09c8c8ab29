import type { WordBank } from '../words/wordBank';
import { INVISIBLE_CHARACTERS } from './lookupKey';
import { splitParagraphs } from './splitParagraphs';
import { type Token, tokenizeText } from './tokenizeText';

const INVISIBLE_CHARACTER = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');
const LEADING_QUOTE_MARKS = /^(?:>+\s+)+/;

function cleanToken({ text, lookupKey }: Token, wordBank: WordBank): string {
  if (lookupKey === null) return text.replace(/[\r\n][\s>]*/g, ' ').replace(/\s+/g, ' ');
  const visibleText = text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\s>]/g, '')
    .replaceAll('´', '’')
    .normalize('NFKC');
  const isSplitWord =
    lookupKey.includes('-') && wordBank.findWordIds(lookupKey.replaceAll('-', '')).length > 0;
  return isSplitWord ? visibleText.replace(/[\u2010-]/g, '') : visibleText;
}

/**
 * Returns the text to show and speak for `body`: no hard line wraps, split words, ligatures or
 * email quote marks, and one blank line between paragraphs. The stored text is never changed.
 */
export function cleanPastedText(body: string, wordBank: WordBank): string {
  return splitParagraphs(body)
    .map((paragraph) =>
      tokenizeText(paragraph.text.replace(LEADING_QUOTE_MARKS, ''))
        .map((token) => cleanToken(token, wordBank))
        .join(''),
    )
    .join('\n\n');
}
