import { assert, property, string } from 'fast-check';

import { alignSequences, calculateEditDistance } from './alignSequences';

test.each([
  ['kitten', 'sitting', 3],
  ['', 'abc', 3],
  ['same', 'same', 0],
])('the distance from "%s" to "%s" is %i', (expected, actual, distance) => {
  expect(calculateEditDistance(expected, actual)).toBe(distance);
});

test('an alignment has as many edits as the distance', () => {
  assert(
    property(string(), string(), (expected, actual) => {
      const edits = alignSequences([...expected], [...actual]).filter(
        (step) => step.operation !== 'match',
      );
      expect(edits).toHaveLength(calculateEditDistance(expected, actual));
    }),
  );
});
