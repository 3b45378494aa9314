import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { colors } from '../../src/theme/tokens';

let projectDirectory;
const readGeneratedFile = (relativePath) =>
  fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
const readMainManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readGeneratedFile('ios/Pipsqueak/Info.plist');

function listPermissions(manifest, isRemoved) {
  return [...manifest.matchAll(/<uses-permission android:name="([^"]+)"([^>]*)>/g)]
    .filter(([, , attributes]) => attributes.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name);
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pipsqueak-prebuild-'));
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('leaves a release build with no permission', () => {
    const removedInRelease = listPermissions(
      readGeneratedFile('android/app/src/release/AndroidManifest.xml'),
      true,
    );
    expect(listPermissions(readMainManifest(), false)).toEqual(removedInRelease);
  });

  it('declares no service', () => {
    expect(readMainManifest()).not.toContain('<service');
  });

  it('turns off backup', () => {
    expect(readMainManifest()).toContain('android:allowBackup="false"');
  });

  it('allows both landscape directions, on Android 16 tablets too', () => {
    expect(readMainManifest()).toMatch(/"sensorLandscape"[^]*PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY/);
  });

  it('raises the database limit', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=\d{4}$/m);
  });

  it.each([
    ['splashscreen_background', colors.background],
    ['iconBackground', colors.naveMiddle],
  ])('takes %s from the theme', (name, expectedColor) => {
    expect(readGeneratedFile('android/app/src/main/res/values/colors.xml')).toContain(
      `"${name}">${expectedColor}<`,
    );
  });
});

describe('iOS', () => {
  it('declares no background mode', () => {
    expect(readInfoPlist()).not.toContain('UIBackgroundModes');
  });

  it('allows no portrait orientation', () => {
    expect(readInfoPlist()).not.toContain('UIInterfaceOrientationPortrait');
  });
});
