import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, closeSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import { freePort } from '../../../scripts/postgres';

export const FROM_SOURCE = [process.execPath, '--import', 'tsx', resolve('server/src/cli.ts')];
export const BUILT = [process.execPath, resolve('dist/cli.js')];

const START_WAIT_MS = 360_000;

type Settings = Record<string, string | number>;

/** The real `car-marketplace` program, with only these settings. */
export function commandLine([program = '', ...prefix]: string[], settings: Settings, cwd?: string) {
  const optionsWith = (more?: Settings) => ({
    cwd,
    env: { PATH: process.env.PATH, ...settings, ...more },
  });
  return {
    /** Resolves to what it printed. Rejects, with `stderr`, if it failed. */
    async run(args: string[], more?: Settings) {
      const { stdout } = await promisify(execFile)(
        program,
        [...prefix, ...args],
        optionsWith(more),
      );
      return stdout;
    },

    /**
     * Starts `demo` or `serve`, on a free port unless `PORT` is given, and waits until it is ready.
     * With `logPath`, its log goes there rather than to `output`.
     */
    async start(args: string[], more: Settings = {}, logPath?: string) {
      const port = more.PORT ?? (await freePort());
      const log = logPath ? openSync(logPath, 'a') : 'pipe';
      const child = spawn(program, [...prefix, ...args], {
        ...optionsWith({ ...more, PORT: port }),
        stdio: ['ignore', log, 'pipe'],
      });
      if (log !== 'pipe') closeSync(log);
      const exited = once(child, 'exit');
      const node = {
        url: `http://127.0.0.1:${port}`,
        port,
        pid: child.pid,
        output: '',
        /** Resolves to the exit code. */
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
          child.kill(signal);
          return (await exited)[0];
        },
      };
      for (const stream of [child.stdout, child.stderr])
        stream?.on('data', text => (node.output += text));

      const deadline = Date.now() + START_WAIT_MS;
      while (child.exitCode === null && Date.now() < deadline) {
        if ((await fetch(`${node.url}/health`).catch(() => null))?.ok) return node;
        await delay(100);
      }
      await node.stop('SIGKILL');
      throw new Error(`${args[0]} did not start:\n${node.output}`);
    },
  };
}
