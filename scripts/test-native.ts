// Checks as much of the phone builds as can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

type Platform = 'android' | 'ios';

interface Library {
  name: string;
  /** The names under which codegen writes its interfaces. */
  specs: string[];
}

interface CodegenConfig {
  name: string;
  /** The older way to list them. */
  libraries?: { name: string }[];
  includesGeneratedCode?: boolean;
}

const APP = path.join(import.meta.dirname, '../app');
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const fromApp = createRequire(path.join(APP, 'package.json'));

/** Not `require.resolve`, because some packages do not export their package.json. */
function folderOf(name: string): string {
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

const runScript = (name: string, script: string, ...args: string[]) =>
  run(process.execPath, path.join(folderOf(name), script), ...args);

const readManifest = async (folder: string) =>
  JSON.parse(await readFile(path.join(folder, 'package.json'), 'utf8'));

function specsOf(config: CodegenConfig | undefined): string[] {
  if (!config || config.includesGeneratedCode) return [];
  return (config.libraries ?? [config]).map(({ name }) => name);
}

/** The app's dependencies that carry native code for this platform. */
async function nativeLibraries(platform: Platform): Promise<Library[]> {
  const { dependencies } = await readManifest(APP);
  const libraries: Library[] = [];
  for (const name of Object.keys(dependencies).filter(name => name !== 'react-native')) {
    const folder = folderOf(name);
    const files = await readdir(folder);
    const hasPod = platform === 'ios' && files.some(file => file.endsWith('.podspec'));
    if (hasPod || files.includes(platform)) {
      libraries.push({ name, specs: specsOf((await readManifest(folder)).codegenConfig) });
    }
  }
  return libraries;
}

async function checkAutolinking(platform: Platform, libraries: Library[]): Promise<string> {
  const ask = async (command: string, target: string) =>
    JSON.parse(await runScript('expo', 'bin/autolinking', command, '--json', '--platform', target));
  const { dependencies } = await ask('react-native-config', platform);
  const { modules } = await ask('resolve', platform === 'ios' ? 'apple' : platform);

  const isLinked = (name: string) =>
    dependencies[name]?.platforms[platform] ||
    modules.some((module: { packageName: string }) => module.packageName === name);
  const missing = libraries.map(({ name }) => name).filter(name => !isLinked(name));
  assert(missing.length === 0, `Not linked on ${platform}: ${missing.join(', ')}`);
  return `autolinking finds all ${libraries.length} native libraries`;
}

async function checkCodegen(
  platform: Platform,
  libraries: Library[],
  scratch: string,
): Promise<string> {
  const output = path.join(scratch, `codegen-${platform}`);
  await runScript(
    'react-native',
    'scripts/generate-codegen-artifacts.js',
    ...['--path', APP, '--targetPlatform', platform, '--outputPath', output, '--forceOutputPath'],
  );

  const generated = await readdir(output, { recursive: true });
  const specs = libraries.flatMap(library => library.specs);
  const missing = specs.filter(spec => !generated.some(file => file.includes(spec)));
  assert(missing.length === 0, `No ${platform} code generated for: ${missing.join(', ')}`);
  return `codegen writes all ${specs.length} specs`;
}

async function checkBundle(platform: Platform, scratch: string): Promise<string> {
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
  const { size } = await stat(bytecode);
  return `the bundle compiles to ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

const scratch = await mkdtemp(path.join(tmpdir(), 'car-marketplace-native-'));
try {
  for (const platform of ['android', 'ios'] as const) {
    const libraries = await nativeLibraries(platform);
    console.log(`${platform}: ${await checkAutolinking(platform, libraries)}`);
    console.log(`${platform}: ${await checkCodegen(platform, libraries, scratch)}`);
    console.log(`${platform}: ${await checkBundle(platform, scratch)}`);
  }
} finally {
  await rm(scratch, { recursive: true, force: true });
}
