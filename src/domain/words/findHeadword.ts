import type { TextRange } from '../common/textRange';
import { createPhraseKey } from '../reading/lookupKey';
import { listWordTokens } from '../reading/tokenizeText';
import type { WordEntry } from './word';

/** Finds each occurrence of `phrase` in `text` as whole words, ignoring case. */
export function findPhraseRanges(text: string, phrase: string): TextRange[] {
  const tokens = listWordTokens(text);
  const phraseKeys = createPhraseKey(phrase).split(' ');
  return tokens.flatMap((firstToken, index) => {
    const lastToken = tokens[index + phraseKeys.length - 1];
    const isMatch = phraseKeys.every((key, offset) => tokens[index + offset]?.lookupKey === key);
    return isMatch && lastToken
      ? [{ startIndex: firstToken.startIndex, endIndex: lastToken.endIndex }]
      : [];
  });
}

/** Finds the headword of `word` in `text`, or else one of its inflections. */
export function findHeadwordRange(text: string, word: WordEntry): TextRange | undefined {
  return [word.headword, ...word.lookupForms].flatMap((form) => findPhraseRanges(text, form))[0];
}
