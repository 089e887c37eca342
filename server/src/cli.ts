#!/usr/bin/env node
import { Argument, Command, InvalidArgumentError } from 'commander';

import { description, version } from '../../package.json';
import type { ImportStockOptions } from './commands/importStock';
import { addKey, createKeys, printPublicKey, useKey } from './commands/keys';
import { LOADABLES, type Loadable } from './commands/loadables';
import { Refusal } from './platform/refusal';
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
  .command('serve')
  .description('run a production node; names any setting that is missing')
  .action(async () => (await import('./commands/serve')).runServe());

program
  .command('import-stock')
  .description("send a dealer's Auto.ru XML feed or CSV file to the running server")
  .argument('<file>')
  .option('--dealership <name>', 'its id or a part of its name; needed if there are several')
  .option('--feed <name>', "the file is this feed's whole stock: unlist the cars that it lacks")
  .option('--dry-run', 'report what would change, and store nothing')
  .action(async (path: string, options: ImportStockOptions) => {
    await (await import('./commands/importStock')).runImportStock(path, options);
  });

program
  .command('import-history')
  .description('send Avtocod JSON reports to the running server')
  .argument('<paths...>', 'report files, or folders of them')
  .option('--vin <vin>', 'the VIN, for a report that states none and is not named VIN.json')
  .action(async (paths: string[], options: { vin?: string }) => {
    await (await import('./commands/importHistory')).runImportHistory(paths, options);
  });

program
  .command('import-places')
  .description('send a GeoJSON file of restaurants with parking to the running server')
  .argument('<file>')
  .option('--attribution <text>', "whose data it is, in place of the file's own credit")
  .action(async (path: string, options: { attribution?: string }) => {
    await (await import('./commands/importPlaces')).runImportPlaces(path, options);
  });

program
  .command('verify-contract')
  .description("check a loan's evidence file; needs no server or database")
  .argument('<file>')
  .requiredOption('--key <public>', "a PEM file with the server's public key")
  .option('--pdf <path>', 'also save the signed contract as this new file')
  .action(async (path: string, options: { key: string; pdf?: string }) => {
    await (await import('./commands/verifyContract')).verifyContract(path, options);
  });

program
  .command('load')
  .description('send a JSON file of the company’s own records to the running server')
  .addArgument(new Argument('<kind>').choices(LOADABLES))
  .argument('<file>')
  .action(async (kind: Loadable, file: string) =>
    (await import('./commands/load')).runLoad(kind, file),
  );

const keys = program.command('keys').description('make and rotate the key file');
keys.command('create <file>').description('make a new key file').action(createKeys);
keys.command('add <file>').description('add an unused key and print its id').action(addKey);
keys.command('use <file> <id>').description('use that key for anything new').action(useKey);
keys
  .command('public <file> [id]')
  .description('print the key that verifies evidence')
  .action(printPublicKey);

const staff = program.command('staff').description('give or take staff rights; reads DATABASE_URL');
staff
  .command('add <phone>')
  .action(async (phone: string) => (await import('./commands/staff')).setRole(phone, 'staff'));
staff
  .command('remove <phone>')
  .action(async (phone: string) => (await import('./commands/staff')).setRole(phone, 'client'));

try {
  await program.parseAsync();
} catch (error) {
  // A system error (a missing file, a port in use) names its own cause.
  const isForUser =
    error instanceof SetupError ||
    error instanceof Refusal ||
    (error instanceof Error && 'syscall' in error);
  console.error(isForUser ? error.message : error);
  process.exit(1);
}
