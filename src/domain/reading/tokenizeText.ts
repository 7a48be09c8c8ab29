import { doRangesOverlap, type TextRange, type TextSpan } from '../common/textRange';
import { APOSTROPHES, createLookupKey, HYPHENS, INVISIBLE_CHARACTERS } from './lookupKey';

export interface Token extends TextSpan {
  /** Null for anything but a word in Latin letters. */
  lookupKey: string | null;
}

export interface WordToken extends Token {
  lookupKey: string;
}

// ASCII and accented letters, ligatures, full-width letters, and the styled letters of chat apps.
const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏ\\u1E00-\\u1EFF\\uFB00-\\uFB06Ａ-Ｚａ-ｚ\\u{1D400}-\\u{1D6A3}';
const LETTER_SEQUENCE = `[${LETTERS}][\\u0300-\\u036F${LETTERS}]*`;
const LINE_END_HYPHEN = `[\\u00AD${HYPHENS}][ \\t]*(?:\\r\\n|[\\r\\n\\u2028])[ \\t>]*`;
const WORD_JOINER = `${LINE_END_HYPHEN}|[${APOSTROPHES}]|[${INVISIBLE_CHARACTERS}]+`;
const WORD = `${LETTER_SEQUENCE}(?:(?:${WORD_JOINER})${LETTER_SEQUENCE})*`;
const DOTTED_ABBREVIATION = '(?:[A-Za-z]\\.){2,}';
const WEB_ADDRESS = '(?:https?://|www\\.)[!-~]*[\\w/]';
const EMAIL_ADDRESS = '\\w[\\w.+\\-]{0,63}@[\\w\\-]+(?:\\.[\\w\\-]+)+';
const NUMBER = '[$£€¥]?\\d+(?:[.,:]\\d+)*(?:%|(?:st|nd|rd|th|s)\\b)?';
const TOKEN_PATTERN = new RegExp(
  `${WEB_ADDRESS}|${EMAIL_ADDRESS}|${NUMBER}|(${DOTTED_ABBREVIATION}|${WORD})`,
  'gu',
);

/** Splits `text` into words, numbers, addresses and the text between them. The tokens join to `text`. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let startIndex = 0;

  function appendToken(endIndex: number, lookupKey: string | null): void {
    if (endIndex === startIndex) return;
    tokens.push({ text: text.slice(startIndex, endIndex), startIndex, endIndex, lookupKey });
    startIndex = endIndex;
  }

  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [matchedText, wordText] = match;
    appendToken(match.index, null);
    appendToken(
      match.index + matchedText.length,
      wordText === undefined ? null : createLookupKey(wordText),
    );
  }
  appendToken(text.length, null);
  return tokens;
}

export function isWordToken(token: Token): token is WordToken {
  return token.lookupKey !== null;
}

export function listWordTokens(text: string): WordToken[] {
  return tokenizeText(text).filter(isWordToken);
}

/** True for a word or number that overlaps `range`, and for a separator strictly inside it. */
export function isTokenInRange(token: Token, range: TextRange | null | undefined): boolean {
  if (!range) return false;
  if (isWordToken(token) || /\d/.test(token.text)) return doRangesOverlap(token, range);
  return range.startIndex < token.startIndex && token.endIndex < range.endIndex;
}
