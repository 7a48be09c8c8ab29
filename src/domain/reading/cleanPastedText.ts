import type { WordBank } from '../words/wordBank';
import { removeInvisibleCharacters } from './lookupKey';
import { splitParagraphs } from './splitParagraphs';
import { type Token, tokenizeText } from './tokenizeText';

const LEADING_QUOTE_MARKS = /^>[\s>]*/;

/** Tells "govern-ment" from a compound such as "well-known", whose parts are all words. */
function isSplitWord(lookupKey: string, wordBank: WordBank): boolean {
  const parts = lookupKey.split('-');
  const isWord = (key: string): boolean => wordBank.findWordIds(key).length > 0;
  return parts.length > 1 && (isWord(parts.join('')) || !parts.every(isWord));
}

function cleanToken({ text, lookupKey }: Token, wordBank: WordBank): string {
  if (lookupKey === null) return text.replace(/[\r\n][\s>]*/g, ' ').replace(/\s+/g, ' ');
  const visibleText = removeInvisibleCharacters(text)
    .replace(/[\s>]/g, '')
    .replaceAll('´', '’')
    .normalize('NFKC');
  return isSplitWord(lookupKey, wordBank) ? visibleText.replace(/[\u2010-]/g, '') : visibleText;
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
