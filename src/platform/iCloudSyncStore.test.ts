import { CloudKVStorage, CloudStorage, CloudStorageError } from 'react-native-cloud-storage';

import { iCloudSyncStore } from './iCloudSyncStore';

jest.mock('react-native-cloud-storage', () => ({
  CloudKVChangeReason: { QuotaViolation: 'quota_violation' },
  CloudStorageErrorCode: { KV_QUOTA_EXCEEDED: 'ERR_KV_QUOTA_EXCEEDED' },
  CloudStorageError: class {},
  CloudStorage: { isCloudAvailable: jest.fn() },
  CloudKVStorage: {
    multiRemove: jest.fn(),
    multiSet: jest.fn(),
    subscribeToExternalChanges: jest.fn(),
  },
}));

test('a phone without an iCloud account is refused', async () => {
  CloudStorage.isCloudAvailable.mockResolvedValue(false);
  expect(await iCloudSyncStore.pull()).toEqual({ failure: 'refused' });
});

test.each([
  ['ERR_KV_QUOTA_EXCEEDED', 'overQuota'],
  ['ERR_UNKNOWN', 'unreachable'],
])('a push that rejects with %s is %s', async (code, expectedFailure) => {
  CloudKVStorage.multiSet.mockRejectedValue(Object.assign(new CloudStorageError(), { code }));
  expect(await iCloudSyncStore.push({ key: 'value' }, [])).toBe(expectedFailure);
});

test.each([
  ['initial_sync', null],
  ['account_change', null],
  ['quota_violation', 'overQuota'],
])('the change reason %s is reported as %s', (reason, expectedFailure) => {
  const listener = jest.fn();
  iCloudSyncStore.subscribeToChanges(listener);
  CloudKVStorage.subscribeToExternalChanges.mock.lastCall[0]({ reason });
  expect(listener).toHaveBeenCalledWith(expectedFailure);
});

test('a push removes the keys that are no longer used', async () => {
  await iCloudSyncStore.push({}, ['cards.1']);
  expect(CloudKVStorage.multiRemove).toHaveBeenLastCalledWith(['cards.1']);
});
