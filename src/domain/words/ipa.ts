export const IPA_VOWELS = 'aeiouæɑɔəɛɜɪʊʌ';

export function startsWithVowelSound(ipa: string): boolean {
  return IPA_VOWELS.includes(ipa.replace(/^[ˈˌ]/, '').charAt(0));
}
