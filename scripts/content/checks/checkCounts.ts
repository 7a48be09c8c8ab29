import type { CuratedArticle } from '../../../src/domain/reading/article';
import { type Level, LEVELS } from '../../../src/domain/words/level';
import type { WordEntry } from '../../../src/domain/words/word';
import type { ValidationError } from '../validationError';

const FREE_WORD_COUNTS: Record<Level, number> = { A1: 20, A2: 20, B1: 20, B2: 16, C1: 12, C2: 12 };

interface CountRule {
  field: string;
  subject: string;
  actual: number;
  minimum: number;
  isExact?: boolean;
}

function listWordCountRules(entries: readonly WordEntry[]): CountRule[] {
  const countEntries = (predicate: (entry: WordEntry) => boolean): number =>
    entries.filter(predicate).length;
  const singleWords = entries
    .map((entry) => entry.headword)
    .filter((headword) => !headword.includes(' '));
  const headwordCount = new Set(singleWords).size;
  return [
    { field: 'headword', subject: 'single-word headwords', actual: headwordCount, minimum: 15_000 },
    {
      field: 'headword',
      subject: 'further senses',
      actual: singleWords.length - headwordCount,
      minimum: 1500,
    },
    {
      field: 'pos',
      subject: 'phrasal verbs and expressions',
      actual: countEntries(({ pos }) => pos === 'phrasal verb' || pos === 'expression'),
      minimum: 600,
    },
    {
      field: 'collocations',
      subject: 'entries with a learner error',
      actual: countEntries(({ collocations }) => collocations.some(({ bad }) => bad !== null)),
      minimum: 3000,
    },
    {
      field: 'familyIds',
      subject: 'entries with a word family',
      actual: countEntries(({ familyIds }) => familyIds.length > 0),
      minimum: Math.ceil(entries.length / 2),
    },
    {
      field: 'core3000',
      subject: 'Core 3000 entries',
      actual: countEntries((entry) => entry.core3000),
      minimum: 3000,
      isExact: true,
    },
    {
      field: 'common5000',
      subject: 'Common 5000 entries',
      actual: countEntries((entry) => entry.common5000),
      minimum: 5000,
      isExact: true,
    },
    ...LEVELS.flatMap((level) => listFreeTierRules(level, entries)),
  ];
}

function listFreeTierRules(level: Level, entries: readonly WordEntry[]): CountRule[] {
  const freeEntries = entries.filter((entry) => entry.freeTier && entry.level === level);
  return [
    {
      field: 'freeTier',
      subject: `free ${level} words`,
      actual: freeEntries.length,
      minimum: FREE_WORD_COUNTS[level],
      isExact: true,
    },
    ...['noun', 'verb', 'adjective'].map((pos) => ({
      field: 'freeTier',
      subject: `free ${level} ${pos}s`,
      actual: freeEntries.filter((entry) => entry.pos === pos).length,
      minimum: 4,
    })),
  ];
}

function findCountErrors(file: string, rules: readonly CountRule[]): ValidationError[] {
  return rules
    .filter(({ actual, minimum, isExact }) => (isExact ? actual !== minimum : actual < minimum))
    .map(({ field, subject, actual, minimum, isExact }) => ({
      file,
      line: 1,
      field,
      message: `found ${actual} ${subject}, expected ${isExact ? 'exactly' : 'at least'} ${minimum}`,
    }));
}

export function checkCounts(
  entries: readonly WordEntry[],
  articles: readonly CuratedArticle[],
): ValidationError[] {
  const articleRules = LEVELS.map((level) => ({
    field: 'level',
    subject: `${level} articles`,
    actual: articles.filter((article) => article.level === level).length,
    minimum: 8,
  }));
  return [
    ...findCountErrors('words', listWordCountRules(entries)),
    ...findCountErrors('articles', articleRules),
  ];
}
