import { Directory, File, Paths } from 'expo-file-system';

import { sumNumbers } from '../domain/common/arrays';
import type { AudioCache, WordTiming } from '../services/audio';

export const MAXIMUM_CACHE_BYTES = 30_000_000;

/** Eviction frees a quarter of the cache, so that the directory is rarely listed. */
const EVICTION_TARGET_BYTES = MAXIMUM_CACHE_BYTES * 0.75;

/** Stores each clip as `<audioKey>.mp3` beside `<audioKey>.json`, and evicts the oldest files. */
export function createAudioCache(): AudioCache {
  const directory = new Directory(Paths.cache, 'audio');
  const getAudioFile = (audioKey: string): File => new File(directory, `${audioKey}.mp3`);
  const getTimingsFile = (audioKey: string): File => new File(directory, `${audioKey}.json`);
  let storedByteCount: number | undefined;

  /** An interrupted write leaves only a temporary file, which is never a cache hit. */
  async function writeAtomically(file: File, content: string | Uint8Array): Promise<void> {
    const temporaryFile = new File(directory, `${file.name}.partial`);
    temporaryFile.write(content);
    await temporaryFile.move(file, { overwrite: true });
  }

  /** Returns the number of bytes that remain. */
  function evictOldestFiles(): number {
    const files = directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ file, size: file.size, modifiedTime: file.lastModified ?? 0 }))
      .sort((first, second) => first.modifiedTime - second.modifiedTime);
    let byteCount = sumNumbers(files.map(({ size }) => size));
    for (const { file, size } of files) {
      if (byteCount <= EVICTION_TARGET_BYTES) break;
      file.delete();
      byteCount -= size;
    }
    return byteCount;
  }

  return {
    async readClip(audioKey) {
      const audioFile = getAudioFile(audioKey);
      const timingsFile = getTimingsFile(audioKey);
      // The system can empty the cache directory at any time.
      if (!audioFile.exists || !timingsFile.exists) return null;
      return { uri: audioFile.uri, timings: JSON.parse(await timingsFile.text()) as WordTiming[] };
    },

    async writeClip(audioKey, { bytes, timings }) {
      directory.create({ idempotent: true, intermediates: true });
      const timingsText = JSON.stringify(timings);
      const clipByteCount = bytes.length + timingsText.length;
      storedByteCount ??= directory.size ?? 0;
      if (storedByteCount + clipByteCount > MAXIMUM_CACHE_BYTES)
        storedByteCount = evictOldestFiles();
      storedByteCount += clipByteCount;

      const audioFile = getAudioFile(audioKey);
      await writeAtomically(getTimingsFile(audioKey), timingsText);
      await writeAtomically(audioFile, bytes);
      return { uri: audioFile.uri, timings };
    },

    deleteClip(audioKey) {
      const audioFile = getAudioFile(audioKey);
      if (audioFile.exists) audioFile.delete();
    },
  };
}
