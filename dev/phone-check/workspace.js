import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'app');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const GENERATED_PATH = /(^|\/)(build|Pods|node_modules|xcuserdata|\.[^/]+)\//;

/** Resolves to stdout. Rejects with the output if the exit code is not 0. */
export async function runCommand(command, args, env = {}) {
  try {
    const { stdout } = await promisify(execFile)(command, args, {
      cwd: APP_DIRECTORY,
      env: { ...process.env, ...env },
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    return stdout;
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout}`, { cause: error });
  }
}

export function runPackageBinary(name, args, env) {
  return runCommand(join(ROOT_DIRECTORY, 'node_modules/.bin', name), args, env);
}

/** Resolves to `[{ path, text }]`, without build output. */
export async function readSourceFiles(directory, pathPattern) {
  const relativePaths = await readdir(directory, { recursive: true });
  const files = [];
  for (const relativePath of relativePaths) {
    if (pathPattern.test(relativePath) && !GENERATED_PATH.test(relativePath)) {
      const path = join(directory, relativePath);
      files.push({ path, text: await readFile(path, 'utf8') });
    }
  }
  return files;
}

/** Takes `[isSatisfied, message]` pairs; returns the unsatisfied messages. */
export function listViolations(requirements) {
  return requirements
    .filter(([isSatisfied]) => !isSatisfied)
    .map(([, message]) => message);
}
