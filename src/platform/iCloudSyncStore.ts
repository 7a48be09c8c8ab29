import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import type { SyncStore, SyncStoreFailure } from '../services/syncStore';

function classifyError(error: unknown): SyncStoreFailure {
  const isOverQuota =
    error instanceof CloudStorageError && error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED;
  return isOverQuota ? 'overQuota' : 'unreachable';
}

/** For iOS only: elsewhere the library's provider is Google Drive, which needs a sign-in. */
export const iCloudSyncStore: SyncStore = {
  async pull() {
    try {
      if (!(await CloudStorage.isCloudAvailable())) return { failure: 'refused' };
      if (!(await CloudKVStorage.sync())) return { failure: 'unreachable' };
      return { failure: null, values: await CloudKVStorage.getAllItems() };
    } catch (error) {
      return { failure: classifyError(error) };
    }
  },

  async push(values, removedKeys) {
    try {
      // Removal comes first, because it frees quota.
      await CloudKVStorage.multiRemove([...removedKeys]);
      await CloudKVStorage.multiSet(Object.entries(values));
      return null;
    } catch (error) {
      return classifyError(error);
    }
  },

  subscribeToChanges(listener) {
    // A server change, the initial sync and an account change all call for a merge.
    const handleChange = ({ reason }: CloudKVExternalChangeEvent): void =>
      listener(reason === CloudKVChangeReason.QuotaViolation ? 'overQuota' : null);
    CloudKVStorage.subscribeToExternalChanges(handleChange);
    return () => CloudKVStorage.unsubscribeFromExternalChanges(handleChange);
  },
};
