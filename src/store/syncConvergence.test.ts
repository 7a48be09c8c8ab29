import { array, assert, asyncProperty, boolean, constantFrom, nat, record } from 'fast-check';

import { getRecords } from '../../test/support/openTestStores';
import { openSyncedDevices, syncSequentially } from '../../test/support/syncedDevices';
import { sumNumbers } from '../domain/common/arrays';
import { listUserArticles } from '../domain/reading/article';

async function syncWithFault(device, fault) {
  const { syncStore } = device.services;
  Object.assign(syncStore, fault);
  await device.sync.requestSync();
  Object.assign(syncStore, { pullFailure: null, pushKeyLimit: Infinity });
}

/** Each operation acts on one device, and notes in `expected` what every device must end with. */
const OPERATIONS = {
  answer({ device, wordId, isCorrect, expected }) {
    device.actions.recordAnswer(wordId, 'wt', isCorrect);
    expected.cards.set(wordId, getRecords(device).cards.get(wordId));
    expected.answerCount += 1;
  },
  saveArticle({ device, expected }) {
    expected.articleIds.add(device.actions.saveArticle({ title: 'Title', body: 'Body' }));
  },
  deleteArticle({ device, expected }) {
    const [article] = listUserArticles(getRecords(device).articles.values());
    device.actions.deleteArticle(article?.id);
    expected.articleIds.delete(article?.id);
  },
  reset({ device, expected }) {
    device.actions.resetProgress();
    expected.cards.clear();
  },
  changeSetting: ({ device, isCorrect }) => device.actions.updateSetting('typedAnswers', isCorrect),
  sync: ({ device }) => device.sync.requestSync(),
  syncConcurrently: ({ devices }) =>
    Promise.all(devices.map((device) => device.sync.requestSync())),
  failPull: ({ device }) => syncWithFault(device, { pullFailure: 'unreachable' }),
  interruptPush: ({ device }) => syncWithFault(device, { pushKeyLimit: 1 }),
};

/** Runs random operations on three devices, lets them sync, and passes the outcome to `verify`. */
function assertAfterAnyHistory(operationNames, verify) {
  const step = record({
    name: constantFrom(...operationNames),
    deviceIndex: nat(2),
    wordId: constantFrom('garden-noun', 'beach-noun', 'sing-verb'),
    isCorrect: boolean(),
  });
  const historyProperty = asyncProperty(
    array(step, { minLength: 10, maxLength: 30 }),
    async (steps) => {
      const { devices, clock } = await openSyncedDevices(3);
      const expected = { cards: new Map(), articleIds: new Set(), answerCount: 0 };
      for (const { name, deviceIndex, ...parameters } of steps) {
        clock.advanceBy(3_600_000);
        await OPERATIONS[name]({ ...parameters, devices, device: devices[deviceIndex], expected });
      }
      await syncSequentially([...devices, ...devices]);
      verify(devices.map(getRecords), expected);
    },
  );
  return assert(historyProperty, { numRuns: 40 });
}

const ALL_OPERATIONS = Object.keys(OPERATIONS);

test('three devices converge', () =>
  assertAfterAnyHistory(ALL_OPERATIONS, ([first, second, third]) => {
    expect([second, third]).toEqual([first, first]);
  }));

test('the cards are exactly the latest reviews since the last reset', () =>
  assertAfterAnyHistory(ALL_OPERATIONS, ([records], expected) => {
    expect(records.cards).toEqual(expected.cards);
  }));

test('the articles are exactly those that were not deleted', () =>
  assertAfterAnyHistory(ALL_OPERATIONS, ([records], expected) => {
    expect(new Set(listUserArticles(records.articles.values()).map(({ id }) => id))).toEqual(
      expected.articleIds,
    );
  }));

test('without a reset, the daily counts add up to every answer', () =>
  assertAfterAnyHistory(
    ALL_OPERATIONS.filter((name) => name !== 'reset'),
    ([records], expected) => {
      expect(sumNumbers([...records.dailyStats.values()].map((stat) => stat.answers))).toBe(
        expected.answerCount,
      );
    },
  ));
