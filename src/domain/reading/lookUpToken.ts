import { getItemAt, removeDuplicates } from '../common/arrays';
import type { TextRange } from '../common/textRange';
import type { Word } from '../words/word';
import type { WordBank } from '../words/wordBank';
import { isWordToken, type Token, type WordToken } from './tokenizeText';

const MAXIMUM_PHRASE_WORD_COUNT = 6;
const PHRASE_SEPARATOR = /^[\s>\u200B\u2010\u2011-]+$/;
/** Objects that stand between a phrasal verb and its particle, as in "gave it up". */
const OBJECT_PRONOUNS = new Set(['it', 'them', 'him', 'her', 'me', 'us', 'you', 'this', 'that']);

export interface LookupResult {
  /** The longest phrase first, then the senses of the word itself. */
  words: Word[];
  /** The text that the first of `words` covers. */
  range: TextRange;
}

/** Lists the words next to `tokenIndex` in one direction, nearest first, up to punctuation. */
function listNeighborWords(
  tokens: readonly Token[],
  tokenIndex: number,
  direction: -1 | 1,
): WordToken[] {
  const neighbors: WordToken[] = [];
  for (let distance = 1; distance < MAXIMUM_PHRASE_WORD_COUNT; distance += 1) {
    const wordIndex = tokenIndex + 2 * distance * direction;
    const word = tokens[wordIndex];
    const separatorText = tokens[wordIndex - direction]?.text ?? '';
    if (!word || !isWordToken(word) || !PHRASE_SEPARATOR.test(separatorText)) break;
    neighbors.push(word);
  }
  return neighbors;
}

/** Lists each sequence of adjacent words that contains the token at `tokenIndex`, longest first. */
function listPhrases(tokens: readonly Token[], tokenIndex: number): Token[][] {
  const wordsBefore = listNeighborWords(tokens, tokenIndex, -1).reverse();
  const words = [
    ...wordsBefore,
    getItemAt(tokens, tokenIndex),
    ...listNeighborWords(tokens, tokenIndex, 1),
  ];
  const phrases: Token[][] = [];
  for (let length = MAXIMUM_PHRASE_WORD_COUNT; length >= 1; length -= 1) {
    const lastStartIndex = Math.min(wordsBefore.length, words.length - length);
    for (
      let startIndex = Math.max(0, wordsBefore.length + 1 - length);
      startIndex <= lastStartIndex;
      startIndex += 1
    ) {
      phrases.push(words.slice(startIndex, startIndex + length));
    }
  }
  return phrases;
}

function findPhraseWords(phrase: readonly Token[], tappedToken: Token, wordBank: WordBank): Word[] {
  const words = wordBank.findWords(phrase.map((token) => token.lookupKey).join(' '));
  const [verb, object, particle] = phrase;
  const hasPronounObject =
    phrase.length === 3 && object !== tappedToken && OBJECT_PRONOUNS.has(object?.lookupKey ?? '');
  if (words.length > 0 || !hasPronounObject) return words;
  return wordBank
    .findWords([verb?.lookupKey, particle?.lookupKey].join(' '))
    .filter((word) => word.pos === 'phrasal verb');
}

export function lookUpToken(
  tokens: readonly Token[],
  tokenIndex: number,
  wordBank: WordBank,
): LookupResult {
  const tappedToken = getItemAt(tokens, tokenIndex);
  const matches = listPhrases(tokens, tokenIndex)
    .map((phrase) => ({ phrase, words: findPhraseWords(phrase, tappedToken, wordBank) }))
    .filter((match) => match.words.length > 0);
  const bestPhrase = matches[0]?.phrase ?? [tappedToken];
  return {
    words: removeDuplicates(matches.flatMap((match) => match.words)),
    range: {
      startIndex: getItemAt(bestPhrase, 0).startIndex,
      endIndex: getItemAt(bestPhrase, bestPhrase.length - 1).endIndex,
    },
  };
}
