import { createTestCards } from '../../../test/support/cardFixtures';
import { createEntry, createTestWordBank } from '../../../test/support/wordFixtures';
import { countWordsByLevel, listWeekDays, summarizeSpeaking } from './progressSummary';

test('words are counted per level and status', () => {
  const wordBank = createTestWordBank(
    [...'abcd'].map((headword) => createEntry(headword, { level: 'A1' })),
  );
  const cards = createTestCards([
    { wordId: 'a-noun', intervalDays: 21 },
    { wordId: 'b-noun', intervalDays: 3 },
  ]);
  expect(countWordsByLevel(wordBank, cards)[0]).toEqual({
    level: 'A1',
    mastered: 1,
    learning: 1,
    new: 2,
  });
});

test('the week of a Sunday starts on the Monday before it', () => {
  expect(listWeekDays(new Map(), '2027-01-10')[0].date).toBe('2027-01-04');
});

test('the speaking average weighs every attempt equally, not every day', () => {
  const countsByDate = new Map([
    ['2027-01-08', { speakingAttempts: 3, speakingScoreSum: 300 }],
    ['2027-01-09', { speakingAttempts: 1, speakingScoreSum: 20 }],
  ]);
  expect(summarizeSpeaking(countsByDate).averageScore).toBe(80);
});
