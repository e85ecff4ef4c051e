// Checks the output of `npm run export` with source maps.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /frontend\/dev\/|^\/?dev\/|src\/test-utils\/|node_modules\/react-native-web\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('frontend/dist/_expo/static/js', platform);
  const bundleNames = readdirSync(directory).filter((name) => name.endsWith('.hbc'));
  assert.equal(bundleNames.length, 1, `${directory} must hold one Hermes bundle`);
  const bundlePath = path.join(directory, bundleNames[0]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(
    sources.some((source) => source.endsWith('src/App.tsx')),
    `${bundlePath}.map does not list the app's sources`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  assert(size <= MAX_BUNDLE_BYTES, `${platform} bundle size=${size} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes, ${sources.length} sources, none from dev/`);
}
