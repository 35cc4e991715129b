import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  findLibraryViolations,
  findLinkingViolations,
} from './nativeLibraries.js';
import { ROOT_DIRECTORY } from './workspace.js';

const LINKED_PLATFORMS = { ios: { podspecPath: 'Expo.podspec' }, android: {} };

const buildConfig = platforms => ({
  project: { ios: { xcodeProject: {} }, android: {} },
  dependencies: { expo: { name: 'expo', platforms } },
});

test('rejects a library that is linked for one platform only', () => {
  const config = buildConfig({ ...LINKED_PLATFORMS, ios: null });
  assert.deepEqual(findLinkingViolations(config, { duplicates: [] }), [
    'expo is not linked for iOS.',
  ]);
});

test('rejects two copies of a native module', () => {
  const expoReport = { duplicates: [{ name: 'expo-font' }] };
  assert.deepEqual(
    findLinkingViolations(buildConfig(LINKED_PLATFORMS), expoReport),
    ['The native module expo-font is installed more than once.'],
  );
});

test('rejects a library manifest that requests location', () => {
  const text = `<manifest>
    <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
  </manifest>`;
  const file = { path: 'AndroidManifest.xml', text };
  assert.match(findLibraryViolations(file)[0], /ACCESS_COARSE_LOCATION/);
});

test('rejects iOS library code that uses Core Location', () => {
  const file = { path: 'A.swift', text: 'let manager = CLLocationManager()' };
  assert.match(findLibraryViolations(file)[0], /CLLocationManager/);
});

test('rejects iOS library code that imports AssetsLibrary', () => {
  const file = { path: 'A.mm', text: '#import <AssetsLibrary/ALAsset.h>' };
  assert.match(findLibraryViolations(file)[0], /AssetsLibrary/);
});

test("the installed resizer's podspec does not depend on RCT-Folly", () => {
  const podspecPath = join(
    ROOT_DIRECTORY,
    'node_modules/@bam.tech/react-native-image-resizer',
    'react-native-image-resizer.podspec',
  );
  assert.doesNotMatch(readFileSync(podspecPath, 'utf8'), /RCT-Folly/);
});
