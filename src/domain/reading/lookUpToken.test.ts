import { fullWordBank } from '../../../test/support/fullWordBank';
import { lookUpToken } from './lookUpToken';
import { tokenizeText } from './tokenizeText';

function lookUpHeadwords(text, tappedText) {
  const tokens = tokenizeText(text);
  const tokenIndex = tokens.findIndex((token) => token.endIndex > text.indexOf(tappedText));
  return lookUpToken(tokens, tokenIndex, fullWordBank).words.map((word) => word.headword);
}

test.each([
  ['She went home.', 'went', 'go'],
  ['The children laughed.', 'children', 'child'],
  ['He left early.', 'left', 'leave'],
  ['BEST PRICES HERE', 'PRICES', 'price'],
  ['My teacher’s desk', 'teacher', 'teacher'],
  ["the students' books", 'students', 'student'],
  ['‘We won’t sing’', 'won', 'will'],
  ['‘We won’t sing’', 'sing', 'sing'],
  ["you shouldn't've", 'should', 'should'],
  ["I don't care", 'don', 'not'],
  ["I can't go", 'can', 'can'],
  ['thats it', 'thats', 'that'],
  ['I learnt it', 'learnt', 'learn'],
  ['i dont care', 'dont', 'do'],
  ['Protect the en\u00ADviron\u00ADment.', 'viron', 'environment'],
  ['a new govern-\nment plan', 'govern', 'government'],
  ['a well-\nknown actor', 'known', 'well-known'],
  ['a lemon-\r\ncolored hat', 'lemon', 'lemon'],
  ['“Rain—heavy rain…”', 'heavy', 'heavy'],
  ['a lemon-colored hat', 'lemon', 'lemon'],
  ['an e\uFB03cient \uFB02ight', 'cient', 'efficient'],
  ['our neighbours', 'neighbours', 'neighbor'],
  ['they analysed it', 'analysed', 'analyze'],
  ['cold\u00A0water', 'water', 'water'],
  ['a small cafe\u0301', 'cafe', 'cafe'],
])('in %j, tapping "%s" finds "%s"', (text, tappedText, expectedHeadword) => {
  expect(lookUpHeadwords(text, tappedText)).toContain(expectedHeadword);
});

test.each([
  ['She gave up.', 'gave', 'give up'],
  ['She gave\nup.', 'up', 'give up'],
  ['She gave it up.', 'gave', 'give up'],
  ['in spite of it', 'spite', 'in spite of'],
  ['She gave. Up we go.', 'gave', 'give'],
  ['I saw it.', 'saw', 'see'],
])('in %j, tapping "%s" offers "%s" first', (text, tappedText, expectedHeadword) => {
  expect(lookUpHeadwords(text, tappedText)[0]).toBe(expectedHeadword);
});

test.each(['Mariko', 'toString', 'zzz’s'])('"%s" is not in the bank', (text) => {
  expect(lookUpHeadwords(text, text)).toEqual([]);
});
