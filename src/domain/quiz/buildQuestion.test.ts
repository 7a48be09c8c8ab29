import { assert, constantFrom, nat, property } from 'fast-check';

import { createSeededRandom } from '../../../test/fakes/seededRandom';
import { fullWordBank } from '../../../test/support/fullWordBank';
import { createEntry, createTestWordBank } from '../../../test/support/wordFixtures';
import { MEANING_LANGUAGES } from '../words/word';
import { buildQuestion } from './buildQuestion';

const UNRELATED_ENTRIES = ['apple', 'river', 'chair'].map((headword) => createEntry(headword));

function buildFixtureQuestion(mode, answerEntry, extraEntries = [], language = 'es') {
  const wordBank = createTestWordBank([answerEntry, ...UNRELATED_ENTRIES, ...extraEntries]);
  return buildQuestion(wordBank.getWord(answerEntry.id), mode, {
    wordBank,
    language,
    random: () => 0,
  });
}

test.each([
  ['a synonym', createEntry('powder', { synonyms: ['flour'] })],
  ['a family member', createEntry('flouriness')],
  ['a word with the same translation', createEntry('meal', { translations: { es: 'es:flour' } })],
  ['a homophone', createEntry('flower')],
  ['another part of speech', createEntry('bake', { pos: 'verb' })],
  ['a word two levels away', createEntry('gluten', { level: 'C1' })],
])('%s is not a distractor', (_description, entry) => {
  const question = buildFixtureQuestion(
    'listen',
    createEntry('flour', { familyIds: ['flouriness-noun'] }),
    [{ ...entry, frequencyRank: 1 }],
  );
  expect(question.options.toSorted()).toEqual(['apple', 'chair', 'flour', 'river']);
});

test.each([
  ['is missing', {}],
  ['is spelled like the headword', { es: 'Decisión' }],
])('all four options are definitions where the translation %s', (_description, translations) => {
  const question = buildFixtureQuestion('wt', createEntry('decision', { translations }));
  expect(question.options.filter((option) => option.startsWith('definition of'))).toHaveLength(4);
});

test('the gap covers the headword, not a longer word that contains it', () => {
  const question = buildFixtureQuestion(
    'blank',
    createEntry('art', { examples: ['Start with modern art today.', ''] }),
  );
  expect(question.sentence.gap).toEqual({ startIndex: 18, endIndex: 21 });
});

test('tiles keep the capital letter and the punctuation', () => {
  const question = buildFixtureQuestion(
    'arrange',
    createEntry('fee', { examples: ['', "Yes, the well-known fee isn't $3.50."] }),
  );
  expect(question.answerTiles).toEqual(['Yes,', 'the', 'well-known', 'fee', "isn't", '$3.50.']);
});

test('the tiles differ from the answer even when the shuffle changes nothing', () => {
  const question = buildFixtureQuestion('arrange', createEntry('fee'));
  expect(question.tiles).not.toEqual(question.answerTiles);
});

test.each([
  [undefined, 'wt'],
  ['a record', 'listen'],
])('in Listening, a heteronym with spokenText=%s gets the mode %s', (spokenText, expectedMode) => {
  const verb = createEntry('record', { pos: 'verb', ipa: 'rɪˈkɔːrd' });
  expect(buildFixtureQuestion('listen', createEntry('record', { spokenText }), [verb]).mode).toBe(
    expectedMode,
  );
});

test('any choice question from the bank has four different options', () => {
  const wordIds = fullWordBank.listWordIds({});
  assert(
    property(
      nat(wordIds.length - 1),
      constantFrom('wt', 'dw', 'blank', 'listen'),
      constantFrom(...MEANING_LANGUAGES),
      (index, mode, language) => {
        const question = buildQuestion(fullWordBank.getWord(wordIds[index]), mode, {
          wordBank: fullWordBank,
          language,
          random: createSeededRandom(index),
        });
        expect(new Set(question.options).size).toBe(4);
      },
    ),
  );
});

test('another sense of the headword is not a distractor', () => {
  const otherSense = createEntry('bank', {
    id: 'bank-noun-2',
    frequencyRank: 1,
    translations: { es: 'orilla' },
  });
  expect(buildFixtureQuestion('wt', createEntry('bank'), [otherSense]).options).not.toContain(
    'orilla',
  );
});
