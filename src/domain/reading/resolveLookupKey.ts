import { removeDuplicates } from '../common/arrays';
import { convertToAmericanSpelling } from '../words/spellingVariants';
import { expandContraction } from './contractions';

/** Contractions as people type them in chats: "dont", "im", "thats". */
const MISSING_APOSTROPHE =
  /^((?:do|does|did|is|are|was|were|has|have|had|ca|wo|could|would|should)n(?=t)|(?:i|you|we|they)(?=m$|ve|re)|(?:that|what|there|he|she)(?=s))(t|m|ve|re|s)$/;

/**
 * Resolves `lookupKey` through `findExact`, which reads the lookup index. A key that is not in the
 * index is tried as a split word or compound, a contraction or possessive, and a British spelling.
 */
export function resolveLookupKey(
  lookupKey: string,
  findExact: (indexKey: string) => string[],
): string[] {
  const resolveParts = (parts: readonly string[]): string[] =>
    removeDuplicates(parts.flatMap((part) => resolveLookupKey(part, findExact)));

  if (lookupKey.includes('-')) {
    const parts = lookupKey.split('-');
    const wholeWordIds = resolveParts([parts.join(''), parts.join(' ')]);
    return wholeWordIds.length > 0 ? wholeWordIds : resolveParts(parts);
  }

  const exactWordIds = findExact(lookupKey);
  if (exactWordIds.length > 0 && !lookupKey.endsWith("n't")) return exactWordIds;
  if (lookupKey.endsWith("'s")) return resolveParts([lookupKey.replaceAll(/'s\b/g, '')]);

  const isPhrase = lookupKey.includes(' ');
  const [expansion] = isPhrase
    ? []
    : expandContraction(lookupKey.replace(MISSING_APOSTROPHE, "$1'$2"));
  if (expansion === undefined) return findExact(convertToAmericanSpelling(lookupKey));
  return removeDuplicates([...exactWordIds, ...expansion.split(' ').flatMap(findExact)]);
}
