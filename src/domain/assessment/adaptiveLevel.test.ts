import { determineFinalLevel, getNextLevel } from './adaptiveLevel';

test.each([
  ['', 'B1'],
  ['+', 'B1'],
  ['++', 'B2'],
  ['+++', 'B2'],
  ['+-+', 'A2'],
  ['----', 'A1'],
  ['++++++++++', 'C2'],
])('the answers "%s" lead to %s', (pattern, expectedLevel) => {
  expect(getNextLevel([...pattern].map((sign) => ({ isCorrect: sign === '+' })))).toBe(
    expectedLevel,
  );
});

test('the result is the highest level with at least 60% correct', () => {
  const scores = [
    { level: 'B1', correct: 1, total: 4 },
    { level: 'B2', correct: 3, total: 5 },
    { level: 'C1', correct: 4, total: 7 },
  ];
  expect(determineFinalLevel(scores)).toBe('B2');
});

test('the result is A1 if no level reaches 60%', () => {
  expect(determineFinalLevel([{ level: 'A2', correct: 1, total: 2 }])).toBe('A1');
});
