import { splitSentences } from './splitSentences';

test.each([
  ['Dr. Park paid $3.50 at 9 a.m. today. She left.', 2],
  ['“Are you ready?” he asked. We were.', 2],
  ['“Are you ready?” Tom asked. We were.', 2],
  ['A Title\r\n\r\nThis line was\r\nwrapped by an email. It ends here.', 3],
  ['We left at 9 a.m. The U.S. Army stayed.', 2],
  ['J. K. Smith wrote it, e.g. Part One.', 1],
  ['It is big.[1] It is old.[2][3] Wow!😀 Many came.', 4],
  ['How sleep works\nScientists have studied it for a hundred years.', 2],
  ['See you 😀\nI am late', 2],
  ['Buy\n● milk\na) eggs', 3],
  ['She sat. Tom stood.', 2],
  ['Well... maybe. Wait… No!', 3],
  ['We visited\nLondon with Mr.\nLee.', 1],
  ['> a quoted line\n> goes on.', 1],
  ['Shopping\n• milk\n• eggs', 3],
  ['1. Mix it.\n2. Bake it.', 2],
  ['Ann: hi there\nBob: hello', 2],
  ['ok. see you at example.com soon', 2],
  ['你好。Hello.\u00A0Bye.\u200B Go.', 4],
  [' \n\u200B\n', 0],
])('%j has %i sentences', (text, expectedCount) => {
  expect(splitSentences(text)).toHaveLength(expectedCount);
});

test('a sentence’s indexes exclude the whitespace around it', () => {
  expect(splitSentences(' Hi.  Go on. ')[1]).toEqual({
    text: 'Go on.',
    startIndex: 6,
    endIndex: 12,
  });
});
