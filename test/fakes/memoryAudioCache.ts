import type { AudioCache, CachedClip, DownloadedClip } from '../../src/services/audio';

interface MemoryAudioCache extends AudioCache {
  clips: Map<string, CachedClip>;
}

export function createMemoryAudioCache(
  createUri: (audioKey: string, clip: DownloadedClip) => string = (audioKey) => audioKey,
): MemoryAudioCache {
  const clips = new Map<string, CachedClip>();
  return {
    clips,
    readClip: async (audioKey) => clips.get(audioKey) ?? null,
    deleteClip: (audioKey) => clips.delete(audioKey),
    async writeClip(audioKey, clip) {
      const cachedClip = { uri: createUri(audioKey, clip), timings: clip.timings };
      clips.set(audioKey, cachedClip);
      return cachedClip;
    },
  };
}
