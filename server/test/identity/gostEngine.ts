import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const hasGostEngine = spawnSync('openssl', ['engine', 'gost']).status === 0;

export function openssl(command: string, ...args: string[]) {
  return execFileSync('openssl', [command, '-engine', 'gost', ...args], { stdio: 'pipe' });
}

/** A GOST key and its self-signed certificate, and the command that signs with them. */
export function createGostCredentials(folder: string, name: string, curve = 'A') {
  const key = join(folder, `${name}.key`);
  const certificate = join(folder, `${name}.pem`);
  openssl('genpkey', '-algorithm', 'gost2012_256', '-pkeyopt', `paramset:${curve}`, '-out', key);
  openssl('req', '-new', '-x509', '-key', key, '-subj', `/CN=${name}`, '-out', certificate);
  const signing = ['-engine', 'gost', '-md_gost12_256', '-sign', key, '-out', '{out}', '{in}'];
  return { certificate, command: ['openssl', 'dgst', ...signing] };
}
