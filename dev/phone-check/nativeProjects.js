import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import { APP_DIRECTORY, listViolations, readSourceFiles } from './workspace.js';

export const MANIFEST_PATH = join(
  APP_DIRECTORY,
  'android/app/src/main/AndroidManifest.xml',
);
export const INFO_PLIST_PATH = join(APP_DIRECTORY, 'ios/Amikina/Info.plist');
const XCODE_PROJECT_PATH = join(
  APP_DIRECTORY,
  'ios/Amikina.xcodeproj/project.pbxproj',
);

const XML_PATH = /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/;

// Removal also covers libraries that Gradle downloads, which cannot be scanned.
const REMOVED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
].map(name => `android.permission.${name}`);

function parseManifest(text) {
  const options = { ignoreAttributes: false, attributeNamePrefix: '' };
  return new XMLParser(options).parse(text).manifest;
}

function listPermissions(manifest) {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(tagName => manifest[tagName] ?? [])
    .map(element => ({
      name: element['android:name'],
      isRemoved: element['tools:node'] === 'remove',
    }));
}

export function findLocationPermissions({ path, text }) {
  return listPermissions(parseManifest(text))
    .filter(({ name, isRemoved }) => name.includes('LOCATION') && !isRemoved)
    .map(({ name }) => `${path} requests ${name}.`);
}

export function findXmlErrors({ path, text }) {
  const { err: error } = XMLValidator.validate(text);
  return error ? [`${path}:${error.line}: ${error.msg}`] : [];
}

export function findManifestViolations(text) {
  const manifest = parseManifest(text);
  const { application } = manifest;
  const removedNames = listPermissions(manifest)
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);

  return listViolations([
    ...REMOVED_PERMISSIONS.map(name => [
      removedNames.includes(name),
      `The manifest must mark ${name} with tools:node="remove".`,
    ]),
    [
      application['android:allowBackup'] === 'false',
      'android:allowBackup must be false.',
    ],
    [
      application['android:dataExtractionRules'],
      'android:dataExtractionRules must be set.',
    ],
    [
      application['android:usesCleartextTraffic'] !== 'true',
      'android:usesCleartextTraffic must not be true.',
    ],
  ]);
}

export function findInfoPlistViolations(text) {
  const info = plist.parse(text);
  return listViolations([
    ...Object.keys(info).map(key => [
      !key.startsWith('NSLocation'),
      `Info.plist must not have ${key}.`,
    ]),
    [
      !info.UIBackgroundModes?.includes('location'),
      'UIBackgroundModes must not include location.',
    ],
    ...['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'].map(
      key => [info[key], `Info.plist must have ${key}.`],
    ),
    ...Object.entries(info.NSAppTransportSecurity ?? {}).map(([key, value]) => [
      !value,
      `NSAppTransportSecurity must not enable ${key}.`,
    ]),
  ]);
}

export async function checkNativeProjects() {
  const xmlFiles = [
    ...(await readSourceFiles(join(APP_DIRECTORY, 'android'), XML_PATH)),
    ...(await readSourceFiles(join(APP_DIRECTORY, 'ios'), XML_PATH)),
  ];
  // Throws on a syntax error.
  xcode.project(XCODE_PROJECT_PATH).parseSync();

  return [
    ...xmlFiles.flatMap(findXmlErrors),
    ...xmlFiles
      .filter(({ path }) => path.endsWith('AndroidManifest.xml'))
      .flatMap(findLocationPermissions),
    ...findManifestViolations(await readFile(MANIFEST_PATH, 'utf8')),
    ...findInfoPlistViolations(await readFile(INFO_PLIST_PATH, 'utf8')),
  ];
}
