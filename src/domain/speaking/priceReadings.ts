import {
  combineReadings,
  listDecimalReadings,
  listIntegerReadings,
  spellCardinal,
  spellDigitPair,
} from './numberReadings';

interface Currency {
  singular: string;
  plural: string;
  subunits: string[];
}

interface Price {
  currency: Currency;
  integerDigits: string;
  /** Empty where the price has no decimal point. */
  fractionDigits: string;
  /** "million", "k" and so on, or empty. */
  scale: string;
}

export const CURRENCY_BY_SYMBOL: Record<string, Currency> = {
  $: { singular: 'dollar', plural: 'dollars', subunits: ['cents', 'cent'] },
  '£': { singular: 'pound', plural: 'pounds', subunits: ['pence', 'penny', 'p'] },
  '€': { singular: 'euro', plural: 'euros', subunits: ['cents', 'cent'] },
  '¥': { singular: 'yen', plural: 'yen', subunits: ['sen'] },
  '₩': { singular: 'won', plural: 'won', subunits: ['jeon'] },
  '฿': { singular: 'baht', plural: 'baht', subunits: ['satang'] },
};

const SCALE_BY_ABBREVIATION: Record<string, string> = {
  k: 'thousand',
  m: 'million',
  bn: 'billion',
};

export function listPriceReadings({
  currency,
  integerDigits,
  fractionDigits,
  scale,
}: Price): string[] {
  const isOne = integerDigits === '1' && scale === '';
  // The singular also follows other amounts, as in "a five dollar bill".
  const units = isOne ? [currency.singular] : [currency.plural, currency.singular];
  const amounts = integerDigits === '1' ? ['one', 'a'] : listIntegerReadings(integerDigits);
  const scales = [SCALE_BY_ABBREVIATION[scale] ?? scale];
  const subunitCount = Number(fractionDigits);
  if (subunitCount === 0) return combineReadings(amounts, scales, units);

  const decimalReadings = combineReadings(
    listDecimalReadings(integerDigits, fractionDigits),
    scales,
    [currency.plural],
  );
  if (scale !== '' || fractionDigits.length !== 2) return decimalReadings;

  const subunitReadings = combineReadings([spellCardinal(subunitCount)], currency.subunits);
  if (Number(integerDigits) === 0) return [...subunitReadings, ...decimalReadings];
  return [
    ...combineReadings(amounts, units, ['and', ''], subunitReadings),
    ...combineReadings(amounts, ['', ...units], [spellDigitPair(subunitCount)]),
    ...decimalReadings,
  ];
}
