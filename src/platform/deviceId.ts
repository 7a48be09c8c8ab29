import { File, Paths } from 'expo-file-system';
import { uuid } from 'expo-modules-core';

/**
 * Keeps the id in the cache directory, which system backups leave out: two phones with one id would
 * overwrite each other's daily stats. A new id, after a purge or on a full disk, loses nothing.
 */
export function loadDeviceId(): string {
  try {
    const file = new File(Paths.cache, 'device-id');
    if (!file.exists || file.size === 0) file.write(uuid.v4());
    return file.textSync();
  } catch {
    return uuid.v4();
  }
}
