import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

const GENERATED_DIRECTORY_PATTERN = /^(\..*|build|DerivedData|Pods)$/;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export const resolvePath = (...segments) =>
  path.resolve(PROJECT_ROOT, ...segments);

export const readText = filePath =>
  fs.readFileSync(resolvePath(filePath), 'utf8');

export const readJson = filePath => JSON.parse(readText(filePath));

/** Lists the source files under `directory`, relative to the project root. */
export function listFiles(directory) {
  return fs
    .readdirSync(resolvePath(directory), {withFileTypes: true})
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      if (!entry.isDirectory()) {
        return [entryPath];
      }
      return GENERATED_DIRECTORY_PATTERN.test(entry.name)
        ? []
        : listFiles(entryPath);
    });
}

/** Resolves to the standard output. Rejects on a non-zero exit status. */
export async function runCommand(executable, args) {
  const {stdout} = await promisify(execFile)(executable, args, {
    cwd: PROJECT_ROOT,
    env: {...process.env, NODE_ENV: 'production'},
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** Runs each check, which returns its error messages, and sets the exit status. */
export async function runChecks(checksByTitle) {
  for (const [title, check] of Object.entries(checksByTitle)) {
    const errors = await Promise.resolve()
      .then(check)
      .catch(error => [error.message]);
    console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
    for (const error of errors) {
      console.log(`  ${error}`);
      process.exitCode = 1;
    }
  }
}
