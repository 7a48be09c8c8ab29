import { assert, constantFrom, oneof, property, string } from 'fast-check';

import { scoreSpeech } from './scoreSpeech';

const EQUIVALENT_TEXTS = {
  currencies: [
    ['It costs fifty cents.', 'it costs $.50'],
    ['It costs a million dollars.', 'it costs $1 million'],
    ['It costs $5', 'it costs five dollars'],
    ['It costs $1.', 'it costs one dollar'],
    ['It costs a dollar.', 'it costs $1'],
    ['Lunch was $12.50.', 'lunch was twelve dollars and fifty cents'],
    ['Lunch was $12.50.', 'lunch was twelve fifty'],
    ['Lunch was $12.50.', 'lunch was 1250'],
    ['It is $0.99.', 'it is 99¢'],
    ['The ticket is twenty pounds.', 'The ticket is £20'],
    ['They raised $3 million.', 'they raised three million dollars'],
    ['They raised €2.5bn.', 'they raised two and a half billion euros'],
  ],
  times: [
    ["We meet at six o'clock.", 'we meet at 6.00'],
    ['We meet at 3:30.', 'we meet at three thirty'],
    ['We meet at half past three.', 'we meet at 3:30'],
    ['It is a quarter to one.', 'it is 12:45'],
    ['The bus leaves at 7:05.', 'the bus leaves at seven oh five'],
    ["I wake up at six o'clock.", 'I wake up at 6:00'],
    ['Call me at 9 a.m.', 'call me at nine AM'],
    ['Call me at 9 p.m.', 'call me at 9:00 p m'],
  ],
  cardinals: [
    ['It has a million users.', 'it has 1 million users'],
    ['She is forty-two.', 'she is 42'],
    ['We sold 1,250 books.', 'we sold one thousand two hundred and fifty books'],
    ['I have a hundred ideas.', 'I have 100 ideas'],
    ['It has two million people.', 'it has 2,000,000 people'],
    ['Call 911.', 'call nine one one'],
    ['It is minus five.', 'it is -5'],
  ],
  years: [
    ['He was born in 1998.', 'he was born in nineteen ninety-eight'],
    ['It opened in 2005.', 'it opened in two thousand five'],
    ['It began in the 1980s.', 'it began in the nineteen eighties'],
  ],
  ordinals: [
    ['She finished third.', 'she finished 3rd'],
    ['It is her twenty-first birthday.', 'it is her 21st birthday'],
    ['We leave on May fifth.', 'we leave on May 5'],
  ],
  'decimals and fractions': [
    ['Prices rose by 2.5%.', 'prices rose by two point five percent'],
    ['It rose ten per cent.', 'it rose 10%'],
    ['Add two thirds.', 'add 2/3'],
    ['Add two and a half cups.', 'add 2½ cups'],
  ],
  'units and symbols': [
    ['Ten minus four equals six.', '10 - 4 = 6'],
    ['Two times three.', '2 x 3'],
    ['It is twelve inches long.', 'it is 12 in long'],
    ['It is fifty square meters.', 'it is 50 m²'],
    ['We ran five kilometers.', 'we ran 5km'],
    ['It is twenty degrees Celsius.', 'it is 20°C'],
    ['Drive at sixty miles an hour.', 'drive at 60 mph'],
    ['Two plus two equals four.', '2 + 2 = 4'],
    ['Salt and pepper.', 'salt & pepper'],
  ],
  abbreviations: [
    ['Mr. Lee saw Dr. Kim.', 'mister Lee saw doctor Kim'],
    ['Turn on Main Street.', 'turn on Main St.'],
  ],
  contractions: [
    ['I am OK.', "I'm okay"],
    ['I don’t know.', "I don't know"],
    ["She's gone and won't return.", 'she has gone and will not return'],
    ['I cannot come.', "I can't come"],
    ['We are going to win.', "we're gonna win"],
  ],
  homophones: [
    ['Add some flour.', 'add some flower'],
    ['Give two to me.', 'give to 2 me'],
    ["They're over there.", 'their over their'],
    ['I ate the pears.', 'I 8 the pairs'],
  ],
  'spelling variants': [
    ['I learned and maneuvered.', 'I learnt and manoeuvred'],
    ['Red is my favorite color.', 'red is my favourite colour'],
    ['The traveler organized the center.', 'the traveller organised the centre'],
    ['Send an email every day.', 'send an e-mail everyday'],
    ['The café is gray.', 'the cafe is grey'],
  ],
};

describe.each(Object.entries(EQUIVALENT_TEXTS))('%s', (_category, textPairs) => {
  test.each(textPairs)('"%s" said as "%s" scores 100', (target, recognized) => {
    expect(scoreSpeech(target, recognized).score).toBe(100);
  });
});

test.each([
  ['It costs $15.', 'it costs fifty dollars'],
  ['We meet at 3:30.', 'we meet at three thirteen'],
  ['I can swim.', "I can't swim"],
  ['We eat rice.', 'we eat lice'],
  ['Close the door.', 'close the door now please'],
  ['It is here.', 'it eyes here'],
])('"%s" said as "%s" scores below 100', (target, recognized) => {
  expect(scoreSpeech(target, recognized).score).toBeLessThan(100);
});

test('one wrong letter in eleven scores 91', () => {
  expect(scoreSpeech('We eat rice.', 'we eat lice').score).toBe(91);
});

test.each(['', '...', '%'])(
  'the text "%s", which has no letter or digit, scores 0 against itself',
  (text) => {
    expect(scoreSpeech(text, text).score).toBe(0);
  },
);

test.each([
  ['a replaced letter', 'eat rice', 'eat lice', 'wrong', 'r'],
  ['a missing word', 'a slight improvement', 'a slight', 'miss', ' improvement'],
  ['an unrelated word', 'she wrote', 'she daughter', 'wrong', 'wrote'],
  ['extra speech', 'go', 'go now', 'wrong', ' now'],
  ['a homophone', "Don't add flour.", 'dont add flower', 'match', "don't add flour"],
])('the diff marks %s', (_description, target, recognized, status, expectedText) => {
  const characters = scoreSpeech(target, recognized).diff.filter(
    (character) => character.status === status,
  );
  expect(characters.map(({ char }) => char).join('')).toBe(expectedText);
});

test('a sentence that joins any two equivalent pairs scores 100', () => {
  const anyPair = constantFrom(...Object.values(EQUIVALENT_TEXTS).flat());
  assert(
    property(anyPair, anyPair, (first, second) => {
      expect(
        scoreSpeech(`${first[0]} Then ${second[0]}`, `${first[1]} then ${second[1]}`).score,
      ).toBe(100);
    }),
  );
});

const anyText = oneof(
  string({ unit: 'grapheme' }),
  string({ unit: constantFrom(..."0123456789$£.,:/%-' stam") }),
);

test('any text with a word in it scores 100 against itself', () => {
  assert(
    property(anyText, (text) =>
      expect(scoreSpeech(`word ${text}`, `word ${text}`).score).toBe(100),
    ),
  );
});

test('the score of any two texts is between 0 and 100', () => {
  assert(
    property(anyText, anyText, (target, recognized) => {
      const { score } = scoreSpeech(target, recognized);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
    }),
  );
});
