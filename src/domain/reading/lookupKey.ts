/** Regular expression class: soft hyphen, zero-width characters, direction marks, byte order mark. */
export const INVISIBLE_CHARACTERS = '\\u00AD\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF';
export const APOSTROPHES = "'\\u2018\\u2019\\u02BC\\u2032\\u00B4\\uFF07`";
export const HYPHENS = '\\u2010\\u2011\\-';

const LOWERCASE_ASCII_WORD = /^[a-z]+$/;
const INVISIBLE_CHARACTER = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');
const APOSTROPHE = new RegExp(`[${APOSTROPHES}]`, 'g');
const HYPHEN = new RegExp(`[${HYPHENS}]`, 'g');
const LATIN_DIACRITIC = /[\u0300-\u036F]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '');
}

/** Removes the differences of case, accents, ligatures, width and typography. */
export function foldText(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(APOSTROPHE, "'")
    .normalize('NFKD')
    .replace(LATIN_DIACRITIC, '')
    .replace(HYPHEN, '-')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');
}

/**
 * Normalizes one word token. A hyphen before a line break stays in the key ("govern-ment"),
 * because only the word bank can tell a split word from a compound.
 */
export function createLookupKey(tokenText: string): string {
  const lowercaseText = tokenText.toLowerCase();
  if (LOWERCASE_ASCII_WORD.test(lowercaseText)) return lowercaseText;
  return foldText(tokenText).replace(/[\s>]|\.$/g, '');
}

/** Joins the lookup keys of a headword's or phrase's words with single spaces. */
export function createPhraseKey(phrase: string): string {
  return foldText(phrase)
    .split(/[\s,-]+/)
    .filter(Boolean)
    .map(createLookupKey)
    .join(' ');
}
