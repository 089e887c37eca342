import { createPublicKey, generateKeyPairSync, randomBytes } from 'node:crypto';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import { z } from 'zod';

import { SetupError } from './setupError';

const keySet = z.object({
  id: z.string().regex(/^[\da-f]{8}$/),
  /** The root of the keys that encrypt, hash and sign tokens. */
  secret: z.base64().length(44),
  /** An Ed25519 private key in PEM, which signs evidence. */
  evidenceKey: z.string(),
});
export type KeySet = z.infer<typeof keySet>;

const keyFile = z.tuple([keySet], keySet);
/** The first set is used for anything new. The others still read what they made. */
export type KeySets = z.infer<typeof keyFile>;

export function newKeySet(): KeySet {
  const { privateKey } = generateKeyPairSync('ed25519');
  return {
    id: randomBytes(4).toString('hex'),
    secret: randomBytes(32).toString('base64'),
    evidenceKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

export function publicKeyPem({ evidenceKey }: KeySet): string {
  return createPublicKey(evidenceKey).export({ type: 'spki', format: 'pem' }).toString();
}

export function readKeyFile(path: string): KeySets {
  try {
    return keyFile.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch {
    // The parser's own message may quote the file.
    throw new SetupError(`${path} is not a readable key file. Make one with "keys create".`);
  }
}

/** Replaces the file in one step, because half a key file would lose the data it protects. */
export function writeKeyFile(path: string, sets: KeySet[]): void {
  writeFileSync(`${path}.new`, JSON.stringify(sets, null, 2), { mode: 0o600, flush: true });
  renameSync(`${path}.new`, path);
}
