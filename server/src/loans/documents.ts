import type { HistoryChange, HistoryEvent } from '@car-marketplace/contract/history/records';
import type { ContractTerm } from '@car-marketplace/contract/loans/records';
import { eq } from 'drizzle-orm';

import { cars } from '../catalog/tables';
import { historyChanges } from '../history/changes';
import { readReport } from '../history/reading';
import { onlyRow } from '../platform/database/queries';
import type { Download } from '../platform/http/replies';
import type { Platform } from '../platform/platform';
import { found } from '../platform/refusal';
import { fullNameOf, openDossier } from './dossier';
import { signEvidence } from './evidenceFile';
import { signedAtOf } from './presenting';
import { selectionOf } from './selection';
import type { Step } from './steps';
import { type Loan, loanContracts } from './tables';

interface DrawnContract {
  number: string;
  pdf: Buffer;
  terms: ContractTerm[];
  history: HistoryEvent[];
}

export async function storeContract({ platform, tx, loan }: Step, { pdf, ...rest }: DrawnContract) {
  const sealedPdf = platform.keys.seal(pdf, `contract:${rest.number}`);
  await tx.insert(loanContracts).values({ ...rest, loanId: loan.id, sealedPdf });
}

/** One column of the latest contract, so that reading its terms does not fetch the PDF. */
async function contractPart<K extends 'sealedPdf' | 'terms' | 'history'>(
  { db }: Platform,
  loan: Loan,
  part: K,
) {
  const [row] = await db
    .select({ value: loanContracts[part] })
    .from(loanContracts)
    .where(eq(loanContracts.number, selectionOf(loan).contract.number));
  return found(row, 'contract').value;
}

async function contractPdf(platform: Platform, loan: Loan): Promise<Buffer> {
  const sealed = await contractPart(platform, loan, 'sealedPdf');
  return platform.keys.open(sealed, `contract:${selectionOf(loan).contract.number}`);
}

function fileName(kind: string, loan: Loan, extension: string): string {
  return `${kind}-${selectionOf(loan).contract.number.replace('/', '-')}.${extension}`;
}

export async function contractFile(platform: Platform, loan: Loan): Promise<Download> {
  return { bytes: await contractPdf(platform, loan), fileName: fileName('contract', loan, 'pdf') };
}

export function contractTerms(platform: Platform, loan: Loan): Promise<ContractTerm[]> {
  return contractPart(platform, loan, 'terms');
}

export async function changesSinceContract(
  platform: Platform,
  loan: Loan,
): Promise<HistoryChange[]> {
  const { db, clock } = platform;
  const timeline = await contractPart(platform, loan, 'history');
  const car = onlyRow(await db.select().from(cars).where(eq(cars.id, loan.carId)));
  return historyChanges({ timeline }, await readReport(db, car, clock.now()));
}

/** Made from what the signature froze: the sealed dossier and the sealed contract. */
export async function evidenceFile(platform: Platform, loan: Loan): Promise<Download> {
  const signedAt = found(signedAtOf(loan), 'signature');
  const { person, ...trail } = found(openDossier(platform.keys, loan), 'signature');
  const { offer, contract } = selectionOf(loan);
  const pdf = await contractPdf(platform, loan);
  const jws = await signEvidence(
    {
      ...trail,
      version: 1,
      applicationId: loan.id,
      signedAt,
      signer: { fullName: fullNameOf(person), portalSubject: person.portalSubject },
      car: loan.car,
      offer,
      contract: { ...contract, pdfBase64: pdf.toString('base64') },
    },
    platform.keys.evidence,
  );
  return { bytes: jws, fileName: fileName('evidence', loan, 'jws') };
}
