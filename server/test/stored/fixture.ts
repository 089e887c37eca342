import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

const FOLDER = join(import.meta.dirname, 'fixtures');
const SUFFIX = '.json.gz';

/** The versions of the package that have left a database here. */
export async function storedVersions() {
  return (await readdir(FOLDER)).map(name => name.slice(0, -SUFFIX.length));
}

export async function readFixture(version) {
  return JSON.parse(String(gunzipSync(await readFile(join(FOLDER, version + SUFFIX)))));
}

export function writeFixture(version, fixture) {
  return writeFile(join(FOLDER, version + SUFFIX), gzipSync(JSON.stringify(fixture), { level: 9 }));
}
