import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';

import { historyEndpoints, MAX_AVTOCOD_BYTES } from '@car-marketplace/contract/history/endpoints';
import { normaliseVin } from '@car-marketplace/contract/vin';

import { parseAvtocodContent, statedVins } from '../history/avtocod/file';
import { Refusal } from '../platform/refusal';
import { SetupError } from '../platform/setupError';
import { connectAsOperator, ServerRefusal } from './operatorClient';
import { progressBar } from './progress';

async function reportsAt(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const names = await readdir(path, { recursive: true });
  return names
    .filter(name => extname(name).toLowerCase() === '.json' && !basename(name).startsWith('.'))
    .sort()
    .map(name => join(path, name));
}

async function readReportFile(file: string, givenVin: string | undefined) {
  if ((await stat(file)).size > MAX_AVTOCOD_BYTES) {
    throw new Refusal('too_large', `A report is at most ${MAX_AVTOCOD_BYTES} bytes`);
  }
  const bytes = await readFile(file);
  const [stated] = statedVins(parseAvtocodContent(bytes));
  const named = normaliseVin(basename(file, extname(file)));
  // `report-2024` has the shape of a frame number, so a file's name counts only as a whole VIN.
  const vin = givenVin ?? stated ?? (named?.length === 17 ? named : null);
  if (!vin) {
    throw new Refusal(
      'invalid_input',
      'The report states no VIN: name the file VIN.json, or give --vin',
    );
  }
  return { vin, bytes };
}

/** A file that is refused or unreadable does not stop the others. A server that is away does. */
function isThisFilesFault(error: unknown): error is Error {
  const isUnreadable = error instanceof Error && 'syscall' in error;
  return error instanceof Refusal || error instanceof ServerRefusal || isUnreadable;
}

export async function runImportHistory(paths: string[], options: { vin?: string }): Promise<void> {
  const files = (await Promise.all(paths.map(reportsAt))).flat();
  if (files.length === 0) throw new SetupError(`No .json files in ${paths.join(', ')}.`);
  if (options.vin && files.length > 1) throw new SetupError('--vin goes with a single file.');

  const call = await connectAsOperator();
  const bar = progressBar('Importing');
  const rejected: string[] = [];
  let imported = 0;
  try {
    for (const [index, file] of files.entries()) {
      bar.update(index / files.length, basename(file));
      try {
        const { vin, bytes } = await readReportFile(file, options.vin);
        const reply = await call(historyEndpoints.importAvtocod, { params: { vin }, body: bytes });
        if (reply.added > 0) imported++;
      } catch (error) {
        if (!isThisFilesFault(error)) throw error;
        rejected.push(`${file}: ${error.message}`);
      }
    }
    bar.update(1);
  } finally {
    bar.stop();
  }

  for (const line of rejected) console.error(line);
  const unchanged = files.length - imported - rejected.length;
  console.log(`${imported} imported, ${unchanged} unchanged, ${rejected.length} rejected`);
  if (rejected.length > 0) process.exitCode = 1;
}
