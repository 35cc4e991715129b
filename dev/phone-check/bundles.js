import { readFile, stat } from 'node:fs/promises';
import { isAbsolute, join, relative } from 'node:path';
import {
  listViolations,
  ROOT_DIRECTORY,
  runCommand,
  runPackageBinary,
} from './workspace.js';

export const MAX_BYTECODE_BYTES = 6_000_000;

const RELEASE_ENTRY = 'app/index.js';
const DEV_ENTRY = 'dev/phone/index.js';
const NON_PRODUCT_PATH = /^(dev|e2e|bench)\/|(^|\/)test\//;

const HERMESC_PATH = join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

/** `sourcePaths` are relative to the repository root. */
export function findBundleViolations({ sourcePaths, bytecodeSize }) {
  const hasSourceIn = directory =>
    sourcePaths.some(path => path.includes(directory));

  return listViolations([
    [
      sourcePaths.includes(RELEASE_ENTRY),
      `The source map does not list ${RELEASE_ENTRY}.`,
    ],
    ...sourcePaths
      .filter(path => !path.includes('node_modules/'))
      .map(path => [
        !NON_PRODUCT_PATH.test(path),
        `The release bundle contains ${path}.`,
      ]),
    [
      !hasSourceIn('react-native-paper/src/'),
      "The bundle has a second copy of react-native-paper: its Babel plugin rewrites only `import { … } from 'react-native-paper'`.",
    ],
    [
      bytecodeSize < MAX_BYTECODE_BYTES,
      `The bytecode is ${bytecodeSize} bytes and must be under ${MAX_BYTECODE_BYTES}.`,
    ],
  ]);
}

export function findAssetViolations(bundleText) {
  return [...bundleText.matchAll(/"\/assets\/(\.\.\/[^"]*)"/g)].map(
    ([, directory]) =>
      `The assets in ${directory} are outside Metro's projectRoot and will not load.`,
  );
}

function buildBundle({ entry, platform, isDev, bundlePath }) {
  return runPackageBinary(
    'react-native',
    [
      'bundle',
      `--entry-file=${join(ROOT_DIRECTORY, entry)}`,
      `--platform=${platform}`,
      `--dev=${isDev}`,
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${bundlePath}.assets`,
    ],
    { EXPO_PUBLIC_SERVER_URL: 'https://amikina.example' },
  );
}

/** Uses the same Metro and hermesc options as the native release builds. */
export async function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);

  await buildBundle({
    entry: RELEASE_ENTRY,
    platform,
    isDev: false,
    bundlePath,
  });
  await runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const { size: bytecodeSize } = await stat(bytecodePath);
  console.log(`  ${(bytecodeSize / 1e6).toFixed(2)} MB of bytecode`);
  const sourcePaths = sourceMap.sources
    .filter(path => isAbsolute(path))
    .map(path => relative(ROOT_DIRECTORY, path));
  return [
    ...findBundleViolations({ sourcePaths, bytecodeSize }),
    ...findAssetViolations(await readFile(bundlePath, 'utf8')),
  ];
}

/** The dev entry has no platform-specific file, so one platform suffices. */
export async function checkDevBundle(outputDirectory) {
  await buildBundle({
    entry: DEV_ENTRY,
    platform: 'android',
    isDev: true,
    bundlePath: join(outputDirectory, 'dev.js'),
  });
  return [];
}
