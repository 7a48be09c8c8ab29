import { createEntry, createTestWordBank } from '../../../test/support/wordFixtures';
import { checkArticle } from './checkArticle';

const wordBank = createTestWordBank([
  createEntry('easy', { level: 'A1' }),
  createEntry('hard', { level: 'B2' }),
]);
const BODY = 'easy '.repeat(100);

function listMessages(overrides) {
  return [
    ...checkArticle(
      { title: 'Easy', level: 'A1', body: BODY, questions: [], ...overrides },
      wordBank,
    ),
  ].map(({ message }) => message);
}

test('a name outside the bank is allowed', () => {
  expect(listMessages({ body: `${BODY} Mariko` })).toEqual([]);
});

test.each([
  [/"unknown" is not in the word bank/, { body: `${BODY} unknown` }],
  [/above A1/, { body: BODY + 'hard '.repeat(6) }],
  [/has 1 words/, { body: 'easy' }],
  [
    /2 is the answer of over 2/,
    { questions: Array(3).fill({ options: [...'abcd'], answerIndex: 2 }) },
  ],
  [
    /longest option/,
    {
      questions: [0, 1, 2].map((answerIndex) => ({
        options: [...'abcd'].with(answerIndex, 'long'),
        answerIndex,
      })),
    },
  ],
])('a faulty article is reported with %s', (expectedMessage, overrides) => {
  expect(listMessages(overrides)).toEqual([expect.stringMatching(expectedMessage)]);
});
