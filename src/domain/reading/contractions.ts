const IRREGULAR_EXPANSIONS = new Map([
  ["won't", ['will not']],
  ["can't", ['can not']],
  ['cannot', ['can not']],
  ["shan't", ['shall not']],
  ["ain't", ['is not', 'am not', 'are not']],
  ["let's", ['let us']],
  ["y'all", ['you all']],
  ['gonna', ['going to']],
  ['wanna', ['want to']],
  ['gotta', ['got to']],
  ['kinda', ['kind of']],
  ['lemme', ['let me']],
  ['gimme', ['give me']],
]);

const SUFFIX_EXPANSIONS = new Map([
  ["n't", ['not']],
  ["'m", ['am']],
  ["'re", ['are']],
  ["'ve", ['have']],
  ["'ll", ['will']],
  ["'d", ['would', 'had']],
  ["'s", ['is', 'has']],
]);

/** A stem with one or two suffixes, as in "shouldn't've". */
const CONTRACTION = /^([^']+?(?:n't|'d|'ll)?)(n't|'(?:m|re|ve|ll|d|s))$/;

/** Lists the full forms of a lowercase contraction ("he's": "he is", "he has"), or nothing. */
export function expandContraction(word: string): string[] {
  const irregularExpansions = IRREGULAR_EXPANSIONS.get(word);
  if (irregularExpansions) return irregularExpansions;

  const [, stem, suffix] = CONTRACTION.exec(word) ?? [];
  if (stem === undefined || suffix === undefined) return [];
  const [fullStem = stem] = expandContraction(stem);
  return (SUFFIX_EXPANSIONS.get(suffix) ?? []).map((fullSuffix) => `${fullStem} ${fullSuffix}`);
}
