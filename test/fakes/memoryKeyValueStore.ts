import type { KeyValueStore } from '../../src/services/keyValueStore';

/** Android can write a larger value, but cannot read it back. */
const MAXIMUM_READABLE_LENGTH = 2_000_000;
const DEFAULT_CAPACITY = 64_000_000;

interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** The total length of the values above which a write fails. */
  capacity: number;
  /** Counts down with each write or removal. At 0, all of them fail, as after a crash. */
  remainingWriteCount: number;
}

/** An in-memory AsyncStorage with Android's limits. */
export function createMemoryKeyValueStore(
  initialValues: Iterable<[string, string]> = [],
): MemoryKeyValueStore {
  const values = new Map(initialValues);

  function consumeWrite(key: string, value: string): void {
    let totalLength = value.length - (values.get(key)?.length ?? 0);
    values.forEach((storedValue) => (totalLength += storedValue.length));
    if (store.remainingWriteCount === 0)
      throw new Error(`simulated write failure for key "${key}"`);
    if (value !== '' && totalLength > store.capacity) throw new Error('database or disk is full');
    store.remainingWriteCount -= 1;
  }

  const store: MemoryKeyValueStore = {
    values,
    capacity: DEFAULT_CAPACITY,
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value && value.length > MAXIMUM_READABLE_LENGTH)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key, value) {
      consumeWrite(key, value);
      values.set(key, value);
    },
    async removeItem(key) {
      consumeWrite(key, '');
      values.delete(key);
    },
  };
  return store;
}
