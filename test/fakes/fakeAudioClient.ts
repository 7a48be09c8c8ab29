import type { AudioClient, WordTiming } from '../../src/services/audio';

export const FAKE_TIMINGS: WordTiming[] = [
  { startIndex: 0, endIndex: 2, startMs: 0, endMs: 300 },
  { startIndex: 3, endIndex: 6, startMs: 400, endMs: 800 },
];

const MP3_FRAME_HEADER = [0xff, 0xfb, 0x90, 0x00];

/** Returns one short clip for any key. */
interface FakeAudioClient extends AudioClient {
  behavior: 'ok' | 'notFound' | 'dropConnection';
  delayMs: number;
  bytes: Uint8Array<ArrayBuffer>;
  requestedKeys: string[];
}

export function createFakeAudioClient(
  behavior: FakeAudioClient['behavior'] = 'ok',
): FakeAudioClient {
  const client: FakeAudioClient = {
    behavior,
    delayMs: 0,
    bytes: Uint8Array.from(MP3_FRAME_HEADER),
    requestedKeys: [],
    async downloadClip(audioKey) {
      client.requestedKeys.push(audioKey);
      if (client.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, client.delayMs));
      if (client.behavior === 'ok') return { bytes: client.bytes, timings: FAKE_TIMINGS };
      return client.behavior === 'notFound' ? 'refused' : 'unreachable';
    },
  };
  return client;
}
