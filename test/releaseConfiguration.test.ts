import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'feltbook-prebuild-'));

/** Returns the file with the whitespace between XML tags removed. */
function readGeneratedFile(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

const readManifest = (buildType: string) =>
  readGeneratedFile(`android/app/src/${buildType}/AndroidManifest.xml`);

function listRequestedPermissions(buildType: string) {
  const tags = readManifest(buildType).match(/<uses-permission[^>]+>/g)!;
  return tags
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /permission\.(\w+)/.exec(tag)![1]);
}

// Prebuild writes the native project files from a template. It requires neither platform's SDK.
beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('requests no permission in a release build', () => {
    expect(listRequestedPermissions('main')).toEqual([]);
  });

  it.each(['debug', 'debugOptimized'])('requests INTERNET in a %s build', (buildType) => {
    expect(listRequestedPermissions(buildType)).toContain('INTERNET');
  });

  it.each([
    'android:allowBackup="false"',
    'android:screenOrientation="portrait"',
    'android:name="expo.modules.updates.ENABLED" android:value="false"',
  ])('sets %s', (attribute) => {
    expect(readManifest('main')).toContain(attribute);
  });

  it.each([/applicationId 'app.feltbook.ledger'/, /versionName "\d+\.\d+\.\d+"/])(
    'sets %p',
    (pattern) => {
      expect(readGeneratedFile('android/app/build.gradle')).toMatch(pattern);
    },
  );
});

describe('iOS', () => {
  it('declares no usage description', () => {
    expect(readGeneratedFile('ios/Feltbook/Info.plist')).not.toContain('UsageDescription');
  });

  it.each([
    '<key>UIUserInterfaceStyle</key><string>Dark</string>',
    '<key>UISupportedInterfaceOrientations</key><array><string>UIInterfaceOrientationPortrait</string><string>UIInterfaceOrientationPortraitUpsideDown</string></array>',
  ])('sets %s', (entry) => {
    expect(readGeneratedFile('ios/Feltbook/Info.plist')).toContain(entry);
  });

  it('disables updates', () => {
    expect(readGeneratedFile('ios/Feltbook/Supporting/Expo.plist')).toContain(
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });

  it('sets the bundle identifier', () => {
    expect(readGeneratedFile('ios/Feltbook.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app.feltbook.ledger/,
    );
  });
});
