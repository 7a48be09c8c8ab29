import { createLongTermProfile, simulateLearner } from '../fakes/simulateLearner';
import { fullWordBank } from '../support/fullWordBank';
import { getRecords, openTestStores, restartStores } from '../support/openTestStores';
import { openSyncedDevices, syncSequentially } from '../support/syncedDevices';
import { TEST_NOW } from '../support/testTime';

describe('after three years, with every word studied, 100,000 answers and 10,000 attempts', () => {
  const wordCount = fullWordBank.listWordIds({}).length;
  let cloud, phone, tablet;

  beforeAll(async () => {
    ({
      cloud,
      devices: [phone, tablet],
    } = await openSyncedDevices(2));
    await phone.records.commitChanges(
      simulateLearner(fullWordBank, createLongTermProfile(fullWordBank, TEST_NOW)),
    );
    phone = await restartStores(phone);
    await syncSequentially([phone, tablet]);
  });

  async function countRecords(stores) {
    const { storageReader } = stores.records;
    return [
      getRecords(stores).cards.size,
      (await storageReader.readTable('answers')).size,
      (await storageReader.readTable('attempts')).size,
    ];
  }

  test('a restart finds every record', async () => {
    expect(await countRecords(phone)).toEqual([wordCount, 100_000, 10_000]);
  });

  test('every stored value is under 200 KB', () => {
    const byteCounts = [...phone.services.keyValueStore.values.values()].map((value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(200_000);
  });

  test('sync leaves over 300 KB of the 1 MB for articles', () => {
    expect(cloud.countBytes()).toBeLessThan(700_000);
  });

  test('another device receives every card, no answers and the latest 200 attempts', async () => {
    expect(await countRecords(tablet)).toEqual([wordCount, 0, 200]);
  });

  test('a backup carries every record to a new phone', async () => {
    await phone.actions.exportBackup();
    const newPhone = await openTestStores({ backupFiles: phone.services.backupFiles });
    await newPhone.actions.importBackup();
    expect(await countRecords(newPhone)).toEqual([wordCount, 100_000, 10_000]);
  });
});
