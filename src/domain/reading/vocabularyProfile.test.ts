import { createTestCards } from '../../../test/support/cardFixtures';
import { createEntry, createTestWordBank } from '../../../test/support/wordFixtures';
import { buildVocabularyProfile, estimateKnownRatio } from './vocabularyProfile';

test('studied words and words below the study level are known, and names are ignored', () => {
  const wordBank = createTestWordBank([
    createEntry('easy', { level: 'A2' }),
    createEntry('studied'),
    createEntry('unseen'),
  ]);
  const profile = buildVocabularyProfile('Mariko easy easy studied unseen', wordBank);
  expect(
    estimateKnownRatio(
      profile,
      createTestCards([{ wordId: 'studied-noun', intervalDays: 1 }]),
      'B1',
    ),
  ).toBe(0.75);
});
