import type { SyncStore, SyncStoreFailure } from '../../src/services/syncStore';

const QUOTA_BYTES = 1_048_576;

type Listener = (failure: SyncStoreFailure | null) => void;

interface MemorySyncStore extends SyncStore {
  pullFailure: SyncStoreFailure | null;
  /** A push fails as `unreachable` after writing this many keys. */
  pushKeyLimit: number;
}

/** One iCloud account, to which any number of devices connect. */
interface MemoryCloud {
  values: Map<string, string>;
  countBytes(): number;
  connectDevice(): MemorySyncStore;
}

function countBytes(values: ReadonlyMap<string, string>): number {
  return [...values].reduce((total, [key, value]) => total + key.length + value.length, 0);
}

export function createMemoryCloud(): MemoryCloud {
  const values = new Map<string, string>();
  const listenerByStore = new Map<SyncStore, Listener>();

  function connectDevice(): MemorySyncStore {
    const store: MemorySyncStore = {
      pullFailure: null,
      pushKeyLimit: Infinity,
      pull: async () =>
        store.pullFailure
          ? { failure: store.pullFailure }
          : { failure: null, values: Object.fromEntries(values) },
      async push(pushedValues, removedKeys) {
        const entries = Object.entries(pushedValues);
        removedKeys.forEach((key) => values.delete(key));
        if (countBytes(new Map([...values, ...entries])) > QUOTA_BYTES) return 'overQuota';
        entries.slice(0, store.pushKeyLimit).forEach(([key, value]) => values.set(key, value));
        listenerByStore.forEach((listener, otherStore) => otherStore !== store && listener(null));
        return entries.length > store.pushKeyLimit ? 'unreachable' : null;
      },
      subscribeToChanges(listener) {
        listenerByStore.set(store, listener);
        return () => listenerByStore.delete(store);
      },
    };
    return store;
  }

  return { values, connectDevice, countBytes: () => countBytes(values) };
}
