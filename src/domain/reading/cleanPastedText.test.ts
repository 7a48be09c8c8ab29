import { fullWordBank } from '../../../test/support/fullWordBank';
import { cleanPastedText } from './cleanPastedText';

test.each([
  ['The govern-\nment is\r\ne\uFB03cient.', 'The government is efficient.'],
  ['>In Pennsyl-\n>vania', 'In Pennsylvania'],
  ['a well-\nknown song', 'a well-known song'],
  ['> We will\n> come.\n>\n> Thanks', 'We will come.\n\nThanks'],
  ['\uFEFFOne.\nTwo\u00A0 \tmore.', 'One.\n\nTwo more.'],
  ['<b>5 > 3</b> &amp; 👨‍👩‍👧', '<b>5 > 3</b> &amp; 👨‍👩‍👧'],
])('%j is shown as %j', (body, expectedText) => {
  expect(cleanPastedText(body, fullWordBank)).toBe(expectedText);
});
