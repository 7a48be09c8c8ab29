import { assert, constantFrom, oneof, property, string } from 'fast-check';

import { listWordTokens, tokenizeText } from './tokenizeText';

const anyText = oneof(
  string({ unit: 'binary' }),
  string({ size: 'medium', unit: constantFrom(..."ab.-'’@1$ \r\n\u00AD\u200B\uFB01😀ก") }),
);

test('the tokens of any text join back to it', () => {
  assert(
    property(anyText, (text) =>
      expect(
        tokenizeText(text)
          .map((token) => token.text)
          .join(''),
      ).toBe(text),
    ),
  );
});

test('the indexes of every token select its text', () => {
  assert(
    property(anyText, (text) => {
      for (const token of tokenizeText(text))
        expect(text.slice(token.startIndex, token.endIndex)).toBe(token.text);
    }),
  );
});

test.each([
  ['curly quotes', '‘Don’t,’ said “Sam”.', ["don't", 'said', 'sam']],
  ['invisible characters', '\uFEFFwa\u200Bter\u200E', ['water']],
  ['a soft hyphen at a line end', 'gar\u00AD\r\nden', ['garden']],
  ['emoji', 'good👍🏽job', ['good', 'job']],
  ['mixed scripts', '我喜欢apple和ฉันlike', ['apple', 'like']],
  ['full-width and styled letters', 'Ｈｅｌｌｏ 𝐛𝐨𝐥𝐝', ['hello', 'bold']],
  ['numbers', '$3.50 on the 3rd at 9 a.m.', ['on', 'the', 'at', 'a.m']],
  ['addresses', 'see https://example.com/a-b or me@example.com', ['see', 'or']],
])('text with %s gives clean lookup keys', (_description, text, expectedKeys) => {
  expect(listWordTokens(text).map((token) => token.lookupKey)).toEqual(expectedKeys);
});
