import { splitIntoTiles } from '../../../src/domain/quiz/tiles';
import { foldText } from '../../../src/domain/reading/lookupKey';
import { findHeadwordRange, findPhraseRanges } from '../../../src/domain/words/findHeadword';
import { IPA_VOWELS } from '../../../src/domain/words/ipa';
import { isContentWord, type WordEntry } from '../../../src/domain/words/word';
import type { FieldError } from '../validationError';

const IPA_SYMBOLS = /^[abdefhijklmnoprstuvwzæðŋɑɔəɛɜɡɪʃʊʌʒθˈˌː ]+$/;
const SYLLABLE_NUCLEUS = new RegExp(`[aeɔ]ɪ|[ao]ʊ|[${IPA_VOWELS}]`, 'g');
const STRESS_INSIDE_FIRST_SYLLABLE = new RegExp(`(?:^| )[^${IPA_VOWELS}ˈˌ ]+[ˈˌ]`);
const COMPLETE_SENTENCE = /^[A-Z0-9$].*[.?!]$/;

function createSlug(text: string): string {
  return foldText(text)
    .replace(/['.]/g, '')
    .replace(/[^a-z0-9]+/g, '-');
}

function* checkWordCount(
  field: string,
  text: string,
  minimum: number,
  maximum: number,
): Generator<FieldError> {
  const wordCount = text.split(' ').length;
  if (wordCount < minimum || wordCount > maximum) {
    yield { field, message: `has ${wordCount} words, expected ${minimum} to ${maximum}` };
  }
}

function* checkId({ id, headword, pos }: WordEntry): Generator<FieldError> {
  const expectedId = createSlug(`${headword} ${pos}`);
  if (id.replace(/-\d+$/, '') !== expectedId) {
    yield {
      field: 'id',
      message: `is "${id}", expected "${expectedId}" with an optional sense number`,
    };
  }
}

function* checkPronunciation({ ipa, headword, spokenText }: WordEntry): Generator<FieldError> {
  const syllableCount = ipa.match(SYLLABLE_NUCLEUS)?.length ?? 0;
  if (!IPA_SYMBOLS.test(ipa))
    yield { field: 'ipa', message: `"${ipa}" has a symbol outside the General American set` };
  if (syllableCount > 1 && !ipa.includes('ˈ'))
    yield { field: 'ipa', message: `"${ipa}" has no primary stress mark` };
  if (STRESS_INSIDE_FIRST_SYLLABLE.test(ipa))
    yield { field: 'ipa', message: `"${ipa}" has a stress mark inside a syllable` };
  if (spokenText !== undefined && findPhraseRanges(spokenText, headword).length === 0) {
    yield { field: 'spokenText', message: `does not contain the headword "${headword}"` };
  }
}

function* checkDefinition(entry: WordEntry): Generator<FieldError> {
  yield* checkWordCount('definition', entry.definition, 1, 14);
  if (findHeadwordRange(entry.definition, entry)) {
    yield { field: 'definition', message: `contains a form of the headword "${entry.headword}"` };
  }
}

function* checkFillBlankSentence({
  examples: [sentence],
  headword,
}: WordEntry): Generator<FieldError> {
  const field = 'examples.0';
  yield* checkWordCount(field, sentence, 6, 14);
  const ranges = findPhraseRanges(sentence, headword);
  if (ranges.length !== 1) {
    yield {
      field,
      message: `contains the headword "${headword}" ${ranges.length} times, expected once`,
    };
  }
  if (ranges.some(({ startIndex }) => /(?:^| )an? $/i.test(sentence.slice(0, startIndex)))) {
    yield { field, message: 'has "a" or "an" directly before the headword' };
  }
}

function* checkShortSentence(entry: WordEntry): Generator<FieldError> {
  const field = 'examples.1';
  const [, sentence] = entry.examples;
  yield* checkWordCount(field, sentence, 4, 8);
  const tiles = splitIntoTiles(sentence);
  if (tiles[0] === tiles.at(-1)) yield { field, message: 'has equal first and last tiles' };
  // An object or another inflection can separate the words of a phrase.
  const isPhrase = entry.pos === 'phrasal verb' || entry.pos === 'expression';
  if (
    !isPhrase &&
    !findHeadwordRange(sentence.replaceAll("'s", ''), entry) &&
    !findHeadwordRange(sentence, entry)
  ) {
    yield { field, message: `contains no form of the headword "${entry.headword}"` };
  }
}

function* checkCollocations(entry: WordEntry): Generator<FieldError> {
  const field = 'collocations';
  if (isContentWord(entry) && entry.collocations.length !== 2) {
    yield {
      field,
      message: `has ${entry.collocations.length} items, expected 2 for a ${entry.pos}`,
    };
  }
  const phrases = entry.collocations.flatMap(({ good, bad }) =>
    bad === null ? [good] : [good, bad],
  );
  if (new Set(phrases).size < phrases.length) yield { field, message: 'repeats a phrase' };
}

/** Checks the rules that need no other entry. */
export function* checkEntry(entry: WordEntry): Generator<FieldError> {
  yield* checkId(entry);
  yield* checkPronunciation(entry);
  yield* checkDefinition(entry);
  yield* checkFillBlankSentence(entry);
  yield* checkShortSentence(entry);
  yield* checkCollocations(entry);
  for (const [index, sentence] of entry.examples.entries()) {
    if (!COMPLETE_SENTENCE.test(sentence)) {
      yield { field: `examples.${index}`, message: 'needs a capital letter and final punctuation' };
    }
  }
  if (entry.core3000 && !entry.common5000)
    yield { field: 'common5000', message: 'must be true when core3000 is true' };
  if (entry.freeTier && !isContentWord(entry))
    yield { field: 'freeTier', message: 'is only for nouns, verbs and adjectives' };
}
