import { splitUtterances } from './splitUtterances';

test('5,000 characters without punctuation become five utterances', () => {
  expect(splitUtterances('word '.repeat(1000)).map(({ startIndex }) => startIndex)).toEqual([
    0, 1000, 2000, 3000, 4000,
  ]);
});
