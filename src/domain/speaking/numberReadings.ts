import { getItemAt, removeDuplicates } from '../common/arrays';

const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  { size: 1e12, name: 'trillion' },
  { size: 1e9, name: 'billion' },
  { size: 1e6, name: 'million' },
  { size: 1e3, name: 'thousand' },
  { size: 1e2, name: 'hundred' },
];
const MAXIMUM_CARDINAL_DIGIT_COUNT = 15;
const IRREGULAR_ORDINALS = new Map(
  Object.entries({
    one: 'first',
    two: 'second',
    three: 'third',
    five: 'fifth',
    eight: 'eighth',
    nine: 'ninth',
    twelve: 'twelfth',
  }),
);

/** Joins one reading of each part, in every combination. An empty reading omits its part. */
export function combineReadings(...parts: readonly (readonly string[])[]): string[] {
  return parts.reduce<string[]>(
    (prefixes, part) =>
      prefixes.flatMap((prefix) => part.map((reading) => `${prefix} ${reading}`.trim())),
    [''],
  );
}

export function spellCardinal(value: number, usesAnd = false): string {
  if (value < SMALL_NUMBERS.length) return getItemAt(SMALL_NUMBERS, value);
  const scale = SCALES.find(({ size }) => value >= size);
  const head = scale
    ? `${spellCardinal(Math.floor(value / scale.size), usesAnd)} ${scale.name}`
    : getItemAt(TENS, Math.floor(value / 10) - 2);
  const remainder = value % (scale?.size ?? 10);
  if (remainder === 0) return head;
  const separator = usesAnd && scale && remainder < 100 ? ' and ' : ' ';
  return head + separator + spellCardinal(remainder, usesAnd);
}

function listDigitReadings(digits: string): string[] {
  const reading = Array.from(digits, (digit) => spellCardinal(Number(digit))).join(' ');
  return removeDuplicates([reading, reading.replaceAll('zero', 'oh')]);
}

/** Reads 1 to 99 as the second half of a year, time or price: "oh five", "thirty". */
export function spellDigitPair(value: number): string {
  return value < 10 ? `oh ${spellCardinal(value)}` : spellCardinal(value);
}

export function listCardinalReadings(digits: string): string[] {
  if (digits.length > MAXIMUM_CARDINAL_DIGIT_COUNT) return listDigitReadings(digits);
  const readings = [spellCardinal(Number(digits)), spellCardinal(Number(digits), true)];
  return removeDuplicates([
    ...readings,
    ...readings.map((reading) => reading.replace(/^one /, 'a ')),
  ]);
}

/** Reads three or four digits in two groups: "nineteen ninety eight", "twelve hundred". */
function listPairedReadings(value: number): string[] {
  const head = spellCardinal(Math.floor(value / 100));
  const remainder = value % 100;
  if (remainder === 0) return [`${head} hundred`];
  return [
    `${head} ${spellDigitPair(remainder)}`,
    ...combineReadings([`${head} hundred`], ['', 'and'], [spellCardinal(remainder)]),
  ];
}

export function listIntegerReadings(digits: string): string[] {
  const isPaired = /^[1-9]\d{2,3}$/.test(digits);
  const isDigitSequence = digits.length > 2 || digits.startsWith('0');
  return removeDuplicates([
    ...listCardinalReadings(digits),
    ...(isPaired ? listPairedReadings(Number(digits)) : []),
    ...(isDigitSequence ? listDigitReadings(digits) : []),
  ]);
}

export function listOrdinalReadings(digits: string): string[] {
  const convertToOrdinal = (word: string): string =>
    IRREGULAR_ORDINALS.get(word) ?? `${word.replace(/y$/, 'ie')}th`;
  return listCardinalReadings(digits).map((reading) =>
    reading.replace(/^a /, '').replace(/\w+$/, convertToOrdinal),
  );
}

export function listDecadeReadings(digits: string): string[] {
  return listIntegerReadings(digits).map((reading) => `${reading.replace(/y$/, 'ie')}s`);
}

export function listDecimalReadings(integerDigits: string, fractionDigits: string): string[] {
  const integerReadings =
    Number(integerDigits) === 0 ? ['zero', 'oh', ''] : listCardinalReadings(integerDigits);
  const pairReadings = fractionDigits.length === 2 ? [spellDigitPair(Number(fractionDigits))] : [];
  return [
    ...combineReadings(
      integerReadings,
      ['point'],
      [...listDigitReadings(fractionDigits), ...pairReadings],
    ),
    ...combineReadings(
      integerReadings.filter(Boolean),
      { '5': ['and a half'], '00': ["o'clock", ''] }[fractionDigits] ?? pairReadings,
    ),
  ];
}

export function listFractionReadings(numeratorDigits: string, denominatorDigits: string): string[] {
  const numerators = listCardinalReadings(numeratorDigits);
  const ordinals = listOrdinalReadings(denominatorDigits);
  const names = { '2': ['half'], '4': ['quarter', ...ordinals] }[denominatorDigits] ?? ordinals;
  const fractions =
    numeratorDigits === '1'
      ? combineReadings(['one', 'a', ''], names)
      : combineReadings(
          numerators,
          names.map((name) => (name === 'half' ? 'halves' : `${name}s`)),
        );
  return [
    ...combineReadings(['', 'and'], fractions),
    ...combineReadings(numerators, ['', 'over', 'out of'], listCardinalReadings(denominatorDigits)),
  ];
}
