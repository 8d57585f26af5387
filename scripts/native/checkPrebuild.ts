import assert from 'node:assert/strict';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runCommand } from './commands';
import { createTemporaryDirectory, ROOT_DIRECTORY } from '../directories';

const PROJECT_PATHS = [
  'package.json',
  'app.config.ts',
  'config',
  'plugins',
  'modules',
  'assets/icons',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.HIGH_SAMPLING_RATE_SENSORS',
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  // Saving to the photo library on Android 10.
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-launcher adds it, and removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readGeneratedFile(projectDirectory: string, pattern: string): string {
  const [path] = globSync(pattern, { cwd: projectDirectory });
  assert.ok(path, `expo prebuild wrote no ${pattern}`);
  return readFileSync(join(projectDirectory, path), 'utf8');
}

/** Approximates Gradle's manifest merger. It does not see the manifests of Maven artifacts. */
async function mergePermissions(
  appManifest: AndroidConfig.Manifest.AndroidManifest,
): Promise<string[]> {
  const libraryPaths = globSync(
    join(ROOT_DIRECTORY, 'node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml'),
  );
  const libraryManifests = await Promise.all(
    libraryPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const names = new Set<string>();
  for (const { manifest } of [...libraryManifests, appManifest]) {
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
      else names.add(attributes['android:name']);
    }
  }
  return [...names].sort();
}

async function checkAndroidProject(directory: string): Promise<void> {
  const manifestPath = join(directory, 'android/app/src/main/AndroidManifest.xml');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  assert.deepEqual(await mergePermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(JSON.stringify(manifest.manifest.queries), /"com\.instagram\.android"/);
  assert.partialDeepStrictEqual(AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$, {
    'android:screenOrientation': 'portrait',
  });
  assert.partialDeepStrictEqual(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$, {
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });

  const rules = readGeneratedFile(
    directory,
    'android/app/src/main/res/xml/data_extraction_rules.xml',
  );
  assert.match(rules, /<cloud-backup>.*<exclude domain="file" path="\.".*<\/cloud-backup>/s);
  assert.match(rules, /<device-transfer>.*<exclude domain="file" path="\.".*<\/device-transfer>/s);

  const gradleProperties = readGeneratedFile(directory, 'android/gradle.properties');
  assert.match(gradleProperties, /^android\.minSdkVersion=29$/m);
  assert.match(gradleProperties, /^android\.uniquePackageNames=false$/m);
  const proguardRules = readGeneratedFile(directory, 'android/app/proguard-rules.pro');
  assert.match(proguardRules, /^-dontwarn org\.tensorflow\.lite\.gpu/m);
}

function checkIosProject(directory: string): void {
  const infoPlist = readGeneratedFile(directory, 'ios/*/Info.plist');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/, 'A permission has a default text');
  assert.match(
    infoPlist,
    /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>instagram-stories</,
  );

  const privacyManifest = readGeneratedFile(directory, 'ios/*/PrivacyInfo.xcprivacy');
  assert.match(privacyManifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(privacyManifest, /NSPrivacyAccessedAPICategoryDiskSpace/);
}

function checkAutolinking(directory: string, platform: string, className: string): void {
  const commandArguments = ['resolve', '--platform', platform, '--json'];
  const output = runCommand('expo-modules-autolinking', commandArguments, directory);
  assert.ok(output.includes(`"${className}"`), `${className} is not autolinked for ${platform}`);
}

/** Generates both native projects from a copy of the configuration, and checks the result. */
export async function checkPrebuild(): Promise<string> {
  using projectDirectory = createTemporaryDirectory();
  const directory = projectDirectory.path;
  for (const path of PROJECT_PATHS) {
    cpSync(join(ROOT_DIRECTORY, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'), 'junction');
  runCommand('expo', ['prebuild', '--no-install'], directory);

  await checkAndroidProject(directory);
  checkIosProject(directory);
  checkAutolinking(directory, 'android', 'expo.modules.mediacodec.MediaCodecModule');
  checkAutolinking(directory, 'apple', 'MediaCodecModule');
  return 'permissions, URL queries, backup rules, privacy manifest and autolinking';
}
