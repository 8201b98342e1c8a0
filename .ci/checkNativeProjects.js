/** Generates the iOS and Android projects in a temporary directory and checks what the config plugins wrote. */
import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import expoPlist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoTool } from './runExpoTool.js';

const { AndroidConfig, IOSConfig } = configPlugins;

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins'];
const APP_GROUPS = { 'com.apple.security.application-groups': ['group.com.doughkeep.app'] };
const FAMILY_CONTROLS = { 'com.apple.developer.family-controls': true };
const SCREEN_TIME_TARGETS = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'doughkeep-prebuild-'));
const projectDirectory = path.join(temporaryDirectory, 'mobile');

function resolveProjectPath(relativePath) {
  return path.join(projectDirectory, relativePath);
}

async function readPlist(relativePath) {
  return { ...expoPlist.default.parse(await readFile(resolveProjectPath(relativePath), 'utf8')) };
}

async function readManifest(gradleProjectPath) {
  const manifestPath = resolveProjectPath(`${gradleProjectPath}/src/main/AndroidManifest.xml`);
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return { permissions: manifest['uses-permission'], application: manifest.application[0] };
}

function listAndroidNames(elements) {
  return elements.map((element) => element.$['android:name']);
}

async function listLinkedModules(platform) {
  const args = ['resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(
    await runExpoTool('expo-modules-autolinking', args, { cwd: projectDirectory }),
  );
  return modules.map((linkedModule) => linkedModule.packageName);
}

async function listLinkedLocalModules(platform) {
  const localModules = await readdir(resolveProjectPath('modules'));
  const linkedModules = await listLinkedModules(platform);
  return linkedModules.filter((packageName) => localModules.includes(packageName));
}

before(async () => {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, input), resolveProjectPath(input), { recursive: true });
  }
  for (const modulesPath of ['node_modules', 'mobile/node_modules']) {
    await symlink(path.join(ROOT_DIRECTORY, modulesPath), path.join(temporaryDirectory, modulesPath));
  }
  await runExpoTool('expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { APPLE_TEAM_ID: 'ABCDE12345' },
  });
});

after(() => rm(temporaryDirectory, { recursive: true }));

test('the iOS app has the Family Controls, HealthKit and App Group entitlements', async () => {
  assert.deepEqual(await readPlist('ios/Doughkeep/Doughkeep.entitlements'), {
    ...APP_GROUPS,
    ...FAMILY_CONTROLS,
    'aps-environment': 'development',
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true,
  });
});

test('the iOS widget extension shares the App Group', async () => {
  assert.deepEqual(await readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), APP_GROUPS);
});

for (const targetName of SCREEN_TIME_TARGETS) {
  test(`${targetName} has the Family Controls and App Group entitlements`, async () => {
    const entitlements = await readPlist(`targets/${targetName}/generated.entitlements`);
    assert.deepEqual(entitlements, { ...APP_GROUPS, ...FAMILY_CONTROLS });
  });
}

for (const targetName of ['Doughkeep', 'ExpoWidgetsTarget', ...SCREEN_TIME_TARGETS]) {
  test(`the ${targetName} target has the app's version, team and deployment target`, async () => {
    const { version } = JSON.parse(await readFile(resolveProjectPath('package.json'), 'utf8'));
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { targetName });
    assert.equal(buildSettings.MARKETING_VERSION, version);
    assert.equal(buildSettings.DEVELOPMENT_TEAM, 'ABCDE12345');
    assert.equal(Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET), 18);
  });
}

test('Info.plist describes no unused permission', async () => {
  const infoKeys = Object.keys(await readPlist('ios/Doughkeep/Info.plist'));
  assert.deepEqual(
    infoKeys.filter((key) => key.endsWith('UsageDescription')),
    [
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription', // Added by expo-dev-client.
      'NSPhotoLibraryUsageDescription',
    ],
  );
});

test('the Android manifest requests no unused permission', async () => {
  const { permissions } = await readManifest('android/app');
  const requestedPermissions = permissions.filter((permission) => permission.$['tools:node'] !== 'remove');
  assert.deepEqual(listAndroidNames(requestedPermissions), [
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  ]);
});

test('the Android manifest disables system backups', async () => {
  const { application } = await readManifest('android/app');
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('the Android manifest declares both widgets', async () => {
  const { application } = await readManifest('android/app');
  assert.deepEqual(listAndroidNames(application.receiver), [
    '.widget.CleanDaysWidget',
    '.widget.MoneyKeptWidget',
  ]);
});

test('the Android manifest handles both Health Connect rationale actions', async () => {
  const { application } = await readManifest('android/app');
  const actions = [...application.activity, ...application['activity-alias']]
    .flatMap((activity) => activity['intent-filter'])
    .flatMap((intentFilter) => listAndroidNames(intentFilter.action));
  assert.ok(actions.includes('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'));
  assert.ok(actions.includes('android.intent.action.VIEW_PERMISSION_USAGE'));
});

test('only the system can bind the accessibility service', async () => {
  const { application } = await readManifest('modules/app-blocker/android');
  assert.equal(
    application.service[0].$['android:permission'],
    'android.permission.BIND_ACCESSIBILITY_SERVICE',
  );
});

test('gradle.properties sets the minimum SDK and the AsyncStorage size', async () => {
  const properties = await readFile(resolveProjectPath('android/gradle.properties'), 'utf8');
  assert.match(properties, /^android\.minSdkVersion=26$/m);
  assert.match(properties, /^AsyncStorage_db_size_in_MB=50$/m);
});

test('the Android assets hold the fonts of the widgets and the lock message', async () => {
  const fontFiles = await readdir(resolveProjectPath('android/app/src/main/assets/fonts'));
  assert.deepEqual(fontFiles, ['Inter_600SemiBold.ttf', 'Poppins_700Bold.ttf']);
});

test('iOS autolinks the store-billing module', async () => {
  assert.deepEqual(await listLinkedLocalModules('apple'), ['store-billing']);
});

test('Android autolinks every local module', async () => {
  assert.deepEqual(await listLinkedLocalModules('android'), [
    'app-blocker',
    'health-rationale',
    'store-billing',
  ]);
});

test('expo-widgets is linked only on iOS, because its WorkManager classes conflict on Android', async () => {
  assert.ok((await listLinkedModules('apple')).includes('expo-widgets'));
  assert.ok(!(await listLinkedModules('android')).includes('expo-widgets'));
});
