import { createTestCards } from '../../../test/support/cardFixtures';
import { fullWordBank } from '../../../test/support/fullWordBank';
import { TEST_NOW } from '../../../test/support/testTime';
import { createEntry, createTestWordBank } from '../../../test/support/wordFixtures';
import { listDifficultCards, selectPracticeWordIds, selectSessionWordIds } from './studyQueue';

const wordBank = createTestWordBank([
  createEntry('rare', { frequencyRank: 30, freeTier: true }),
  createEntry('frequent', { frequencyRank: 10, core3000: true }),
  createEntry('easy', { level: 'A1' }),
  createEntry('hard', { level: 'C2' }),
]);

function selectWords({ kind = 'learn', cards = [], isUnlocked = true, list = 'all' }) {
  return selectSessionWordIds(
    { wordBank, cards: createTestCards(cards), isUnlocked },
    { kind, filter: { levels: ['B1'], list } },
    TEST_NOW,
  );
}

test('new words come from the selected levels, most frequent first', () => {
  expect(selectWords({})).toEqual(['frequent-noun', 'rare-noun']);
});

test('a list filter narrows the new words', () => {
  expect(selectWords({ list: 'core3000' })).toEqual(['frequent-noun']);
});

test('a review takes due cards of every level, most overdue first, then new words', () => {
  const cards = [
    { wordId: 'easy-noun' },
    { wordId: 'hard-noun', dueAt: '2026-01-01T00:00:00.000Z' },
  ];
  expect(selectWords({ kind: 'review', cards })).toEqual([
    'hard-noun',
    'easy-noun',
    'frequent-noun',
    'rare-noun',
  ]);
});

test('while locked, a review has only free words, even if a locked one is due', () => {
  expect(
    selectWords({ kind: 'review', cards: [{ wordId: 'easy-noun' }], isUnlocked: false }),
  ).toEqual(['rare-noun']);
});

test('a card of a word outside the bank is never selected', () => {
  expect(selectWords({ kind: 'review', cards: [{ wordId: 'future-noun' }] })).not.toContain(
    'future-noun',
  );
});

test('a mastered word is no longer difficult', () => {
  const cards = createTestCards([{ wordId: 'hard-noun', lapses: 9, intervalDays: 30 }]);
  expect(listDifficultCards({ wordBank, cards, isUnlocked: true })).toEqual([]);
});

test('of 15 due cards, a review takes the 10 most overdue', () => {
  const wordIds = fullWordBank.listWordIds({}).slice(0, 15).toSorted();
  const cards = createTestCards(
    wordIds.map((wordId, index) => ({ wordId, dueAt: new Date(2026, 0, index + 1).toISOString() })),
  );
  const collection = { wordBank: fullWordBank, cards, isUnlocked: true };
  expect(selectSessionWordIds(collection, { kind: 'review', filter: {} }, TEST_NOW)).toEqual(
    wordIds.slice(0, 10),
  );
});

test('a difficult word that was answered today is practiced last', () => {
  const cards = [
    { wordId: 'hard-noun', lastReviewedAt: TEST_NOW.toISOString() },
    { wordId: 'easy-noun', lastReviewedAt: '2027-01-01T00:00:00.000Z' },
  ];
  expect(selectPracticeWordIds(cards, TEST_NOW)).toEqual(['easy-noun', 'hard-noun']);
});
