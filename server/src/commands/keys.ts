import { existsSync } from 'node:fs';

import { newKeySet, publicKeyPem, readKeyFile, writeKeyFile } from '../platform/keyFile';
import { SetupError } from '../platform/setupError';

function findKey(path: string, id: string | undefined) {
  const sets = readKeyFile(path);
  const wanted = id === undefined ? sets[0] : sets.find(set => set.id === id);
  if (!wanted) throw new SetupError(`${path} has no key ${String(id)}.`);
  return { wanted, others: sets.filter(set => set !== wanted) };
}

export function createKeys(path: string): void {
  if (existsSync(path)) throw new SetupError(`${path} exists. To rotate, use "keys add".`);
  writeKeyFile(path, [newKeySet()]);
  console.log(`Wrote ${path}. Back it up: contracts cannot be read without it.`);
}

/** The new key is not yet used, so that every node can learn to read it first. */
export function addKey(path: string): void {
  const set = newKeySet();
  writeKeyFile(path, [...readKeyFile(path), set]);
  console.log(set.id);
}

export function useKey(path: string, id: string): void {
  const { wanted, others } = findKey(path, id);
  writeKeyFile(path, [wanted, ...others]);
  console.log(`Key ${id} is used for anything new once the nodes restart.`);
}

export function printPublicKey(path: string, id?: string): void {
  process.stdout.write(publicKeyPem(findKey(path, id).wanted));
}
