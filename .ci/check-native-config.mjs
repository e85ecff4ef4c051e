// Checks Info.plist and AndroidManifest.xml as the config plugins resolve them, and the library versions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

const PERMISSION_TEXT_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function runExpo(...commandArguments) {
  return execFileSync('npx', ['expo', ...commandArguments], { cwd: 'frontend', encoding: 'utf8' });
}

const { ios, android } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal.modResults;

const { infoPlist } = ios;
for (const key of PERMISSION_TEXT_KEYS) {
  assert.match(infoPlist[key], /^Porchlight uses /, `${key} must be in the app's own words`);
}
assert.deepEqual(
  Object.keys(infoPlist).filter((key) => key.startsWith('NSLocationAlways')),
  [],
);
assert.equal(infoPlist.NSLocationDefaultAccuracyReduced, true);
assert(infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('porchlight')));

const { manifest } = android.manifest;
const permissionRules = new Map(
  manifest['uses-permission'].map(({ $ }) => [$['android:name'], $['tools:node'] ?? 'keep']),
);
for (const name of ['ACCESS_COARSE_LOCATION', 'BLUETOOTH_CONNECT', 'CAMERA', 'RECORD_AUDIO', 'VIBRATE']) {
  assert.equal(permissionRules.get(`android.permission.${name}`), 'keep', `${name} must be requested`);
}
for (const name of ['ACCESS_FINE_LOCATION', 'SYSTEM_ALERT_WINDOW']) {
  assert.equal(permissionRules.get(`android.permission.${name}`), 'remove', `${name} must be blocked`);
}
assert(!permissionRules.has('android.permission.ACCESS_BACKGROUND_LOCATION'));

const [application] = manifest.application;
const intentData = application.activity
  .flatMap((activity) => activity['intent-filter'] ?? [])
  .flatMap(({ data }) => data ?? []);
assert.equal(application.$['android:allowBackup'], 'false');
assert(intentData.some(({ $ }) => $['android:scheme'] === 'porchlight'));

console.log(runExpo('install', '--check'));
console.log('The native configuration is as expected.');
