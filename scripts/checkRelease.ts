import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './release/checkBundles';
import { checkNativeProjects } from './release/checkNativeProjects';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_PUBLIC_AUDIO_BASE_URL ??= 'https://audio.wordstair.example';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'wordstair-release-'));
try {
  checkBundles(path.join(temporaryDirectory, 'export'));
  checkNativeProjects(path.join(temporaryDirectory, 'project'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
