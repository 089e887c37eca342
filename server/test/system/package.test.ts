import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { version } from '../../../package.json';
import { applyUntil } from '../loans/flow';
import { ok, signInTo } from '../support/client';
import { commandLine } from '../support/command';

const npm = (cwd, ...args) => promisify(execFile)('npm', [...args, '--loglevel=error'], { cwd });

const SOURCES = {
  async 'a tarball'(folder) {
    await npm('.', 'pack', '--pack-destination', folder);
    return join(
      folder,
      (await readdir(folder)).find(name => name.endsWith('.tgz')),
    );
  },
  // What is committed, not the working tree.
  'a git URL': () => `git+${pathToFileURL('.').href}`,
};

describe('the package, installed outside the checkout', () => {
  it.each(Object.keys(SOURCES))('serves the app and signs a loan, from %s', async source => {
    const folder = await mkdtemp(join(tmpdir(), 'car-marketplace-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', '--prefer-offline', await SOURCES[source](folder));

    const cli = commandLine([join(folder, 'node_modules/.bin/car-marketplace')], {}, folder);
    expect(await cli.run(['--version'])).toBe(`${version}\n`);
    expect(await cli.run(['--help'])).toContain('verify-contract');

    const demo = await cli.start(['demo', '--cars', '50']);
    onTestFinished(() => demo.stop());
    const buyer = await signInTo(demo.url);
    const [, script] = /src="([^"]+\.js)"/.exec(String(await ok(buyer.get('/app/'))));
    expect((await buyer.get(script)).headers.get('content-type')).toContain('javascript');

    const [car] = (await ok(buyer.get('/cars?q=demo&priceMin=2000000&priceMax=2000000'))).items;
    expect((await buyer.get(car.photos[0])).headers.get('content-type')).toBe('image/webp');
    expect((await applyUntil('signed', buyer, car)).status).toBe('signed');
  });
});
