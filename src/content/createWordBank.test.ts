import { bundledContent } from '../../content/generated/bundledContent';
import { fullWordBank } from '../../test/support/fullWordBank';
import { createEntry, createTestWordBank } from '../../test/support/wordFixtures';
import { summarizeStudyQueue } from '../domain/review/studyQueue';
import { LEVELS } from '../domain/words/level';
import { isContentWord } from '../domain/words/word';
import { createWordBank } from './createWordBank';

test('every field of an entry survives the content build', () => {
  const entry = createEntry('record', {
    spokenText: 'a record',
    collocations: [
      { good: 'break a record', bad: 'crack a record' },
      { good: 'a new record', bad: null },
    ],
    lookupForms: ['records'],
    familyIds: ['record-verb'],
    synonyms: ['best'],
    common5000: true,
  });
  expect(createTestWordBank([entry]).getWord(entry.id)).toEqual({
    ...entry,
    isMainSense: true,
    isHeteronym: false,
  });
});

test('the counts of Study home need only the index', () => {
  const wordBank = createWordBank({ loadIndex: bundledContent.loadIndex });
  const overview = summarizeStudyQueue(
    { wordBank, cards: new Map(), isUnlocked: false },
    { levels: LEVELS, list: 'all' },
    new Date(0),
  );
  expect(overview.newCount).toBe(100);
});

test('search lists exact matches, then prefixes, then substrings', () => {
  const wordBank = createTestWordBank(
    ['apart', 'artist', 'art', 'dog'].map((headword, index) =>
      createEntry(headword, { frequencyRank: index + 1 }),
    ),
  );
  expect(wordBank.searchWordIds(' ART ', 'en_only')).toEqual([
    'art-noun',
    'artist-noun',
    'apart-noun',
  ]);
});

test.each(['th', 'zh', 'ja', 'ko', 'es', 'fr'])(
  'search finds a word by its %s translation',
  (language) => {
    const query = fullWordBank.getWord('window-noun').translations[language];
    expect(fullWordBank.searchWordIds(query, language)).toContain('window-noun');
  },
);

test.each(LEVELS)(
  'the first three %s sessions are mostly main senses of content words',
  (level) => {
    const words = fullWordBank
      .listWordIds({ levels: [level] })
      .slice(0, 30)
      .map(fullWordBank.getWord);
    expect(
      words.filter((word) => word.isMainSense && isContentWord(word)).length,
    ).toBeGreaterThanOrEqual(24);
  },
);
