import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkDevBundle, checkReleaseBundle } from './bundles.js';
import { checkCodegen, checkNativeLibraries } from './nativeLibraries.js';
import { checkNativeProjects } from './nativeProjects.js';

const outputDirectory = await mkdtemp(join(tmpdir(), 'amikina-phone-check-'));

// Fastest first. Each check resolves to a list of violation messages.
const checks = {
  'Native projects': checkNativeProjects,
  'Autolinking and native libraries': checkNativeLibraries,
  Codegen: () => checkCodegen(outputDirectory),
  'Android release bundle': () =>
    checkReleaseBundle('android', outputDirectory),
  'iOS release bundle': () => checkReleaseBundle('ios', outputDirectory),
  'Dev entry bundle': () => checkDevBundle(outputDirectory),
};

for (const [name, runCheck] of Object.entries(checks)) {
  console.log(name);
  const violations = await runCheck().catch(error => [error.message]);
  if (violations.length > 0) {
    violations.forEach(message => console.error(`  FAILED: ${message}`));
    process.exitCode = 1;
    break;
  }
  console.log('  ok');
}

await rm(outputDirectory, { recursive: true });
