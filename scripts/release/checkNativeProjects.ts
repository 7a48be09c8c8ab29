import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'assets',
  'modules',
  'plugins',
  'src/i18n/permissionTexts.json',
];

const FILE_RULES: Record<string, { required: RegExp[]; forbidden: RegExp[] }> = {
  'android/gradle.properties': { required: [/AsyncStorage_db_size_in_MB=256/], forbidden: [] },
  'android/app/src/main/AndroidManifest.xml': {
    required: [/RECORD_AUDIO/, /android\.speech\.RecognitionService/],
    forbidden: [
      /(SYSTEM_ALERT_WINDOW|EXTERNAL_STORAGE)(?![^>]*tools:node="remove")/,
      /FOREGROUND_SERVICE/,
      /usesCleartextTraffic="true"/,
    ],
  },
  'ios/Wordstair/Info.plist': {
    required: [
      /NSMicrophoneUsageDescription<\/key>\s*<string>Wordstair/,
      /NSSpeechRecognitionUsageDescription<\/key>\s*<string>Wordstair/,
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
    ],
    forbidden: [/UIBackgroundModes/],
  },
  'ios/Wordstair/Wordstair.entitlements': {
    required: [/ubiquity-kvstore-identifier/],
    forbidden: [/aps-environment/],
  },
  'ios/Wordstair/Supporting/th.lproj/InfoPlist.strings': {
    required: [/NSMicrophoneUsageDescription/],
    forbidden: [],
  },
};

/** Generates the native projects from a copy of the app's configuration, and checks them as text. */
export function checkNativeProjects(projectDirectory: string): void {
  PREBUILD_INPUTS.forEach((input) =>
    cpSync(input, path.join(projectDirectory, input), { recursive: true }),
  );
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  for (const [file, { required, forbidden }] of Object.entries(FILE_RULES)) {
    const text = readFileSync(path.join(projectDirectory, file), 'utf8');
    required.forEach((pattern) => assert.match(text, pattern, `${file} does not match ${pattern}`));
    forbidden.forEach((pattern) =>
      assert.doesNotMatch(text, pattern, `${file} matches ${pattern}`),
    );
  }

  for (const platform of ['apple', 'android']) {
    const linkedModules = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
      { encoding: 'utf8' },
    );
    assert.match(
      linkedModules,
      /StoreBillingModule/,
      `autolinking for ${platform} does not find modules/store-billing`,
    );
  }
  console.log('The generated native projects and autolinking are as expected.');
}
