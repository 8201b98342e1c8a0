/** Exports the production iOS and Android bundles and checks their contents through the source maps. */
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { MOBILE_DIRECTORY, runExpoTool } from './runExpoTool.js';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(mobile|core)\/(dev|test)\//;
const SINGLE_PLATFORM_PACKAGES = {
  ios: ['@kingstinct/react-native-healthkit', 'expo-widgets', 'react-native-device-activity'],
  android: ['expo-background-task', 'react-native-android-widget', 'react-native-health-connect'],
};

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'doughkeep-export-'));
const outputDirectory = path.join(temporaryDirectory, 'dist');

function exportBundles(backendUrl) {
  const args = ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  return runExpoTool('expo', args, {
    cwd: MOBILE_DIRECTORY,
    // TMPDIR gives Metro its own cache, so that no later build reuses the inlined backendUrl.
    env: { TMPDIR: temporaryDirectory, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_BACKEND_URL: backendUrl },
  });
}

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function readBundle(platform) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = await readJson(`${bundlePath}.map`);
  const { size } = await stat(bundlePath);
  return { sources, byteCount: size };
}

before(() => exportBundles('https://api.example.com'));

after(() => rm(temporaryDirectory, { recursive: true }));

for (const [platform, expectedPackages] of Object.entries(SINGLE_PLATFORM_PACKAGES)) {
  test(`the ${platform} bundle holds nothing from dev/ or test/`, async (context) => {
    const { sources, byteCount } = await readBundle(platform);
    context.diagnostic(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} modules`);
    assert.ok(sources.includes('/mobile/index.js'));
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle holds no package of the other platform`, async () => {
    const { sources } = await readBundle(platform);
    const bundledPackages = Object.values(SINGLE_PLATFORM_PACKAGES)
      .flat()
      .filter((packageName) => sources.some((source) => source.includes(`/node_modules/${packageName}/`)));
    assert.deepEqual(bundledPackages, expectedPackages);
  });
}

for (const backendUrl of ['', 'http://api.example.com']) {
  test(`a production export fails with EXPO_PUBLIC_BACKEND_URL="${backendUrl}"`, async () => {
    await assert.rejects(exportBundles(backendUrl), /EXPO_PUBLIC_BACKEND_URL must be an https:\/\/ URL/);
  });
}
