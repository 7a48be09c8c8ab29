import { deflateRawSync } from 'node:zlib';

import { createSeededRandom } from '../../test/fakes/seededRandom';
import { getRecords } from '../../test/support/openTestStores';
import { openSyncedDevices, syncSequentially } from '../../test/support/syncedDevices';
import { getWordStatus } from '../domain/review/reviewCard';

let cloud, clock, phone, tablet;

beforeEach(async () => {
  ({
    cloud,
    clock,
    devices: [phone, tablet],
  } = await openSyncedDevices(2));
});

function getSettingValues(device) {
  return Object.fromEntries(
    [...getRecords(device).settings].map(([name, { value }]) => [name, value]),
  );
}

test('a later choice on a fresh install overwrites only that setting', async () => {
  phone.actions.updateSetting('dailyGoal', 30);
  clock.advanceBy(1000);
  tablet.actions.updateSetting('lang', 'ko');
  await syncSequentially([phone, tablet, phone]);
  expect(getSettingValues(phone)).toEqual({ dailyGoal: 30, lang: 'ko' });
});

test('the entitlement and the reminder settings stay on the device', async () => {
  await phone.actions.buyUnlock();
  phone.actions.updateSetting('reminderOn', true);
  await phone.sync.requestSync();
  expect(cloud.values.size).toBe(0);
});

test('a synced card is identical on both devices', async () => {
  phone.actions.recordAnswer('garden-noun', 'wt', false);
  await syncSequentially([phone, tablet]);
  expect(getRecords(tablet).cards).toEqual(getRecords(phone).cards);
});

test('adding a word to review does not overwrite its earlier review on another device', async () => {
  phone.actions.recordAnswer('garden-noun', 'wt', true);
  clock.advanceBy(1000);
  tablet.actions.addToReview('garden-noun');
  await syncSequentially([tablet, phone, tablet]);
  expect(getRecords(tablet).cards.get('garden-noun').intervalDays).toBe(1);
});

test('undoing “I already know this” reaches a device that has synced it', async () => {
  const undo = phone.actions.markWordsKnown(['garden-noun']);
  await syncSequentially([phone, tablet]);
  undo();
  await syncSequentially([phone, tablet]);
  expect(getWordStatus(getRecords(tablet).cards.get('garden-noun'))).toBe('new');
});

test('devices that agree push nothing', async () => {
  phone.actions.recordAnswer('garden-noun', 'wt', true);
  await phone.sync.requestSync();
  const push = jest.spyOn(tablet.services.syncStore, 'push');
  await tablet.sync.requestSync();
  expect(push).not.toHaveBeenCalled();
});

test('a value from a newer app is kept, and reported', async () => {
  const newerValue = deflateRawSync('{"version":2}').toString('base64');
  cloud.values.set('settings.all', newerValue);
  await phone.sync.requestSync();
  expect([cloud.values.get('settings.all'), phone.sync.state.getState().cause]).toEqual([
    newerValue,
    'newerVersion',
  ]);
});

test('an unreadable value is replaced by the local records', async () => {
  cloud.values.set('settings.all', 'not base64!');
  phone.actions.updateSetting('lang', 'ko');
  await syncSequentially([phone, tablet]);
  expect(getSettingValues(tablet)).toEqual({ lang: 'ko' });
});

describe('with more articles than fit', () => {
  const ARTICLE_COUNT = 120;

  beforeEach(async () => {
    const random = createSeededRandom();
    for (let index = 0; index < ARTICLE_COUNT; index += 1) {
      clock.advanceBy(1000);
      const body = Array.from({ length: 5000 }, () =>
        String.fromCharCode(0x4e00 + random() * 20_000),
      ).join('');
      phone.actions.saveArticle({ title: String(index), body });
    }
    await syncSequentially([phone, tablet]);
  });

  test('the newest ones sync', () => {
    const indexes = [...getRecords(tablet).articles.values()].map(({ title }) => Number(title));
    expect(Math.min(...indexes)).toBe(ARTICLE_COUNT - indexes.length);
  });

  test('the others are counted', () => {
    const { omittedArticleCount } = phone.sync.state.getState();
    expect(omittedArticleCount).toBeGreaterThan(0);
    expect(omittedArticleCount).toBe(ARTICLE_COUNT - getRecords(tablet).articles.size);
  });
});

test('a device with a full disk does not remove synced attempts from the cloud', async () => {
  phone.actions.recordSpeakingAttempt({ target: 'Hi', recognized: 'hi', score: 100 });
  tablet.services.keyValueStore.capacity = 0;
  await syncSequentially([phone, tablet]);
  expect(cloud.values.has('attempts.all')).toBe(true);
});
