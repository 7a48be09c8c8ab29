import type { CachedClip, DownloadedClip, DownloadFailure } from './audio';
import type { Services } from './services';

export const DOWNLOAD_TIMEOUT_MS = 4000;
export const SERVER_BACKOFF_MS = 30_000;

export type ClipLoaderServices = Pick<Services, 'audioClient' | 'audioCache' | 'clock'>;

/** An mp3 file starts with an ID3 tag or with the 11 set bits of a frame header. */
function hasMp3Header(bytes: Uint8Array): boolean {
  const [firstByte, secondByte = 0] = bytes;
  return (
    String.fromCharCode(...bytes.subarray(0, 3)) === 'ID3' ||
    (firstByte === 0xff && secondByte >= 0xe0)
  );
}

/** Returns a function that loads a clip from the cache or the server, or resolves to null. */
export function createClipLoader({
  audioClient,
  audioCache,
  clock,
}: ClipLoaderServices): (audioKey: string) => Promise<CachedClip | null> {
  const pendingLoads = new Map<string, Promise<CachedClip | null>>();
  let backoffEndTime = 0;

  function downloadWithTimeout(audioKey: string): Promise<DownloadedClip | DownloadFailure> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const timer = setTimeout(() => {
        resolve('unreachable');
        controller.abort();
      }, DOWNLOAD_TIMEOUT_MS);
      audioClient
        .downloadClip(audioKey, controller.signal)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  }

  async function readOrDownloadClip(audioKey: string): Promise<CachedClip | null> {
    const cachedClip = await audioCache.readClip(audioKey);
    if (cachedClip || clock.getNow().getTime() < backoffEndTime) return cachedClip;

    const download = await downloadWithTimeout(audioKey);
    if (download === 'unreachable') backoffEndTime = clock.getNow().getTime() + SERVER_BACKOFF_MS;
    if (typeof download === 'string' || !hasMp3Header(download.bytes)) return null;
    return audioCache.writeClip(audioKey, download);
  }

  return (audioKey) => {
    const pendingLoad =
      pendingLoads.get(audioKey) ??
      readOrDownloadClip(audioKey)
        // A full or damaged cache leaves the device voice, as any other failure does.
        .catch(() => null)
        .finally(() => pendingLoads.delete(audioKey));
    pendingLoads.set(audioKey, pendingLoad);
    return pendingLoad;
  };
}
