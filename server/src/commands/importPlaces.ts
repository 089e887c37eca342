import { readFile, stat } from 'node:fs/promises';

import { placeEndpoints } from '@car-marketplace/contract/road/endpoints';
import { MAX_PLACES_FILE_BYTES } from '@car-marketplace/contract/road/records';

import { SetupError } from '../platform/setupError';
import { connectAsOperator } from './operatorClient';

export async function runImportPlaces(
  path: string,
  { attribution }: { attribution?: string },
): Promise<void> {
  if ((await stat(path)).size > MAX_PLACES_FILE_BYTES) {
    throw new SetupError(`${path} is over ${MAX_PLACES_FILE_BYTES / 2 ** 20} MB. Split it.`);
  }
  const call = await connectAsOperator();
  const { created, updated, unchanged, rejected } = await call(placeEndpoints.import, {
    query: { attribution },
    body: await readFile(path),
  });
  for (const { row, reason } of rejected) console.error(`Feature ${row}: ${reason}`);
  console.log(
    `${created} created, ${updated} updated, ${unchanged} unchanged, ${rejected.length} rejected`,
  );
  if (rejected.length > 0) process.exitCode = 1;
}
