import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumNumbers } from '../../src/domain/common/arrays';

const MAXIMUM_BYTECODE_BYTES = 15_000_000;
const MAXIMUM_ASSET_BYTES = 3_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Exports the production bundles, and checks their sources and sizes. */
export function checkBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const flags = [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  execFileSync('npx', ['expo', 'export', ...flags], { stdio: ['ignore', 'ignore', 'inherit'] });

  const readJson = <Value>(file: string): Value =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getByteCount = (file: string): number => statSync(path.join(outputDirectory, file)).size;

  for (const [platform, { bundle, assets }] of Object.entries(
    readJson<ExportMetadata>('metadata.json').fileMetadata,
  )) {
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    assert.ok(
      sources.includes('/src/platform/speechRecognizer.ts'),
      `the ${platform} bundle is not the production entry`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|scripts|benchmarks)\//.test(source)),
      [],
      `the ${platform} bundle contains development files`,
    );

    const bundleBytes = getByteCount(bundle);
    const assetBytes = sumNumbers(assets.map((asset) => getByteCount(asset.path)));
    console.log(`${platform}: bundle ${bundleBytes} bytes, assets ${assetBytes} bytes`);
    assert.ok(
      !hasCompiler || bundleBytes <= MAXIMUM_BYTECODE_BYTES,
      `${platform} bytecode exceeds ${MAXIMUM_BYTECODE_BYTES} bytes`,
    );
    assert.ok(
      assetBytes <= MAXIMUM_ASSET_BYTES,
      `${platform} assets exceed ${MAXIMUM_ASSET_BYTES} bytes`,
    );
  }
}
