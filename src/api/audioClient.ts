import axios, { isAxiosError } from 'axios';
import * as z from 'zod/mini';

import type { AudioClient } from '../services/audio';
import type { components } from './schema';

const clipTimingsSchema: z.ZodMiniType<components['schemas']['ClipTimings']> = z.object({
  words: z.array(
    z.object({ startIndex: z.int(), endIndex: z.int(), startMs: z.number(), endMs: z.number() }),
  ),
});

export function createAudioClient(baseUrl: string): AudioClient {
  const http = axios.create({ baseURL: baseUrl });
  return {
    async downloadClip(audioKey, signal) {
      try {
        const [audioResponse, timingsResponse] = await Promise.all([
          http.get<ArrayBuffer>(`/audio/${audioKey}`, { responseType: 'arraybuffer', signal }),
          http.get<unknown>(`/audio/${audioKey}/timings`, { signal }),
        ]);
        const timings = clipTimingsSchema.safeParse(timingsResponse.data);
        return timings.success
          ? { bytes: new Uint8Array(audioResponse.data), timings: timings.data.words }
          : 'refused';
      } catch (error) {
        const hasErrorStatus = isAxiosError(error) && (error.response?.status ?? 0) >= 400;
        return hasErrorStatus ? 'refused' : 'unreachable';
      }
    },
  };
}
