import { execFile } from 'node:child_process';
import { type KeyObject, verify } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const SIGNATURE_BYTES = 64;

/** A raw GOST R 34.10-2012 (256) signature of the UTF-8 text, in OpenSSL's byte order. */
export type Sign = (text: string, signal?: AbortSignal) => Promise<Buffer>;

export type Verify = (text: string, signature: Buffer) => boolean;

export function rsaVerifier(publicKey: KeyObject): Verify {
  return (text, signature) => verify('RSA-SHA256', Buffer.from(text), publicKey, signature);
}

interface SigningProgram {
  /** The program and its arguments. It reads the file `{in}` and writes the file `{out}`. */
  command: readonly [string, ...string[]];
  /** CryptoPro writes the signature's bytes in the opposite order to OpenSSL. */
  reversed: boolean;
}

/** Signs through files, which OpenSSL and CryptoPro both take. No shell is involved. */
export function programSigner({ command: [program, ...args], reversed }: SigningProgram): Sign {
  return async (text, signal) => {
    const folder = await mkdtemp(join(tmpdir(), 'portal-signing-'));
    const input = join(folder, 'text');
    const output = join(folder, 'signature');
    try {
      await writeFile(input, text);
      const filled = args.map(arg => arg.replace('{in}', input).replace('{out}', output));
      await promisify(execFile)(program, filled, { signal }).catch((error: unknown) => {
        // Node's message repeats the arguments, and the key's password may be among them.
        const code = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
        throw new Error(`The signing program failed with code ${code}`);
      });
      const signature = await readFile(output);
      if (signature.length !== SIGNATURE_BYTES) {
        throw new Error(
          `The signing program wrote ${signature.length} bytes, not ${SIGNATURE_BYTES}`,
        );
      }
      return reversed ? signature.reverse() : signature;
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  };
}
