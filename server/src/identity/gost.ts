import type { X509Certificate } from 'node:crypto';

import gost from 'node-gost-crypto';

import { SIGNATURE_BYTES, type Sign, type Verify } from './signing';

const DIGEST = { name: 'GOST R 34.11', version: 2012, length: 256 };
const CRYPTOPRO_A_CURVE = 'S-256-A';
const PUBLIC_KEY_BYTES = 64;

function scheme(namedCurve = CRYPTOPRO_A_CURVE) {
  return gost.gostEngine.getGostSign({
    name: 'GOST R 34.10',
    version: 2012,
    length: 256,
    mode: 'SIGN',
    namedCurve,
    // Gives signatures OpenSSL's byte order, which is the portal's. The default is its reverse.
    procreator: 'CP',
    hash: DIGEST,
  });
}

/** A Buffer may be a slice of a shared pool, and the library wants memory of its own. */
function owned(bytes: Uint8Array): ArrayBuffer {
  return Uint8Array.from(bytes).buffer;
}

function verifier(publicKey: ArrayBuffer, curve?: string): Verify {
  return (text, signature) =>
    signature.length === SIGNATURE_BYTES &&
    scheme(curve).verify(publicKey, owned(signature), owned(Buffer.from(text)));
}

/** GOST R 34.11-2012 (256) in upper-case hex, which is how the portal names a certificate. */
export function gostHash(bytes: Uint8Array): string {
  const digest = gost.gostEngine.getGostDigest(DIGEST).digest(owned(bytes));
  return Buffer.from(digest).toString('hex').toUpperCase();
}

export function gostVerifier(certificate: X509Certificate): Verify {
  const { algorithm, subjectPublicKey } = new gost.gostCrypto.cert.X509(owned(certificate.raw))
    .subjectPublicKeyInfo;
  // The key's bytes follow the header of a DER octet string.
  return verifier(subjectPublicKey.slice(-PUBLIC_KEY_BYTES), algorithm.namedCurve);
}

/** A throwaway key in a library that is not certified, so it serves the demo only. */
export function generateGostKey(): { sign: Sign; verify: Verify; hash: string } {
  const { privateKey, publicKey } = scheme().generateKey();
  return {
    sign: text => Promise.resolve(Buffer.from(scheme().sign(privateKey, owned(Buffer.from(text))))),
    verify: verifier(publicKey),
    hash: gostHash(new Uint8Array(publicKey)),
  };
}
