import { createHash, type KeyObject } from 'node:crypto';

import { loanApplication, loanOffer } from '@car-marketplace/contract/loans/records';
import { CompactSign, compactVerify } from 'jose';
import { z } from 'zod';

import type { EvidenceKey } from '../platform/keyring';
import { signingTrail } from './dossier';

const ALGORITHM = 'EdDSA';
const SIGNATURE = /\.([\w-]{86})$/;

const evidence = signingTrail.extend({
  version: z.literal(1),
  applicationId: z.string(),
  signedAt: z.string(),
  signer: z.object({ fullName: z.string(), portalSubject: z.string() }),
  car: loanApplication.shape.car.omit({ picture: true }),
  offer: loanOffer,
  contract: z.object({ number: z.string(), sha256: z.string(), pdfBase64: z.string() }),
});
type Evidence = z.infer<typeof evidence>;

export function sha256Of(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** A compact JWS. Ed25519 is deterministic, so under one key the file is always the same. */
export function signEvidence(facts: Evidence, key: EvidenceKey) {
  return new CompactSign(Buffer.from(JSON.stringify(evidence.parse(facts))))
    .setProtectedHeader({ alg: ALGORITHM, kid: key.keyId })
    .sign(key.privateKey);
}

/** The last character of a signature has spare bits, which a decoder would let anyone change. */
function isCanonical(jws: string): boolean {
  const signature = SIGNATURE.exec(jws)?.[1] ?? '';
  return (
    signature !== '' && Buffer.from(signature, 'base64url').toString('base64url') === signature
  );
}

/** Needs no server or database. Throws an error that says what is wrong. */
export async function verifyEvidence(jws: string, publicKey: KeyObject) {
  if (!isCanonical(jws)) throw new Error('it does not end in an Ed25519 signature');
  const { payload, protectedHeader } = await compactVerify(jws, publicKey, {
    algorithms: [ALGORITHM],
  });
  const facts = evidence.parse(JSON.parse(Buffer.from(payload).toString()));
  const pdf = Buffer.from(facts.contract.pdfBase64, 'base64');
  const { sha256 } = facts.contract;
  if (sha256Of(pdf) !== sha256) throw new Error('the contract does not match its hash');
  if (!facts.attempts.some(({ right, contractSha256 }) => right && contractSha256 === sha256)) {
    throw new Error('no right code was entered for this contract');
  }
  return { facts, pdf, keyId: protectedHeader.kid };
}
