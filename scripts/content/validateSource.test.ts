import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createEntry, createTestWordBank } from '../../test/support/wordFixtures';
import { readSource } from './readSource';
import { validateSource } from './validateSource';

const HEADWORDS = ['bed', 'desk', 'lamp', 'pen'];
const TRANSLATIONS = { th: 'เตียง', zh: '床', ja: 'ベッド', ko: '침대', es: 'cama', fr: 'lit' };
const VALID_ENTRIES = HEADWORDS.map((headword, index) =>
  createEntry(headword, {
    definition: `object number ${index}`,
    translations: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([language, text]) => [language, text + index]),
    ),
    examples: [`I put the ${headword} in room ${index}.`, `The ${headword} costs $${index}.`],
    blankDistractors: HEADWORDS.filter((other) => other !== headword),
    collocations: ['new', 'old'].map((adjective) => ({
      good: `${adjective} ${headword}`,
      bad: null,
    })),
  }),
);

/** Validates the four entries, with `fileText` as words/b.jsonl, and returns that file's errors. */
function validateFile(fileText) {
  const directory = mkdtempSync(path.join(tmpdir(), 'wordstair-'));
  ['words', 'articles'].forEach((name) => mkdirSync(path.join(directory, name)));
  VALID_ENTRIES.forEach((entry, index) =>
    writeFileSync(
      path.join(directory, `words/${entry.id[0]}.jsonl`),
      index === 0 ? fileText : JSON.stringify(entry),
    ),
  );
  const source = readSource(directory);
  rmSync(directory, { recursive: true });
  return validateSource(
    source,
    createTestWordBank(source.entries.map(({ value }) => value)),
  ).filter(({ file }) => file === 'words/b.jsonl');
}

const validLine = JSON.stringify(VALID_ENTRIES[0]);

test('a valid file with a byte order mark, CRLF and a blank line has no error', () => {
  expect(validateFile(`\uFEFF${validLine}\r\n\r\n`)).toEqual([]);
});

test('invalid JSON is reported with its line', () => {
  expect(validateFile(`${validLine}\n{"id":`)).toMatchObject([{ line: 2, field: 'json' }]);
});

test.each(['id', 'definition', 'examples.0'])(
  'a repeated entry is reported for its %s',
  (field) => {
    expect(validateFile(`${validLine}\n${validLine}`)).toContainEqual(
      expect.objectContaining({ line: 2, field }),
    );
  },
);

test.each([
  ['level', { level: 'D1' }],
  ['id', { id: 'bed-verb' }],
  ['ipa', { ipa: 'bˈɛd' }],
  ['definition', { definition: 'one of the beds', lookupForms: ['beds'] }],
  ['definition', { definition: 'word '.repeat(15).trim() }],
  ['translations.ko', { translations: { ...TRANSLATIONS, ko: 'ベッド' } }],
  ['translations.fr', { translations: { ...TRANSLATIONS, fr: undefined } }],
  ['examples.0', { examples: ['I would like to buy a bed.', 'The bed is new.'] }],
  ['examples.0', { examples: ['I would like to buy two beds.', 'The bed is new.'] }],
  ['examples.1', { examples: ['I would like to buy this bed.', 'Nice bed.'] }],
  ['blankDistractors', { blankDistractors: ['desk', 'lamp', 'unicorn'] }],
  ['blankDistractors', { freeTier: true }],
  ['collocations', { collocations: [] }],
  ['familyIds', { familyIds: ['bedding-noun'] }],
  ['familyIds', { familyIds: ['desk-noun'] }],
  ['synonyms', { synonyms: ['cot'] }],
  ['pos', { synonyms: ['desk'] }],
  ['common5000', { core3000: true }],
])('the field %s is reported for %j', (field, overrides) => {
  expect(validateFile(JSON.stringify({ ...VALID_ENTRIES[0], ...overrides }))).toContainEqual(
    expect.objectContaining({ line: 1, field }),
  );
});
