import {
  flushWrites,
  getRecords,
  openTestStores,
  restartStores,
} from '../../test/support/openTestStores';
import { MS_PER_DAY } from '../domain/common/dates';

test.each([0, 1])(
  'after %i earlier answers, Undo restores the stored values exactly',
  async (earlierCount) => {
    const stores = await openTestStores();
    const { values } = stores.services.keyValueStore;
    if (earlierCount > 0) stores.actions.recordAnswer('garden-noun', 'wt', true);
    await flushWrites(stores);
    const expectedValues = new Map(values);

    stores.services.clock.advanceBy(1000);
    const undo = stores.actions.recordAnswer('garden-noun', 'wt', false);
    undo();
    await flushWrites(stores);
    expect(values).toEqual(expectedValues);
  },
);

test('a word counts as new on its first day and as a review afterwards', async () => {
  const stores = await openTestStores();
  stores.actions.recordAnswer('garden-noun', 'wt', true);
  stores.services.clock.advanceBy(MS_PER_DAY);
  stores.actions.recordAnswer('garden-noun', 'wt', true);
  expect([...getRecords(stores).dailyStats.values()]).toMatchObject([
    { date: '2027-01-09', newWords: 1, reviews: 0 },
    { date: '2027-01-10', newWords: 0, reviews: 1 },
  ]);
});

test('a reset keeps only articles, settings and the entitlement', async () => {
  const stores = await openTestStores();
  const { actions } = stores;
  await actions.buyUnlock();
  actions.updateSetting('lang', 'th');
  actions.saveQuizResult({
    articleId: actions.saveArticle({ title: 'Title', body: 'Body' }),
    correct: 1,
    total: 5,
  });
  actions.recordAnswer('garden-noun', 'wt', true);
  actions.recordSpeakingAttempt({ target: 'Hi', recognized: 'hi', score: 100 });
  actions.saveTestResult({
    kind: 'placement',
    level: 'B1',
    questions: 25,
    durationSec: 90,
    levelScores: [],
  });
  actions.resetProgress();
  await restartStores(stores);
  const tableNames = [...stores.services.keyValueStore.values.keys()].map(
    (key) => key.split('/')[0],
  );
  expect(tableNames.sort()).toEqual(['articles', 'entitlements', 'resets', 'settings']);
});
