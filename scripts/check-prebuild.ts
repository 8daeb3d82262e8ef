// Generates both native projects in a temporary folder, and checks what the stores will be told.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

import { appId } from '../app-ids.json';

import { expoOffline } from './expo-offline';

const project = mkdtempSync(join(tmpdir(), 'batch-log-prebuild-'));
const read = (path: string): string => readFileSync(join(project, path), 'utf8');
const elements = (path: string, tag: string) =>
  DomUtils.getElementsByTagName(tag, parseDocument(read(path), { xmlMode: true }));

/** Each key of a property list with the text of its value: "true", "false" or the strings in it. */
const plistEntries = (path: string): [string, string][] =>
  elements(path, 'key').map((key) => {
    const value = DomUtils.nextElementSibling(key)!;
    const isBoolean = value.name === 'true' || value.name === 'false';
    return [DomUtils.textContent(key), isBoolean ? value.name : DomUtils.textContent(value).trim()];
  });

function checkAndroid(): void {
  const manifest = 'android/app/src/main/AndroidManifest.xml';
  const permissions = (isRemoved: boolean) =>
    elements(manifest, 'uses-permission')
      .filter(({ attribs }) => (attribs['tools:node'] === 'remove') === isRemoved)
      .map(({ attribs }) => attribs['android:name']?.split('.').at(-1))
      .sort();
  assert.deepEqual(permissions(false), ['BILLING', 'INTERNET', 'VIBRATE']);
  // Libraries' own manifests would merge these back in.
  assert.deepEqual(permissions(true), [
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.equal(elements(manifest, 'application')[0]?.attribs['android:allowBackup'], 'false');
  const updates = elements(manifest, 'meta-data').find(
    ({ attribs }) => attribs['android:name'] === 'expo.modules.updates.ENABLED',
  );
  assert.equal(updates?.attribs['android:value'], 'false');
  assert(read('android/app/build.gradle').includes(`applicationId '${appId}'`));
  assert(existsSync(join(project, 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')));
  assert.match(read('android/app/src/main/res/values-night/colors.xml'), /splashscreen_background/);
}

function checkIos(): void {
  const info = Object.fromEntries(plistEntries('ios/BatchLog/Info.plist'));
  const permissions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissions, []);
  assert.equal(info.CFBundleDisplayName, 'Batch Log');
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  assert.equal(info.ITSAppUsesNonExemptEncryption, 'false');
  assert.equal(info.UIBackgroundModes, undefined);
  assert.deepEqual(plistEntries('ios/BatchLog/BatchLog.entitlements'), []);
  const updates = Object.fromEntries(plistEntries('ios/BatchLog/Supporting/Expo.plist'));
  assert.equal(updates.EXUpdatesEnabled, 'false');

  const privacy = plistEntries('ios/BatchLog/PrivacyInfo.xcprivacy');
  const valuesOf = (name: string) => privacy.flatMap(([key, value]) => (key === name ? value : []));
  assert.deepEqual(valuesOf('NSPrivacyTracking'), ['false']);
  assert.deepEqual(valuesOf('NSPrivacyCollectedDataTypes'), ['']);
  assert.deepEqual(valuesOf('NSPrivacyAccessedAPITypeReasons'), [
    'CA92.1',
    'C617.1',
    'E174.1',
    '35F9.1',
  ]);

  const xcodeProject = read('ios/BatchLog.xcodeproj/project.pbxproj');
  assert(xcodeProject.includes(`PRODUCT_BUNDLE_IDENTIFIER = "${appId}"`));
  assert(xcodeProject.includes('PrivacyInfo.xcprivacy in Resources'));
}

try {
  for (const input of ['app.config.ts', 'app-ids.json', 'package.json', 'assets']) {
    cpSync(input, join(project, input), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  expoOffline(['prebuild', '--no-install'], project);
  checkAndroid();
  // Expo does not generate the iOS project on Windows.
  if (process.platform !== 'win32') checkIos();
  console.log('Native projects: ids, permissions, backup and privacy manifest are as intended');
} finally {
  rmSync(project, { recursive: true });
}
