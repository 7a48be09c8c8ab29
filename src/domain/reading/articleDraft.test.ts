import { measureBody, resolveTitle, truncateText } from './articleDraft';

test.each(['👨‍👩‍👧', '🇹🇭', 'e\u0301', 'ที่'])('truncation keeps the character %s whole', (character) => {
  expect(truncateText(`ab${character}cd`, 3)).toBe(`ab${character}`);
});

test('a character with a million combining marks is dropped', () => {
  expect(truncateText(`ab${'\u0301'.repeat(1_000_000)}`, 5000)).toBe('a');
});

test.each([
  ['a'.repeat(49), 1],
  ['a'.repeat(50), 0],
  ['a \n\u00A0\u200B'.repeat(40), 10],
])('body %# lacks the expected number of visible characters', (body, missingCount) => {
  expect(measureBody(body).missingCount).toBe(missingCount);
});

test('a blank title is replaced by the first sentence', () => {
  expect(resolveTitle({ title: ' ', body: 'It was\nlate. We left.' })).toBe('It was late.');
});
