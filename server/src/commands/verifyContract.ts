import { createPublicKey, type KeyObject } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { carWithYear } from '@car-marketplace/contract/garage/records';
import { displayPhone } from '@car-marketplace/contract/phone';

import { en } from '../loans/contract/figures';
import { verifyEvidence } from '../loans/evidenceFile';
import { SetupError } from '../platform/setupError';

async function readPublicKey(path: string): Promise<KeyObject> {
  const pem = await readFile(path, 'utf8');
  try {
    return createPublicKey(pem);
  } catch {
    throw new SetupError(`${path} is not a public key in PEM.`);
  }
}

/** Names come from outside, and must not steer the terminal. */
function printable(line: string): string {
  return line.replace(/\p{Cc}/gu, ' ');
}

export async function verifyContract(file: string, options: { key: string; pdf?: string }) {
  const publicKey = await readPublicKey(options.key);
  const jws = (await readFile(file, 'utf8')).trimEnd();
  const { facts, pdf, keyId } = await verifyEvidence(jws, publicKey).catch((error: unknown) => {
    const why = error instanceof Error ? error.message : String(error);
    throw new SetupError(printable(`NOT VALID: ${file}: ${why}.`));
  });
  if (options.pdf) await writeFile(options.pdf, pdf, { flag: 'wx', mode: 0o600 });

  const { contract, signer, offer, car } = facts;
  const lines = [
    `VALID: contract ${contract.number}, signed at ${facts.signedAt}`,
    `  Borrower  ${signer.fullName}, ${displayPhone(facts.phone)}`,
    `  Lender    ${offer.bank}`,
    `  Loan      ${en.rub(offer.amountRub)} at ${en.percent(offer.ratePct)} for ${offer.termMonths} months`,
    `  Car       ${carWithYear(car)}, VIN ${car.vin}`,
    `  SHA-256   ${contract.sha256}`,
    `  Key       ${keyId ?? 'unnamed'}`,
  ];
  console.log(lines.map(printable).join('\n'));
}
