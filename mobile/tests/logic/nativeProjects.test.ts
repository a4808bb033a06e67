import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const MOBILE = join(import.meta.dirname, '../..');
const MODULES = join(MOBILE, '../node_modules');
const MANIFEST = 'android/src/main/AndroidManifest.xml';
const project = mkdtempSync(join(tmpdir(), 'class-notes-prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');
const appManifest = () => generated('android/app/src/main/AndroidManifest.xml');

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g)].map(
    ([element, name]) => ({ name, removed: element.includes('tools:node="remove"') }),
  );

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(MOBILE, name), join(project, name), { recursive: true });
  }
  symlinkSync(MODULES, join(project, 'node_modules'), 'junction');
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  await promisify(execFile)(process.execPath, [cli, 'prebuild', '--no-install'], { cwd: project, env });
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

test('Android asks for the permissions that the app needs, and no others', () => {
  // Gradle merges each library's manifest into the app's.
  const libraries = Object.keys(JSON.parse(generated('package.json')).dependencies)
    .map((name) => join(MODULES, name, MANIFEST))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const declared = [appManifest(), ...libraries].flatMap(permissionsIn);
  const merged = new Set(declared.map(({ name }) => name));
  for (const { name, removed } of declared) if (removed) merged.delete(name);

  expect([...merged].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(appManifest().match(/EXTERNAL_STORAGE" android:maxSdkVersion="32"/g)).toHaveLength(2);
});

test('Android keeps the token and the notes out of backups, and plain HTTP out of releases', () => {
  expect(appManifest()).toContain('android:allowBackup="false"');
  // Android 12 and later copy to a new phone by these rules, whatever allowBackup says.
  expect(appManifest()).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
  expect(appManifest()).not.toMatch(/usesCleartextTraffic|<service/);
});

test('iOS explains each permission that the app needs, and names no others', () => {
  const plist = generated('ios/ClassNotes/Info.plist');
  const texts = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)];

  expect(texts.map(([, name]) => name).sort()).toEqual([
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'LocalNetwork',
    'Microphone',
    'PhotoLibrary',
  ]);
  for (const [, , text] of texts) expect(text).toMatch(/^Class Notes /);
  expect(plist).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(generated('ios/ClassNotes/ClassNotes.entitlements')).not.toContain('<key>');
});

test('both platforms open classnotes:// links, and iOS runs on tablets', () => {
  expect(appManifest()).toContain('android:scheme="classnotes"');
  expect(generated('ios/ClassNotes/Info.plist')).toContain('<string>classnotes</string>');
  expect(generated('ios/ClassNotes.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
});
