import { createFakeDevice } from '../fakes/fakeDevice';
import { createMemoryCloud } from '../fakes/memorySyncStore';
import { createManualClock, openTestStores } from './openTestStores';

/** Opens the stores of several devices that share one cloud and one clock. */
export async function openSyncedDevices(deviceCount) {
  const cloud = createMemoryCloud();
  const clock = createManualClock();
  const devices = await Promise.all(
    Array.from({ length: deviceCount }, (_, index) =>
      openTestStores({
        clock,
        syncStore: cloud.connectDevice(),
        device: createFakeDevice(`device${index}`),
      }),
    ),
  );
  return { cloud, clock, devices };
}

export async function syncSequentially(devices) {
  for (const device of devices) await device.sync.requestSync();
}
