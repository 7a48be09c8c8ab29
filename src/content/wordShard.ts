import { getItemAt } from '../domain/common/arrays';
import { memoizeByKey } from '../domain/common/memoize';
import { type Collocation, TRANSLATION_LANGUAGES, type Word } from '../domain/words/word';
import type { WORD_FLAGS, WordShard } from './bundledContent';

export const LINE_SEPARATOR = '\n';

const FIELD_SEPARATOR = '\t';
const ITEM_SEPARATOR = '|';
const CONTRAST_SEPARATOR = '>';

/** The fields of a word that the index does not hold. */
type ShardFields = Omit<Word, 'id' | 'level' | 'pos' | keyof typeof WORD_FLAGS>;

type DetailFields = Omit<ShardFields, 'headword' | 'ipa' | 'translations'>;

function encodeDetails(word: DetailFields): string {
  const collocations = word.collocations.map(({ good, bad }) =>
    bad === null ? good : good + CONTRAST_SEPARATOR + bad,
  );
  const lists = [
    word.blankDistractors,
    collocations,
    word.lookupForms,
    word.familyIds,
    word.synonyms,
  ];
  return [
    word.frequencyRank,
    word.definition,
    ...word.examples,
    word.spokenText,
    ...lists.map((list) => list.join(ITEM_SEPARATOR)),
  ].join(FIELD_SEPARATOR);
}

function decodeList(field = ''): string[] {
  return field === '' ? [] : field.split(ITEM_SEPARATOR);
}

function decodeCollocation(item: string): Collocation {
  const [good = '', bad = null] = item.split(CONTRAST_SEPARATOR);
  return { good, bad };
}

function decodeDetails(line: string): DetailFields {
  const [
    frequencyRank,
    definition = '',
    fillBlankSentence = '',
    shortSentence = '',
    spokenText,
    blankDistractors,
    collocations,
    lookupForms,
    familyIds,
    synonyms,
  ] = line.split(FIELD_SEPARATOR);
  return {
    frequencyRank: Number(frequencyRank),
    definition,
    examples: [fillBlankSentence, shortSentence],
    spokenText: spokenText === '' ? undefined : spokenText,
    blankDistractors: decodeList(blankDistractors),
    collocations: decodeList(collocations).map(decodeCollocation),
    lookupForms: decodeList(lookupForms),
    familyIds: decodeList(familyIds),
    synonyms: decodeList(synonyms),
  };
}

export function encodeShard(words: readonly Word[]): WordShard {
  const joinColumn = (getLine: (word: Word) => string | undefined): string =>
    words.map(getLine).join(LINE_SEPARATOR);
  return {
    headword: joinColumn((word) => word.headword),
    ipa: joinColumn((word) => word.ipa),
    details: joinColumn(encodeDetails),
    th: joinColumn((word) => word.translations.th),
    zh: joinColumn((word) => word.translations.zh),
    ja: joinColumn((word) => word.translations.ja),
    ko: joinColumn((word) => word.translations.ko),
    es: joinColumn((word) => word.translations.es),
    fr: joinColumn((word) => word.translations.fr),
  };
}

/** Returns a function that decodes the word at a line index of `shard`. */
export function createShardReader(shard: WordShard): (lineIndex: number) => ShardFields {
  const getLines = memoizeByKey((column: keyof WordShard) => shard[column].split(LINE_SEPARATOR));
  return (lineIndex) => {
    const readColumn = (column: keyof WordShard): string => getItemAt(getLines(column), lineIndex);
    const translatedLanguages = TRANSLATION_LANGUAGES.filter(
      (language) => readColumn(language) !== '',
    );
    return {
      headword: readColumn('headword'),
      ipa: readColumn('ipa'),
      translations: Object.fromEntries(
        translatedLanguages.map((language) => [language, readColumn(language)]),
      ),
      ...decodeDetails(readColumn('details')),
    };
  };
}
