// Generates the release projects in a temporary directory, and checks their permissions and transport security.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { AndroidConfig } = require('expo/config-plugins');

const { locales } = require('../app.json').expo;

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets', 'package.json', 'plugins'];

// docs/phones.md gives the reason for each.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const listUsageKeys = (text) => (text.match(/NS\w+UsageDescription/g) ?? []).sort();

function generateProjects(directory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, APP_VARIANT: '', CI: '1' },
    stdio: 'inherit',
  });
}

async function checkAndroidProject(directory) {
  const manifestPath = path.join(directory, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], undefined);
}

function checkIosProject(directory) {
  const readProjectFile = (name) => readFileSync(path.join(directory, 'ios/Crewday', name), 'utf8');
  const infoPlist = readProjectFile('Info.plist');

  assert.deepEqual(listUsageKeys(infoPlist), EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /<key>NSAllows\w+<\/key>\s*<true\/>/, 'Info.plist allows cleartext HTTP');
  for (const language of Object.keys(locales)) {
    const translations = readProjectFile(`Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listUsageKeys(translations), EXPECTED_IOS_USAGE_KEYS);
  }
}

async function checkNativeProjects() {
  const directory = mkdtempSync(path.join(tmpdir(), 'crewday-prebuild-'));
  try {
    generateProjects(directory);
    await checkAndroidProject(directory);
    checkIosProject(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

checkNativeProjects().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
