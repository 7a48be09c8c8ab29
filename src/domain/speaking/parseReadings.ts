import { expandContraction } from '../reading/contractions';
import { foldText } from '../reading/lookupKey';
import { READINGS_BY_ABBREVIATION } from './abbreviations';
import {
  combineReadings,
  listCardinalReadings,
  listDecadeReadings,
  listDecimalReadings,
  listFractionReadings,
  listIntegerReadings,
  listOrdinalReadings,
} from './numberReadings';
import { CURRENCY_BY_SYMBOL, listPriceReadings } from './priceReadings';
import { listTimeReadings } from './timeReadings';

/** The ways to say one word, number or symbol, the most usual first. */
export type Readings = readonly string[];

interface ReadingRule {
  /** A sticky pattern. */
  pattern: RegExp;
  /** Receives the capture groups of `pattern`; an unmatched group is undefined. */
  listReadings(...groups: string[]): Readings;
}

const MONTHS =
  'january|february|march|april|may|june|july|august|september|october|november|december';
const PRICE_AMOUNT = ' ?(\\d+)(?:\\.(\\d+))?(?: ?(thousand|million|billion|trillion|k|m|bn)\\b)?';

function listWordReadings(word: string): Readings {
  return [word, ...expandContraction(word), ...(READINGS_BY_ABBREVIATION.get(word) ?? [])];
}

/** The first rule that matches at an index applies. */
const READING_RULES: readonly ReadingRule[] = [
  ...Object.entries(CURRENCY_BY_SYMBOL).map(([symbol, currency]): ReadingRule => ({
    pattern: new RegExp(`[${symbol}]${PRICE_AMOUNT}`, 'y'),
    listReadings: (integerDigits, fractionDigits = '', scale = '') =>
      listPriceReadings({ currency, integerDigits, fractionDigits, scale }),
  })),
  {
    pattern: /([01]?\d|2[0-4]):([0-5]\d)(?!\d)/y,
    listReadings: (hour, minute) => listTimeReadings(Number(hour), Number(minute)),
  },
  {
    pattern: new RegExp(`(${MONTHS}) (\\d{1,2})(?:st|nd|rd|th)?\\b(?![.:]\\d)`, 'y'),
    listReadings: (month, day) =>
      combineReadings(
        [month],
        ['', 'the'],
        [...listOrdinalReadings(day), ...listCardinalReadings(day)],
      ),
  },
  { pattern: /(\d+)[/⁄](\d+)/y, listReadings: listFractionReadings },
  { pattern: /(\d+)(?:st|nd|rd|th)\b/y, listReadings: listOrdinalReadings },
  { pattern: /(\d+0)'?s\b/y, listReadings: listDecadeReadings },
  { pattern: /(\d+)\.(\d+)/y, listReadings: listDecimalReadings },
  { pattern: /1(?= (?:hundred|thousand|[mb]illion|trillion))/y, listReadings: () => ['one', 'a'] },
  { pattern: /(\d+)/y, listReadings: listIntegerReadings },
  { pattern: /(?:^|\s)[-−](?=\d)/y, listReadings: () => ['minus', 'negative'] },
  { pattern: /\b ?[-–−] ?(?=\d)/y, listReadings: () => ['', 'to', 'minus'] },
  { pattern: /no\.(?= ?\d)/y, listReadings: () => ['number', 'no'] },
  { pattern: /(?<=\d ?)in\b/y, listReadings: () => ['in', 'inches', 'inch'] },
  { pattern: /km\/h\b/y, listReadings: () => listWordReadings('kph') },
  {
    pattern: /((?:[a-z]\.)+[a-z])\b/y,
    listReadings: (initialism) => listWordReadings(initialism.replaceAll('.', '')),
  },
  { pattern: /(\p{L}[\p{L}\p{M}]*(?:'\p{L}+)*|\p{N})/uy, listReadings: listWordReadings },
  { pattern: /([^])/y, listReadings: (symbol) => READINGS_BY_ABBREVIATION.get(symbol) ?? [] },
];

function matchRule(text: string, startIndex: number): { readings: Readings; endIndex: number } {
  for (const rule of READING_RULES) {
    rule.pattern.lastIndex = startIndex;
    const match = rule.pattern.exec(text);
    if (match)
      return { readings: rule.listReadings(...match.slice(1)), endIndex: rule.pattern.lastIndex };
  }
  throw new Error(`no reading rule matches text at startIndex ${startIndex}`);
}

/** Lowercases `text`, drops its punctuation, and lists the readings of each remaining part. */
export function parseReadings(text: string): Readings[] {
  const foldedText = foldText(text.replace(/[¼-¾⅐-⅞]/g, ' $&').replace(/([a-z]+)²/g, 'square $1'))
    .replace(/(\d),(?=\d{3}(?!\d))/g, '$1')
    .replace(/(^|[\s$£€])\.(?=\d)/g, '$1 0.');
  const parts: Readings[] = [];
  let startIndex = 0;
  while (startIndex < foldedText.length) {
    const { readings, endIndex } = matchRule(foldedText, startIndex);
    if (readings.length > 0) parts.push(readings);
    startIndex = endIndex;
  }
  return parts;
}
