import { createMemoryKeyValueStore } from '../../test/fakes/memoryKeyValueStore';
import { createTestCard } from '../../test/support/cardFixtures';
import {
  flushWrites,
  getRecords,
  openTestStores,
  restartStores,
} from '../../test/support/openTestStores';
import { sumNumbers } from '../domain/common/arrays';
import { getCardShard } from '../domain/records/cardShard';

const WORD_ID = 'garden-noun';
const SHARD_KEY = `cards/${getCardShard(WORD_ID)}/000`;
const JOURNAL_KEY = 'journal/pending/000';

async function countAnswerRecords(stores) {
  const { cards, dailyStats } = getRecords(stores);
  return [
    cards.size,
    dailyStats.size,
    (await stores.records.storageReader.readTable('answers')).size,
  ];
}

async function answerAndRestart(initialValues) {
  const stores = await openTestStores({ keyValueStore: createMemoryKeyValueStore(initialValues) });
  stores.actions.recordAnswer(WORD_ID, 'wt', true);
  return restartStores(stores);
}

// An answer has five writes: the journal, the card, the stat, the answer, and the journal's removal.
test.each([
  [0, [0, 0, 0]],
  [1, [1, 1, 1]],
  [2, [1, 1, 1]],
  [3, [1, 1, 1]],
  [4, [1, 1, 1]],
])('a crash after %i writes leaves the record counts %j', async (writeCount, expectedCounts) => {
  const stores = await openTestStores();
  stores.services.keyValueStore.remainingWriteCount = writeCount;
  stores.actions.recordAnswer(WORD_ID, 'wt', true);
  expect(await countAnswerRecords(await restartStores(stores))).toEqual(expectedCounts);
});

test('a reset that a crash interrupts is completed at the next launch', async () => {
  const stores = await answerAndRestart();
  stores.services.keyValueStore.remainingWriteCount = 2;
  stores.actions.resetProgress();
  await flushWrites(stores);
  stores.services.keyValueStore.remainingWriteCount = Infinity;
  await flushWrites(await openTestStores(stores.services));
  expect([...stores.services.keyValueStore.values.keys()]).toEqual(['resets/all/000']);
});

test('an answer that failed on a full disk is saved with the next one', async () => {
  const stores = await openTestStores();
  stores.services.keyValueStore.capacity = 0;
  stores.actions.recordAnswer(WORD_ID, 'wt', true);
  await flushWrites(stores);
  stores.services.keyValueStore.capacity = Infinity;
  stores.actions.recordAnswer('beach-noun', 'wt', true);
  expect(await countAnswerRecords(await restartStores(stores))).toEqual([2, 1, 2]);
});

describe.each([
  ['a truncated shard', SHARD_KEY, '{"version":1,"rows":[["a', 'unreadable'],
  ['a shard of another shape', SHARD_KEY, '{"version":1,"rows":7}', 'unreadable'],
  ['a shard too large to read', SHARD_KEY, ' '.repeat(2_100_000), 'unreadable'],
  ['a shard of a newer version', SHARD_KEY, '{"version":2,"rows":[]}', 'newerVersion'],
  ['a corrupt journal', JOURNAL_KEY, '{"version":1,"rows":[["move"]]}', 'unreadable'],
])('with %s', (_description, key, value, expectedProblem) => {
  let stores;

  beforeEach(async () => {
    stores = await answerAndRestart([[key, value]]);
  });

  test('the value is kept', () => {
    expect(stores.services.keyValueStore.values.get(key)).toBe(value);
  });

  test('the problem is reported at launch', async () => {
    const { records } = await openTestStores({
      keyValueStore: createMemoryKeyValueStore([[key, value]]),
    });
    expect(records.status.getState().formatProblem).toBe(expectedProblem);
  });

  test('a new answer is saved', () => {
    expect(getRecords(stores).cards.has(WORD_ID)).toBe(true);
  });
});

test('an invalid row is kept beside the valid ones', async () => {
  const stores = await answerAndRestart([
    [SHARD_KEY, '{"version":1,"rows":[["bad-noun","yesterday"]]}'],
  ]);
  expect(
    JSON.parse(stores.services.keyValueStore.values.get(SHARD_KEY)).rows.map(([id]) => id),
  ).toEqual(['bad-noun', WORD_ID]);
});

test('launch reads no answer history', async () => {
  const { services } = await answerAndRestart();
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  await openTestStores(services);
  expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/^answers/));
});

test('a day with more answers than fit one value keeps them all', async () => {
  const stores = await answerAndRestart();
  const [answer] = (await stores.records.storageReader.readTable('answers')).values();
  await stores.records.commitChanges({
    answers: Array.from({ length: 3000 }, (_, index) => ({ ...answer, id: `extra-${index}` })),
  });
  expect((await stores.records.storageReader.readTable('answers')).size).toBe(3001);
});

test('progress saved with a clock behind the last reset is not older than that reset', async () => {
  const stores = await openTestStores();
  const resetAt = '2030-01-01T00:00:00.000Z';
  await stores.records.commitChanges({ resets: [{ id: 'resetAt', updatedAt: resetAt }] });
  await stores.records.commitChanges({ cards: [createTestCard()] });
  expect(getRecords(stores).cards.get(WORD_ID).updatedAt).toBe(resetAt);
});

/** Opens the stores while every read of a key that starts with `keyPrefix` fails. */
async function openWithFailingReads(services, keyPrefix) {
  const { getItem } = services.keyValueStore;
  services.keyValueStore.getItem = (key) =>
    key.startsWith(keyPrefix) ? Promise.reject(new Error('I/O error')) : getItem(key);
  const stores = await openTestStores(services);
  services.keyValueStore.getItem = getItem;
  return stores;
}

function getAnswerCount(stores) {
  return sumNumbers([...getRecords(stores).dailyStats.values()].map((stat) => stat.answers));
}

test('counts that were unreadable for one launch are not overwritten', async () => {
  const stores = await answerAndRestart();
  stores.actions.countUnscheduledAnswer();
  await flushWrites(stores);
  const degradedStores = await openWithFailingReads(stores.services, 'dailyStats/');
  degradedStores.actions.countUnscheduledAnswer();
  expect(getAnswerCount(await restartStores(degradedStores))).toBe(3);
});

test('a journal that was unreadable for one launch is not replayed over later answers', async () => {
  const stores = await openTestStores();
  stores.services.keyValueStore.remainingWriteCount = 1;
  stores.actions.countUnscheduledAnswer();
  await flushWrites(stores);
  stores.services.keyValueStore.remainingWriteCount = Infinity;
  const degradedStores = await openWithFailingReads(stores.services, JOURNAL_KEY);
  degradedStores.actions.countUnscheduledAnswer();
  degradedStores.actions.countUnscheduledAnswer();
  expect(getAnswerCount(await restartStores(degradedStores))).toBe(2);
});

test('a reset works on a disk with no room for its journal', async () => {
  const stores = await answerAndRestart();
  stores.services.keyValueStore.capacity = 600;
  stores.actions.resetProgress();
  expect(await countAnswerRecords(await restartStores(stores))).toEqual([0, 0, 0]);
});

test('a shard that was unreadable during a reset does not bring its cards back', async () => {
  const stores = await openWithFailingReads((await answerAndRestart()).services, 'cards/');
  stores.actions.resetProgress();
  expect(getRecords(await restartStores(stores)).cards.size).toBe(0);
});
