import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import { dealershipEndpoints } from '@car-marketplace/contract/dealerships/endpoints';
import type { Dealership } from '@car-marketplace/contract/dealerships/records';
import { stockEndpoints } from '@car-marketplace/contract/stock/endpoints';
import { MAX_STOCK_FILE_BYTES, type ImportReport } from '@car-marketplace/contract/stock/records';

import { SetupError } from '../platform/setupError';
import { nameKey } from '../reference/words';
import { connectAsOperator } from './operatorClient';
import { progressBar } from './progress';

const POLL_MS = 300;

export interface ImportStockOptions {
  dealership?: string;
  feed?: string;
  dryRun?: boolean;
}

export async function runImportStock(path: string, options: ImportStockOptions): Promise<void> {
  if ((await stat(path)).size > MAX_STOCK_FILE_BYTES) {
    throw new SetupError(`${path} is over ${MAX_STOCK_FILE_BYTES / 1024 / 1024} MB. Split it.`);
  }
  const body = await readFile(path);
  const call = await connectAsOperator();
  const dealership = choose((await call(dealershipEndpoints.list)).items, options.dealership);

  const importId = randomUUID();
  const query = {
    dealershipId: dealership.id,
    feed: options.feed,
    dryRun: options.dryRun,
    importId,
  };
  const bar = progressBar(options.dryRun ? 'Checking' : 'Importing');
  let share = 0;
  bar.update(share);
  const polling = setInterval(() => {
    if (share < 1) bar.update(share);
    call(stockEndpoints.progress, { params: { id: importId } }).then(
      progress => (share = progress.share),
      // The import's own request reports whatever is wrong.
      () => undefined,
    );
  }, POLL_MS);
  try {
    const report = await call(stockEndpoints.import, { query, body });
    bar.update(1);
    printReport(report, dealership, options);
  } finally {
    clearInterval(polling);
    bar.stop();
  }
}

function choose(dealerships: Dealership[], wanted = ''): Dealership {
  const exact = dealerships.find(({ id, name }) => id === wanted || name === wanted);
  const [match, another] = dealerships.filter(({ name }) =>
    nameKey(name).includes(nameKey(wanted)),
  );
  const chosen = exact ?? (another ? undefined : match);
  if (chosen) return chosen;
  if (dealerships.length === 0) throw new SetupError('There is no dealership yet. Add one first.');
  const choices = dealerships.map(({ id, name }) => `\n  ${id}  ${name}`).join('');
  throw new SetupError(`Give --dealership an id, or a part of one name:${choices}`);
}

function printReport(report: ImportReport, { name }: Dealership, { dryRun }: ImportStockOptions) {
  const { created, updated, unchanged, unlisted, rejected, warnings } = report;
  for (const { row, line, reason } of rejected) console.log(`Car ${row}, line ${line}: ${reason}`);
  for (const warning of warnings) console.log(warning);
  console.log(
    `${name}: ${created} created, ${updated} updated, ${unchanged} unchanged, ` +
      `${unlisted} unlisted, ${rejected.length} rejected.`,
  );
  if (dryRun) console.log('This was a dry run: nothing was stored.');
}
