// Runs a command with TEST_DATABASE_URL set, starting a throwaway PostgreSQL unless it already is.
import { spawnSync } from 'node:child_process';

import { startPostgres } from './postgres';

const [command = '', ...args] = process.argv.slice(2);
const postgres = process.env.TEST_DATABASE_URL ? undefined : await startPostgres();
// Ctrl-C reaches the command too. Outliving it lets us clean up.
process.on('SIGINT', () => undefined);
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { TEST_DATABASE_URL: postgres?.url, ...process.env },
});
postgres?.remove();
process.exitCode = status ?? 1;
