import { randomBytes, type X509Certificate } from 'node:crypto';

import { bytesToNumberBE, bytesToNumberLE, numberToBytesBE } from '@noble/curves/utils.js';
import gost from 'node-gost-crypto';

import { type GostCurve, gostCurve } from './gostCurves';
import { SIGNATURE_BYTES, type Sign, type Verify } from './signing';

// The equations are RFC 7091's. node-gost-crypto has them too, but its arithmetic throws for about
// one signature in 2,000, so it only hashes and reads certificates.

const DIGEST = { name: 'GOST R 34.11', version: 2012, length: 256 };
const NUMBER_BYTES = 32;

/** A Buffer may be a slice of a shared pool, and the library wants memory of its own. */
function owned(bytes: Uint8Array): ArrayBuffer {
  return Uint8Array.from(bytes).buffer;
}

function digest(bytes: Uint8Array): Buffer {
  return Buffer.from(gost.gostEngine.getGostDigest(DIGEST).digest(owned(bytes)));
}

/** GOST R 34.11-2012 (256) in upper-case hex, which is how the portal names a certificate. */
export function gostHash(bytes: Uint8Array): string {
  return digest(bytes).toString('hex').toUpperCase();
}

function scalarOf({ Fn }: GostCurve, text: string): bigint {
  return Fn.create(bytesToNumberLE(digest(Buffer.from(text)))) || 1n;
}

/** A signature is s and then r, both big-endian: OpenSSL's order, which is the portal's. */
function verifier(curve: GostCurve, publicKey: GostCurve['BASE']): Verify {
  const { Fn, BASE } = curve;
  return (text, signature) => {
    if (signature.length !== SIGNATURE_BYTES) return false;
    const s = bytesToNumberBE(signature.subarray(0, NUMBER_BYTES));
    const r = bytesToNumberBE(signature.subarray(NUMBER_BYTES));
    if (!Fn.isValidNot0(s) || !Fn.isValidNot0(r)) return false;
    const v = Fn.inv(scalarOf(curve, text));
    const point = BASE.multiplyUnsafe(Fn.mul(s, v)).subtract(
      publicKey.multiplyUnsafe(Fn.mul(r, v)),
    );
    return Fn.create(point.x) === r;
  };
}

export function gostVerifier(certificate: X509Certificate): Verify {
  const { algorithm, subjectPublicKey } = new gost.gostCrypto.cert.X509(owned(certificate.raw))
    .subjectPublicKeyInfo;
  const curve = gostCurve(algorithm.namedCurve);
  // The key's x and y, both little-endian, follow the header of a DER octet string.
  const key = new Uint8Array(subjectPublicKey.slice(-2 * NUMBER_BYTES));
  const x = bytesToNumberLE(key.subarray(0, NUMBER_BYTES));
  const y = bytesToNumberLE(key.subarray(NUMBER_BYTES));
  const publicKey = curve.fromAffine({ x, y });
  publicKey.assertValidity();
  return verifier(curve, publicKey);
}

/** A throwaway key in code that is not certified, so it serves the demo only. */
export function generateGostKey(): { sign: Sign; verify: Verify; hash: string } {
  const curve = gostCurve('S-256-A');
  const { Fn, BASE } = curve;
  const randomScalar = () => Fn.create(bytesToNumberBE(randomBytes(2 * NUMBER_BYTES)));
  const privateKey = randomScalar();
  const publicKey = BASE.multiply(privateKey);
  return {
    sign(text) {
      const k = randomScalar();
      const r = Fn.create(BASE.multiply(k).x);
      const s = Fn.create(r * privateKey + k * scalarOf(curve, text));
      return Promise.resolve(
        Buffer.concat([s, r].map(half => numberToBytesBE(half, NUMBER_BYTES))),
      );
    },
    verify: verifier(curve, publicKey),
    hash: gostHash(publicKey.toBytes()),
  };
}
