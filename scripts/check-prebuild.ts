// Generates both native projects in a temporary folder, and checks what the stores will be told.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

import { WORKBOOK_MIME_TYPE } from '@/formats/workbook/parts';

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

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const permissionsIn = (manifest: string, isRemoved = false): string[] =>
  elements(manifest, 'uses-permission')
    .filter(({ attribs }) => (attribs['tools:node'] === 'remove') === isRemoved)
    .map(({ attribs }) => attribs['android:name']!.split('.').at(-1)!);

/** The privacy policy must name exactly what the app and its libraries ask for together. */
function checkPermissions(): void {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const ofLibraries = Object.keys(packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest));
  const removed = permissionsIn(MANIFEST, true);
  const merged = [MANIFEST, ...ofLibraries]
    .flatMap((manifest) => permissionsIn(manifest))
    .filter((permission) => !removed.includes(permission));
  const stated = readFileSync('docs/privacy.md', 'utf8').match(/(?<=^\| `)[A-Z_]+/gm) ?? [];
  assert.deepEqual([...new Set(merged)].sort(), stated.sort());
}

function checkAndroid(): void {
  checkPermissions();
  const opened = elements(MANIFEST, 'data')
    .filter(({ attribs }) => attribs['android:scheme'] === 'content')
    .map(({ attribs }) => attribs['android:mimeType']);
  for (const type of ['application/json', 'text/csv', 'text/xml', WORKBOOK_MIME_TYPE]) {
    assert(opened.includes(type), `"Open with" does not offer the app for ${type}`);
  }
  for (const resource of ['raw/alarm.wav', 'drawable-xxhdpi/notification.png']) {
    assert(existsSync(join(project, 'android/app/src/main/res', resource)), `No ${resource}`);
  }
  assert.equal(elements(MANIFEST, 'application')[0]?.attribs['android:allowBackup'], 'false');
  const updates = elements(MANIFEST, 'meta-data').find(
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
  assert.equal(info.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(read('ios/BatchLog/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  for (const type of ['json', 'xml', 'comma-separated-values-text', 'spreadsheetml.sheet']) {
    assert(info.LSItemContentTypes?.includes(`.${type}`), `"Open with" lacks ${type}`);
  }
  // Together, these two would show the database in Files.
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, 'false');
  assert.equal(info.UIFileSharingEnabled, undefined);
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
  assert(xcodeProject.includes('alarm.wav in Resources'));
}

try {
  for (const input of ['app.config.ts', 'app-ids.json', 'package.json', 'assets', 'plugins']) {
    cpSync(input, join(project, input), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  expoOffline(['prebuild', '--no-install'], project);
  checkAndroid();
  // Expo does not generate the iOS project on Windows.
  if (process.platform !== 'win32') checkIos();
  console.log(
    'Native projects: ids, permissions, file types, scenes and privacy manifest are as intended',
  );
} finally {
  rmSync(project, { recursive: true });
}
