import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findAssetViolations,
  findBundleViolations,
  MAX_BYTECODE_BYTES,
} from './bundles.js';

const findViolationsWithSource = path =>
  findBundleViolations({
    sourcePaths: ['app/index.js', path],
    bytecodeSize: 1,
  });

for (const path of [
  'dev/stand-ins/createAppStandIns.js',
  'app/test/support/emitter.js',
  'e2e/support/fixtures.js',
]) {
  test(`rejects a release bundle that contains ${path}`, () => {
    assert.deepEqual(findViolationsWithSource(path), [
      `The release bundle contains ${path}.`,
    ]);
  });
}

test("accepts a library's own dev and test directories", () => {
  const path = 'node_modules/library/dev/test/index.js';
  assert.deepEqual(findViolationsWithSource(path), []);
});

test("rejects a Paper import that bypassed Paper's Babel plugin", () => {
  const path = 'node_modules/react-native-paper/src/index.tsx';
  assert.match(findViolationsWithSource(path)[0], /second copy/);
});

test('rejects source paths that are not relative to the repository root', () => {
  const bundle = { sourcePaths: ['/repo/app/index.js'], bytecodeSize: 1 };
  assert.match(findBundleViolations(bundle)[0], /does not list app\/index/);
});

test('rejects bytecode at the size limit', () => {
  const bundle = {
    sourcePaths: ['app/index.js'],
    bytecodeSize: MAX_BYTECODE_BYTES,
  };
  assert.match(findBundleViolations(bundle)[0], /must be under 6000000/);
});

test("rejects an asset outside Metro's projectRoot", () => {
  const bundleText = '"httpServerLocation": "/assets/../node_modules/fonts"';
  assert.match(findAssetViolations(bundleText)[0], /node_modules\/fonts/);
});
