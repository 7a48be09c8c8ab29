import { createSeededRandom } from '../../../test/fakes/seededRandom';
import { fullWordBank } from '../../../test/support/fullWordBank';
import { generateBlanks } from './generateBlanks';

const BODY =
  'It is in the big garden. She is at the quiet beach. He has an umbrella and a coat. They are on the green island. We are by the dirty window. It was for the new govern-\nment.';

const blanks = generateBlanks(BODY, fullWordBank, createSeededRandom());

test('five items come from five different sentences', () => {
  expect(new Set(blanks.map(({ sentence }) => sentence.text)).size).toBe(5);
});

test('each answer is the text in its gap', () => {
  const gapTexts = blanks.map(({ sentence: { text, gap } }) =>
    text.slice(gap.startIndex, gap.endIndex),
  );
  expect(blanks.map(({ options, answerIndex }) => options[answerIndex])).toEqual(gapTexts);
});

test('function words and names give no item', () => {
  expect(
    generateBlanks('It is for Mariko and she will be with us.', fullWordBank, createSeededRandom()),
  ).toEqual([]);
});
