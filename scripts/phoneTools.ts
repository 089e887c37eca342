import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export type Platform = 'android' | 'ios';

export const APP = path.join(import.meta.dirname, '../app');
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const fromApp = createRequire(path.join(APP, 'package.json'));

/** Not `require.resolve`, because some packages do not export their package.json. */
export function folderOf(name: string): string {
  const candidates = (fromApp.resolve.paths(name) ?? []).map(modules => path.join(modules, name));
  const folder = candidates.find(candidate => existsSync(candidate));
  assert(folder, `${name} is not installed`);
  return folder;
}

async function run(command: string, ...args: string[]): Promise<string> {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: APP,
    env,
    maxBuffer: 2 ** 28,
  });
  return stdout;
}

export const runScript = (name: string, script: string, ...args: string[]) =>
  run(process.execPath, path.join(folderOf(name), script), ...args);

export async function inScratchFolder<Result>(work: (folder: string) => Promise<Result>) {
  const folder = await mkdtemp(path.join(tmpdir(), 'car-marketplace-native-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function compileBundle(platform: Platform, scratch: string): Promise<string> {
  const bundle = path.join(scratch, `${platform}.js`);
  const bytecode = path.join(scratch, `${platform}.hbc`);
  await runScript(
    'expo',
    'bin/cli',
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(APP, 'index.js'), '--bundle-output', bundle],
    ...['--assets-dest', path.join(scratch, `assets-${platform}`)],
  );

  const compiler = HERMESC[process.platform];
  assert(compiler, `Hermes has no compiler for ${process.platform}`);
  await run(
    path.join(folderOf('hermes-compiler'), 'hermesc', compiler),
    ...['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, bundle],
  );
  return bytecode;
}

/** Bundles the app and compiles it as a release build does. In bytes. */
export function bytecodeSize(platform: Platform): Promise<number> {
  return inScratchFolder(
    async scratch => (await stat(await compileBundle(platform, scratch))).size,
  );
}
