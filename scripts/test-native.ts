// Checks as much of the phone builds as can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  APP,
  bytecodeSize,
  folderOf,
  inScratchFolder,
  type Platform,
  runScript,
} from './phoneTools';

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

async function checkPlatform(platform: Platform, scratch: string): Promise<void> {
  const libraries = await nativeLibraries(platform);
  console.log(`${platform}: ${await checkAutolinking(platform, libraries)}`);
  console.log(`${platform}: ${await checkCodegen(platform, libraries, scratch)}`);
  const megabytes = (await bytecodeSize(platform)) / 1e6;
  console.log(`${platform}: the bundle compiles to ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

// Hermes compiles on one core, so the two phones are checked side by side.
await Promise.all(
  (['android', 'ios'] as const).map(platform =>
    inScratchFolder(scratch => checkPlatform(platform, scratch)),
  ),
);
