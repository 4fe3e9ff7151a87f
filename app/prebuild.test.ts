// Checks the native projects that Expo generates from app.json. Generating them needs no platform SDK and no network.
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { APP_DIR, BUILD_ENV, EXPO_CLI, ROOT } from '../scripts/expo';
import { dependencies } from './package.json';

const copy = mkdtempSync(join(tmpdir(), 'storelog-prebuild-'));
const read = (file) => readFileSync(join(copy, file), 'utf8');
const androidSourceOf = (library) => join(ROOT, 'node_modules', library, 'android/src/main');
const manifestAt = async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;

let info;
let manifest;
let application;

before(async () => {
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(APP_DIR, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], { cwd: copy, env: BUILD_ENV, stdio: 'pipe' });
  info = plist.parse(read('ios/Storelog/Info.plist'));
  manifest = await manifestAt(join(copy, 'android/app/src/main/AndroidManifest.xml'));
  [application] = manifest.application;
});

after(() => rmSync(copy, { recursive: true, force: true }));

test('the iOS app starts from a scene, as Xcode 27 requires', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.doesNotMatch(read('ios/Storelog/AppDelegate.swift'), /UIWindow\(frame:/);
});

test('the apps ask for nothing but the network, the speaker and vibration', async () => {
  // Gradle merges in the libraries' manifests, less what the app's own removes.
  const files = Object.keys(dependencies).map((library) => join(androidSourceOf(library), 'AndroidManifest.xml'));
  const manifests = [manifest, ...(await Promise.all(files.filter(existsSync).map(manifestAt)))];
  const listed = manifests.flatMap((each) => each['uses-permission'] ?? []).map(({ $ }) => $);
  const asked = new Set(listed.map((permission) => permission['android:name']));
  for (const permission of listed) if (permission['tools:node'] === 'remove') asked.delete(permission['android:name']);
  assert.deepEqual(
    [...asked].sort(),
    ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  );
  assert.doesNotMatch(Object.keys(info).join(), /UsageDescription|UIBackgroundModes/);
});

test('the chime brings no microphone, and nothing that runs in the background', () => {
  assert.doesNotMatch(JSON.stringify(manifest), /RECORD_AUDIO|FOREGROUND_SERVICE/);
  assert.deepEqual(application.service ?? [], []);
  assert.deepEqual([info.NSMicrophoneUsageDescription, info.UIBackgroundModes], [undefined, undefined]);
});

test("Android copies neither the app's files nor its database to a backup or a new device", async () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  // From Android 12, that does not stop a transfer between devices. Rules that list what to include do.
  const rules = application.$['android:dataExtractionRules'].replace('@', 'res/');
  const xml = await XML.readXMLAsync({ path: join(androidSourceOf('expo-secure-store'), `${rules}.xml`) });
  const [{ include, exclude }] = xml['data-extraction-rules']['device-transfer'];
  assert.deepEqual(
    [include.map(({ $ }) => $.domain), exclude.map(({ $ }) => $.path)],
    [['sharedpref'], ['SecureStore']],
  );
});

test("iOS keeps the app's storage out of backups and out of the Files app", () => {
  assert.notEqual(info.RCTAsyncStorageExcludeFromBackup, false);
  assert.ok(!info.UIFileSharingEnabled && !info.LSSupportsOpeningDocumentsInPlace);
});

test('release builds refuse plain HTTP across the internet', () => {
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('the apps fill a tablet in any orientation, and do not restart when it turns or gains a keyboard', () => {
  const [{ $: activity }] = application.activity;
  assert.equal(activity['android:screenOrientation'], 'unspecified');
  const handled = activity['android:configChanges'].split('|');
  for (const change of ['orientation', 'screenSize', 'keyboard']) assert.ok(handled.includes(change), change);
  assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
  assert.match(read('ios/Storelog.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
});
