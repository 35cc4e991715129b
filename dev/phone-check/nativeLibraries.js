import { readdir } from 'node:fs/promises';
import { findLocationPermissions } from './nativeProjects.js';
import {
  listViolations,
  readSourceFiles,
  runPackageBinary,
} from './workspace.js';

const NATIVE_SOURCE_PATH = /(AndroidManifest\.xml|\.(m|mm|swift))$/;

export function findLibraryViolations(file) {
  if (file.path.endsWith('.xml')) {
    return findLocationPermissions(file);
  }
  return listViolations([
    [
      !file.text.includes('CLLocationManager'),
      `${file.path} uses CLLocationManager.`,
    ],
    [
      !/import <?AssetsLibrary/.test(file.text),
      `${file.path} imports AssetsLibrary, which Xcode 26 cannot build. Check that patches/ is applied.`,
    ],
  ]);
}

/**
 * `config` is the output of `react-native config`, and `expoReport` that of
 * `expo-modules-autolinking verify --json`.
 */
export function findLinkingViolations(config, expoReport) {
  return [
    ...listViolations([
      [config.project.ios?.xcodeProject, 'No Xcode project was found.'],
      [config.project.android, 'No Android project was found.'],
      [config.dependencies.expo, 'expo is not linked.'],
      ...Object.values(config.dependencies).flatMap(({ name, platforms }) => [
        [platforms.ios?.podspecPath, `${name} is not linked for iOS.`],
        [platforms.android, `${name} is not linked for Android.`],
      ]),
    ]),
    ...expoReport.duplicates.map(
      ({ name }) => `The native module ${name} is installed more than once.`,
    ),
  ];
}

export async function checkNativeLibraries() {
  const config = JSON.parse(await runPackageBinary('react-native', ['config']));
  const expoReport = JSON.parse(
    await runPackageBinary('expo-modules-autolinking', ['verify', '--json']),
  );

  const violations = findLinkingViolations(config, expoReport);
  // The report lists React Native libraries as well as Expo modules.
  for (const library of expoReport.dependencies) {
    const files = await readSourceFiles(library.path, NATIVE_SOURCE_PATH);
    violations.push(...files.flatMap(findLibraryViolations));
  }
  return violations;
}

export async function checkCodegen(outputDirectory) {
  await runPackageBinary('react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const paths = await readdir(outputDirectory, { recursive: true });
  return listViolations(
    ['.java', '.mm'].map(extension => [
      paths.some(path => path.endsWith(extension)),
      `Codegen wrote no ${extension} file.`,
    ]),
  );
}
