import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import plist from 'plist';
import {
  checkNativeProjects,
  findInfoPlistViolations,
  findLocationPermissions,
  findManifestViolations,
  findXmlErrors,
  INFO_PLIST_PATH,
  MANIFEST_PATH,
} from './nativeProjects.js';

const manifest = readFileSync(MANIFEST_PATH, 'utf8');
const info = plist.parse(readFileSync(INFO_PLIST_PATH, 'utf8'));

test("accepts the app's native projects", async () => {
  assert.deepEqual(await checkNativeProjects(), []);
});

for (const tagName of ['uses-permission', 'uses-permission-sdk-23']) {
  test(`rejects a location permission in <${tagName}>`, () => {
    const name = 'android.permission.ACCESS_FINE_LOCATION';
    const text = manifest.replace(
      '</manifest>',
      `<${tagName} android:name="${name}" /></manifest>`,
    );
    assert.deepEqual(findLocationPermissions({ path: 'a.xml', text }), [
      `a.xml requests ${name}.`,
    ]);
  });
}

for (const [description, original, replacement, expected] of [
  ['lets libraries add location', /.*COARSE_LOCATION.*/, '', /COARSE_LOCATION/],
  ['allows backups', ':allowBackup="false"', ':allowBackup="true"', /Backup/],
  ['allows HTTP', '${usesCleartextTraffic}', 'true', /usesCleartextTraffic/],
]) {
  test(`rejects a manifest that ${description}`, () => {
    const text = manifest.replace(original, replacement);
    assert.match(findManifestViolations(text)[0], expected);
  });
}

for (const [key, value] of Object.entries({
  NSLocationWhenInUseUsageDescription: '',
  UIBackgroundModes: ['location'],
  NSCameraUsageDescription: '',
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
})) {
  test(`rejects an Info.plist with ${key} = ${JSON.stringify(value)}`, () => {
    const text = plist.build({ ...info, [key]: value });
    assert.match(findInfoPlistViolations(text)[0], new RegExp(key));
  });
}

test('reports the file and line of malformed XML', () => {
  const file = { path: 'a.xml', text: '<resources>\n<color></resources>' };
  assert.match(findXmlErrors(file)[0], /^a\.xml:2: /);
});
