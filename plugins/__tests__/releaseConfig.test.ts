import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';

import packageJson from '../../package.json';
import withDocumentBackupExclusion from '../withDocumentBackupExclusion';
import withOfflineRelease from '../withOfflineRelease';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');
const INTERNET_PERMISSION = 'android.permission.INTERNET';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const libraryFilePaths = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' });

/** The first capture group of each match of `pattern` in the installed files of that name. */
function searchLibraryFiles(pathSuffix: string, pattern: RegExp) {
  return libraryFilePaths
    .filter((filePath) => filePath.endsWith(path.normalize(pathSuffix)))
    .map((filePath) => readFileSync(path.join(MODULES_DIRECTORY, filePath), 'utf8'))
    .flatMap((text) => [...text.matchAll(pattern)].map((match) => match[1]));
}

function getPermissions({ manifest }, toolsNode?: 'remove') {
  return manifest['uses-permission']
    .filter((element) => element.$['tools:node'] === toolsNode)
    .map((element) => element.$['android:name']);
}

/** Introspection skips plugins that write files, so this one runs in a temporary directory. */
async function generateReleaseManifest() {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'studbench-'));
  try {
    const pluginConfig = withOfflineRelease({ name: config.name, slug: config.slug });
    await compileModsAsync(pluginConfig, { projectRoot, platforms: ['android'] });
    return await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
    );
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

/** Introspection skips source files too, so this applies the plugin to Expo's project template. */
async function generateAppDelegate() {
  const templatePath = path.join(MODULES_DIRECTORY, 'expo/template.tgz');
  const contents = execFileSync(
    'tar',
    ['-xzOf', templatePath, 'package/ios/HelloWorld/AppDelegate.swift'],
    { encoding: 'utf8' },
  );
  const { mods } = withDocumentBackupExclusion({ name: config.name, slug: config.slug });
  const result = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  return result.modResults.contents;
}

test('sets the bundle identifiers and the version', () => {
  expect(config).toMatchObject({
    version: packageJson.version,
    ios: { bundleIdentifier: 'app.studbench', buildNumber: expect.any(String) },
    android: { package: 'app.studbench', versionCode: expect.any(Number) },
  });
});

describe('Android', () => {
  test('removes from the release every permission that the app or a library declares', async () => {
    const libraryPermissions = searchLibraryFiles(
      'src/main/AndroidManifest.xml',
      /<uses-permission[^>]*android:name="([^"]+)"/g,
    );
    const removedPermissions = [
      ...getPermissions(android.manifest, 'remove'),
      ...getPermissions(await generateReleaseManifest(), 'remove'),
    ];

    const releasePermissions = [...getPermissions(android.manifest), ...libraryPermissions].filter(
      (permission) => !removedPermissions.includes(permission),
    );

    expect(config.plugins).toContain('./plugins/withOfflineRelease');
    expect(libraryPermissions).toContain(INTERNET_PERMISSION);
    expect(releasePermissions).toEqual([]);
  });

  test('keeps INTERNET in debug builds, which load from Metro', () => {
    expect(getPermissions(android.manifest)).toEqual([INTERNET_PERMISSION]);
  });

  test('turns cloud backup off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the size limit of the database', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});

describe('iOS', () => {
  test('describes the photo library as its only permission', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  test('excludes the records from iCloud backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('excludes the step photos from iCloud backup at launch', async () => {
    expect(config.plugins).toContain('./plugins/withDocumentBackupExclusion');
    expect(await generateAppDelegate()).toMatch(
      /didFinishLaunchingWithOptions[^}]*isExcludedFromBackup = true[^}]*return super/,
    );
  });

  test('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("declares exactly the API reasons of its libraries' privacy manifests", () => {
    const libraryReasons = searchLibraryFiles('PrivacyInfo.xcprivacy', />([0-9A-F]{4}\.\d)</g);

    const declaredReasons = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );

    // Apple reserves 0A2A.1 for SDKs that wrap the API, so an app must not declare it.
    const expectedReasons = libraryReasons.filter((reason) => reason !== '0A2A.1');
    expect(new Set(declaredReasons)).toEqual(new Set(expectedReasons));
  });
});
