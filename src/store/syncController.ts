import { createStore, type StoreApi } from 'zustand/vanilla';

import { indexRecords } from '../domain/records/records';
import { selectWinningRecords } from '../domain/sync/mergeRecords';
import { SYNCED_ATTEMPT_COUNT } from '../domain/sync/syncChunks';
import type { SyncState } from '../domain/sync/syncState';
import { createSynchronizer, type LocalReplica } from '../services/synchronizer';
import type { SyncStore } from '../services/syncStore';
import { createTaskQueue } from '../services/taskQueue';
import type { RecordStore } from './recordStore';

export interface SyncController {
  state: StoreApi<SyncState>;
  /** Requests that arrive while a sync runs share one further sync. */
  requestSync(): Promise<void>;
  /** While paused, nothing is merged or pushed. A sync that a pause ended runs again after it. */
  setPaused(isPaused: boolean): void;
}

function createReplica(records: RecordStore, isPaused: () => boolean): LocalReplica {
  return {
    isPaused,
    async readRecords() {
      const attempts = await records.storageReader.readLatestAttempts(SYNCED_ATTEMPT_COUNT);
      return { ...records.state.getState(), attempts: indexRecords(attempts) };
    },
    mergeRecords: (incoming) =>
      records.commitChanges(selectWinningRecords(records.state.getState(), incoming)),
  };
}

export function createSyncController(
  records: RecordStore,
  syncStore: SyncStore | null,
): SyncController {
  const state = createStore<SyncState>(() => ({ status: syncStore ? 'syncing' : 'unsupported' }));
  const enqueueTask = createTaskQueue();
  let queuedSync: Promise<void> | null = null;
  let isPaused = false;
  const synchronize =
    syncStore &&
    createSynchronizer(
      syncStore,
      createReplica(records, () => isPaused),
    );

  function resumePausedSync(): void {
    if (!isPaused && state.getState().status === 'paused') void requestSync();
  }

  async function requestSync(): Promise<void> {
    if (!synchronize) return;
    queuedSync ??= enqueueTask(async () => {
      queuedSync = null;
      state.setState({ status: 'syncing' }, true);
      state.setState(await synchronize(), true);
      resumePausedSync();
    });
    await queuedSync;
  }

  return {
    state,
    requestSync,
    setPaused(value) {
      isPaused = value;
      resumePausedSync();
    },
  };
}
