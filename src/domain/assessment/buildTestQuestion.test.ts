import { createEntry, createTestWordBank } from '../../../test/support/wordFixtures';
import { buildTestQuestion, getTestMode } from './buildTestQuestion';

test('the Level Test rotates through every mode but Speaking', () => {
  expect([0, 1, 2, 3, 4, 5].map((index) => getTestMode('placement', index))).toEqual([
    'wt',
    'dw',
    'blank',
    'arrange',
    'listen',
    'wt',
  ]);
});

test.each([
  ['a used word', createEntry('used', { translations: {} })],
  ['a function word', createEntry('among', { pos: 'preposition', translations: {} })],
  ['a cognate', createEntry('nation', { translations: { es: 'nación' } })],
  [
    'a sentence of seven words',
    createEntry('long', { translations: {}, examples: ['', 'This one has far too many words.'] }),
  ],
])('%s is not a test item', (_description, entry) => {
  const context = { wordBank: createTestWordBank([entry]), language: 'es', random: () => 0 };
  const request = { level: 'B1', mode: 'arrange', usedWordIds: ['used-noun'] };
  expect(() => buildTestQuestion(request, context)).toThrow('no unused test item');
});

test('items start after the most frequent quarter of their level', () => {
  const wordBank = createTestWordBank(
    [...'abcdefgh'].map((headword, index) => createEntry(headword, { frequencyRank: index + 1 })),
  );
  const question = buildTestQuestion(
    { level: 'B1', mode: 'speak', usedWordIds: [] },
    { wordBank, random: () => 0 },
  );
  expect(question.word.headword).toBe('c');
});
