import { once } from 'node:events';
import { createServer } from 'node:http';

import { FAKE_TIMINGS } from '../../test/fakes/fakeAudioClient';
import { createAudioClient } from './audioClient';

const CLIP_BYTES = Uint8Array.from([0xff, 0xfb, 0x90, 0x00]);

async function downloadFromServer(
  handleAudioRequest,
  timingsBody = JSON.stringify({ words: FAKE_TIMINGS }),
) {
  const server = createServer((request, response) =>
    request.url.endsWith('/timings') ? response.end(timingsBody) : handleAudioRequest(response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const result = await createAudioClient(`http://127.0.0.1:${server.address().port}`).downloadClip(
    'key',
    new AbortController().signal,
  );
  server.closeAllConnections();
  server.close();
  return result;
}

test('a clip arrives with its timings', async () => {
  expect(await downloadFromServer((response) => response.end(CLIP_BYTES))).toEqual({
    bytes: CLIP_BYTES,
    timings: FAKE_TIMINGS,
  });
});

test.each([404, 503])('the status %i is a refusal', async (status) => {
  expect(await downloadFromServer((response) => response.writeHead(status).end())).toBe('refused');
});

test('a sign-in page in place of the timings is a refusal', async () => {
  expect(await downloadFromServer((response) => response.end(CLIP_BYTES), '<html>')).toBe(
    'refused',
  );
});

test('a connection that drops during the body is unreachable', async () => {
  const sendPartialBody = (response) =>
    response.writeHead(200, { 'Content-Length': 100 }).write(CLIP_BYTES, () => response.destroy());
  expect(await downloadFromServer(sendPartialBody)).toBe('unreachable');
});
