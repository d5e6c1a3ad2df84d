import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

/** Runs an installed command without network access and returns its standard output. */
export function runTool(command: string[], workingDirectory = '.'): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: workingDirectory,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'check-native-'));
}

/** Copies what prebuild reads into a temporary directory and returns its path. */
export function copyProject(): string {
  const copyDirectory = createTemporaryDirectory();
  for (const entryName of PREBUILD_INPUTS)
    cpSync(entryName, path.join(copyDirectory, entryName), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copyDirectory, 'node_modules'));
  return copyDirectory;
}

/** Returns the paths of the files under `directory` whose names end with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

/** Returns the key of each entry of `conditions` that is false. */
export function listUnmetConditions(conditions: Record<string, boolean>): string[] {
  return Object.keys(conditions).filter((description) => !conditions[description]);
}

/** Returns one problem for each member of only one of the two lists. */
export function compareLists(subject: string, actual: string[], expected: string[]): string[] {
  return [
    ...[...new Set(actual)]
      .filter((name) => !expected.includes(name))
      .map((name) => `Unexpected ${subject} ${name}`),
    ...expected.filter((name) => !actual.includes(name)).map((name) => `Missing ${subject} ${name}`),
  ];
}
