import { createStore, type StoreApi } from 'zustand/vanilla';

import { getResetAt } from '../domain/records/progressReset';
import {
  createRecordLists,
  EMPTY_RECORD_LISTS,
  type RecordLists,
  type RecordMaps,
} from '../domain/records/records';
import type { FormatProblem } from '../domain/records/versionedJson';
import { isDroppedByReset } from '../domain/sync/mergeRecords';
import type { KeyValueStore } from '../services/keyValueStore';
import { openRecordStorage, type RecordStorage } from '../storage/recordStorage';
import { applyChanges } from './applyChanges';

export interface StorageStatus {
  hasUnsavedChanges: boolean;
  formatProblem: FormatProblem | null;
}

export interface RecordStore {
  /** Every record except the history: `answers` and `attempts` are always empty here. */
  state: StoreApi<RecordMaps>;
  status: StoreApi<StorageStatus>;
  storageReader: Omit<RecordStorage, 'writeChanges'>;
  /** Updates `state` at once, and resolves to whether storage has the changes too. */
  commitChanges(saved: Partial<RecordLists>, deleted?: Partial<RecordLists>): Promise<boolean>;
  retryUnsavedChanges(): void;
}

async function readLaunchRecords(storage: RecordStorage): Promise<RecordMaps> {
  return {
    resets: await storage.readTable('resets'),
    entitlements: await storage.readTable('entitlements'),
    settings: await storage.readTable('settings'),
    articles: await storage.readTable('articles'),
    cards: await storage.readTable('cards'),
    dailyStats: await storage.readTable('dailyStats'),
    testResults: await storage.readTable('testResults'),
    articleQuizResults: await storage.readTable('articleQuizResults'),
    answers: new Map(),
    attempts: new Map(),
  };
}

/** A clock that is behind the device that made the reset must not get new progress dropped. */
function advancePastReset(records: RecordLists, resetAt: string): RecordLists {
  return createRecordLists((type) =>
    records[type].map((record) =>
      isDroppedByReset(type, record, resetAt) ? { ...record, updatedAt: resetAt } : record,
    ),
  );
}

export async function openRecordStore(keyValueStore: KeyValueStore): Promise<RecordStore> {
  const status = createStore<StorageStatus>(() => ({
    hasUnsavedChanges: false,
    formatProblem: null,
  }));
  const storage = await openRecordStorage(keyValueStore, (formatProblem) =>
    status.setState({ formatProblem }),
  );
  const launchRecords = await readLaunchRecords(storage);
  const state = createStore(() => launchRecords);

  const commitChanges: RecordStore['commitChanges'] = async (saved, deleted) => {
    const records = state.getState();
    const changes = {
      saved: advancePastReset(
        { ...EMPTY_RECORD_LISTS, ...saved },
        getResetAt(records.resets.values()),
      ),
      deleted: { ...EMPTY_RECORD_LISTS, ...deleted },
    };
    // The write is queued first, so that changes which subscribers commit are stored after it.
    const pendingWrite = storage.writeChanges(changes);
    state.setState(applyChanges(records, changes));
    const isSaved = await pendingWrite;
    status.setState({ hasUnsavedChanges: !isSaved });
    return isSaved;
  };

  const retryUnsavedChanges = (): void => void commitChanges({});
  // Replays the journal of a write that the last run did not finish.
  retryUnsavedChanges();
  return { state, status, storageReader: storage, commitChanges, retryUnsavedChanges };
}
