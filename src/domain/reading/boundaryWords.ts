function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Abbreviations that always continue their sentence. */
const PREFIX_ABBREVIATIONS = createWordSet('mr mrs ms dr prof rev capt sgt lt mt vs cf e.g i.e');

/** Abbreviations that can also end a sentence. Case matters: "Sat." is one, and "sat." is not. */
const OTHER_ABBREVIATIONS = createWordSet(`
  etc approx dept Dept Inc Ltd Co Corp Jr Sr St Ave Rd Blvd Gen Gov Sen Fig Vol vol pp al min hr
  ft oz lb lbs Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec Mon Tue Wed Thu Fri Sat Ph.D
`);

/** Words that are capitalized only at the start of a sentence. */
const SENTENCE_OPENERS = createWordSet(`
  The A An This That These Those There Here It He She We They You My Our Your His Her Their Its
  In On At For From With By To As If But And So Yet Then Now When While After Before Because
  Although However What Why How Who Where Which Some Many Most All Each Every No Not Do Does Did
  Is Are Was Were Can Could Would Please Thanks Thank Let Today Yesterday Everyone Nobody
`);

type AbbreviationKind = 'prefix' | 'ambiguous' | 'none';

/** Classifies the last word of `textBeforePeriod`. */
export function classifyAbbreviation(textBeforePeriod: string): AbbreviationKind {
  const word = /[\w.'’]*$/.exec(textBeforePeriod)?.[0] ?? '';
  if (PREFIX_ABBREVIATIONS.has(word.toLowerCase())) return 'prefix';
  const isInitialism = /^(?:[A-HJ-Z]|\d*(?:[A-Za-z]\.)+[A-Za-z])$/.test(word);
  return isInitialism || OTHER_ABBREVIATIONS.has(word) ? 'ambiguous' : 'none';
}

export function startsWithSentenceOpener(text: string): boolean {
  return SENTENCE_OPENERS.has(/^["'“‘(]*([A-Za-z]+)/.exec(text)?.[1] ?? '');
}

export function startsWithLowercase(text: string): boolean {
  return /^[a-zß-ÿ\uFB00-\uFB06]/.test(text);
}
