import { compileContent } from '../../scripts/content/compileContent';
import { createWordBank } from '../../src/content/createWordBank';

export function createEntry(headword, overrides = {}) {
  const pos = overrides.pos ?? 'noun';
  return {
    id: `${headword}-${pos}`,
    headword,
    pos,
    level: 'B1',
    frequencyRank: 100,
    ipa: headword,
    definition: `definition of ${headword}`,
    translations: { es: `es:${headword}` },
    examples: [`I saw the ${headword} in the park.`, `The ${headword} is here.`],
    blankDistractors: ['first', 'second', 'third'],
    collocations: [],
    lookupForms: [],
    familyIds: [],
    synonyms: [],
    core3000: false,
    common5000: false,
    freeTier: false,
    ...overrides,
  };
}

export function createTestWordBank(entries) {
  return createWordBank(compileContent(entries, []));
}
