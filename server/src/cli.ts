#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';

import { description, version } from '../../package.json';
import { SetupError } from './platform/setupError';

const MAX_DEMO_CARS = 500_000;

function carCount(typed: string): number {
  if (/^\d+$/.test(typed) && Number(typed) <= MAX_DEMO_CARS) return Number(typed);
  throw new InvalidArgumentError(`Give a whole number up to ${MAX_DEMO_CARS}.`);
}

// Each command loads only its own code, so that the small ones start at once.
const program = new Command('car-marketplace').description(description).version(version);

program
  .command('demo')
  .description('serve the app with demo data; reads PORT, HOST, DATA_DIR and DATABASE_URL')
  .option('--cars <count>', 'how many cars to seed at the first start', carCount, 20_500)
  .option('--in-memory', 'keep nothing on disk')
  .action(async (options: { cars: number; inMemory?: boolean }) => {
    await (await import('./commands/demo')).runDemo(options);
  });

program
  .command('import-history')
  .description('send Avtocod JSON reports to the running server')
  .argument('<paths...>', 'report files, or folders of them')
  .option('--vin <vin>', 'the VIN, for a report that states none and is not named VIN.json')
  .action(async (paths: string[], options: { vin?: string }) => {
    await (await import('./commands/importHistory')).runImportHistory(paths, options);
  });

try {
  await program.parseAsync();
} catch (error) {
  // A system error (a missing file, a port in use) names its own cause.
  const isForUser = error instanceof SetupError || (error instanceof Error && 'syscall' in error);
  console.error(isForUser ? error.message : error);
  process.exit(1);
}
