// Generates the native projects in a temporary directory, and fails when their permissions differ
// from the lists below. Manifests inside Maven artifacts are merged by Gradle and are not read.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { AndroidConfig } = require('expo/config-plugins');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const COPIED_PATHS = ['app.config.js', 'package.json', 'assets', 'locales/native'];
/** docs/device-checklist.md gives the reason for each. */
const EXPECTED_PERMISSIONS = {
  android: [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ],
  ios: [
    'NSCameraUsageDescription',
    // From expo-dev-client, whose build phase removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
};

function runNpx(commandArguments, cwd) {
  return execFileSync('npx', commandArguments, { cwd, encoding: 'utf8' });
}

function generateNativeProjects(projectDirectory) {
  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, copiedPath), path.join(projectDirectory, copiedPath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runNpx(['expo', 'prebuild', '--no-install'], projectDirectory);
}

function listLibraryManifestPaths() {
  const { packages } = require('../package-lock.json');
  return Object.keys(packages)
    .map((packagePath) =>
      path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

async function listAndroidPermissions(projectDirectory) {
  const appManifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  const manifests = await Promise.all(
    [appManifestPath, ...listLibraryManifestPaths()].map((manifestPath) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath),
    ),
  );
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $: attributes }) => ({
      name: attributes['android:name'].replace('android.permission.', ''),
      isBlocked: attributes['tools:node'] === 'remove',
    }));
  const names = new Set(declarations.map(({ name }) => name));
  for (const { name, isBlocked } of declarations) if (isBlocked) names.delete(name);
  return [...names];
}

function listIosPermissions(projectDirectory) {
  const plist = fs.readFileSync(path.join(projectDirectory, 'ios/Gurtok/Info.plist'), 'utf8');
  return plist.match(/NS\w+UsageDescription/g) ?? [];
}

function assertPermissions(platform, permissions) {
  const actual = [...permissions].sort().join(', ');
  const expected = EXPECTED_PERMISSIONS[platform].join(', ');
  if (actual !== expected) {
    throw new Error(`Permissions for platform=${platform}: actual=${actual}, expected=${expected}`);
  }
  console.log(`${platform}: ${actual}`);
}

async function checkPermissions() {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'gurtok-prebuild-'));
  try {
    generateNativeProjects(projectDirectory);
    assertPermissions('android', await listAndroidPermissions(projectDirectory));
    assertPermissions('ios', listIosPermissions(projectDirectory));
  } finally {
    fs.rmSync(projectDirectory, { recursive: true });
  }
}

void checkPermissions();
