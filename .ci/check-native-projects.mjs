// Generates the iOS and Android projects in a temporary directory and checks what they request.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/**
 * The app's manifest and those of its linked npm packages. Gradle's Maven libraries can add more.
 */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  // expo-dev-client uses this one to find Metro, and removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function listLinkedAndroidDirectories() {
  const runAutolinking = (command) =>
    JSON.parse(
      execFileSync('npx', ['expo-modules-autolinking', command, '--platform', 'android', '--json']),
    );
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const dependencies = Object.values(runAutolinking('react-native-config').dependencies);
  const otherProjects = dependencies.map(({ platforms }) => platforms.android);
  return [...expoProjects, ...otherProjects].map(({ sourceDir }) => sourceDir);
}

function listPermissionNames(tags) {
  return tags.map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1]);
}

function checkAndroidProject(projectDirectory) {
  const manifests = [join(projectDirectory, 'android/app'), ...listLinkedAndroidDirectories()]
    .flatMap((directory) => globSync(join(directory, 'src/main/AndroidManifest.xml')))
    .map((path) => readFileSync(path, 'utf8'));
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const blockedTags = tags.filter((tag) => tag.includes('tools:node="remove"'));
  const permissions = new Set(listPermissionNames(tags)).difference(
    new Set(listPermissionNames(blockedTags)),
  );

  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifests[0], /android:allowBackup="false"/);
  console.log(`android: ${EXPECTED_ANDROID_PERMISSIONS.join(', ')}`);
}

function checkIosProject(projectDirectory) {
  const [infoPlistPath] = globSync(join(projectDirectory, 'ios/*/Info.plist'));
  const usageDescriptions = readFileSync(infoPlistPath, 'utf8').match(/\w+UsageDescription/g);
  const [appDelegatePath] = globSync(join(projectDirectory, 'ios/*/AppDelegate.swift'));

  assert.deepEqual(usageDescriptions.sort(), EXPECTED_IOS_USAGE_DESCRIPTIONS);
  assert.match(readFileSync(appDelegatePath, 'utf8'), /initializeReactHost/);
  console.log(`ios: ${EXPECTED_IOS_USAGE_DESCRIPTIONS.join(', ')}`);
}

const projectDirectory = mkdtempSync(join(tmpdir(), 'native-projects-'));
try {
  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
  checkAndroidProject(projectDirectory);
  checkIosProject(projectDirectory);
} finally {
  rmSync(projectDirectory, { recursive: true });
}
