// Bundles the production entry for both phones, and runs the config plugins, without any SDK.
// Fails if the bundles contain development code, or the app asks for an unexpected permission.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const OUTPUT_DIRECTORY = 'dist/release';
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|bench|integration|src\/testing)\//;

// The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
// expo-screen-capture uses DETECT_SCREEN_CAPTURE on start-up, so blocking it would crash the app.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function runExpo(...commandArguments: string[]): string {
  const env = { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env };
  return execFileSync('expo', commandArguments, {
    env,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkBundles(): void {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeOptions,
  );
  for (const platform of ['ios', 'android']) {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const sources: string[] = readdirSync(directory)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
    assert(
      sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
      `The ${platform} source map does not list src/App.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
    console.log(`${platform}: ${sources.length} modules, none for development`);
  }
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map(([, name]) => name!);
}

function checkPermissions(): void {
  const { android, ios } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal
    .modResults;
  const declarations: { $: Record<string, string> }[] =
    android.manifest.manifest['uses-permission'];
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']!);
    else permissions.add(attributes['android:name']!);
  }
  assert.deepEqual(
    [...permissions].map((name) => name.replace('android.permission.', '')).sort(),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    EXPECTED_IOS_PERMISSIONS,
  );
  console.log('Permissions are as expected');
}

checkPermissions();
checkBundles();
