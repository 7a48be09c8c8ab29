import { fullWordBank } from '../../../test/support/fullWordBank';
import { gradeResponse } from './gradeResponse';

test.each([
  ['neighbor-noun', 'neighbour', true],
  ['organize-verb', 'Organise', true],
  ['theater-noun', 'theatre', true],
  ['self-defense-noun', 'self-defence', true],
  ['toward-preposition', 'towards', true],
  ['email-noun', 'e-mail', true],
  ['aftermath-noun', 'aftermaths', false],
  ['gray-adjective', 'grey', true],
  ['traveler-noun', 'traveller', true],
  ['oclock-adverb', 'o’clock', true],
  ['garden-noun', 'ｇａｒｄｅｎ', true],
  ['neighbor-noun', 'neighbors', false],
  ['surprise-noun', 'surprize', false],
])('for %s, typing "%s" has isCorrect=%s', (wordId, text, isCorrect) => {
  expect(
    gradeResponse({ kind: 'typed', word: fullWordBank.getWord(wordId) }, { kind: 'typed', text }),
  ).toBe(isCorrect);
});

test.each([
  [['the', 'cat', 'saw', 'the', 'dog'], true],
  [['the', 'dog', 'saw', 'the', 'cat'], false],
])('the tile order %j has isCorrect=%s', (tiles, isCorrect) => {
  expect(
    gradeResponse(
      { kind: 'arrange', answerTiles: ['the', 'cat', 'saw', 'the', 'dog'] },
      { kind: 'arrange', tiles },
    ),
  ).toBe(isCorrect);
});

test.each([
  [69, false],
  [70, true],
])('a speaking score of %i has isCorrect=%s', (bestScore, isCorrect) => {
  expect(gradeResponse({ kind: 'speaking' }, { kind: 'speaking', bestScore })).toBe(isCorrect);
});
