import type { HistoryChange, HistoryEvent } from '@car-marketplace/contract/history/records';
import type { ContractTerm } from '@car-marketplace/contract/loans/records';
import { eq } from 'drizzle-orm';

import { cars } from '../catalog/tables';
import { historyChanges } from '../history/changes';
import { readReport } from '../history/reading';
import { onlyRow } from '../platform/database/queries';
import type { Download } from '../platform/http/replies';
import { keyIdOf } from '../platform/keyring';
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

function latestContract(loan: Loan) {
  return eq(loanContracts.number, selectionOf(loan).contract.number);
}

async function contractPdf({ db, keys }: Platform, loan: Loan): Promise<Buffer> {
  const { number, sealedPdf } = loanContracts;
  const rows = await db
    .select({ number, sealedPdf })
    .from(loanContracts)
    .where(latestContract(loan));
  const stored = found(rows[0], 'contract');
  return keys.open(stored.sealedPdf, `contract:${stored.number}`);
}

export async function contractContents({ db }: Platform, loan: Loan) {
  const { terms, history } = loanContracts;
  const rows = await db.select({ terms, history }).from(loanContracts).where(latestContract(loan));
  return found(rows[0], 'contract');
}

function fileName(kind: string, loan: Loan, extension: string): string {
  return `${kind}-${selectionOf(loan).contract.number.replace('/', '-')}.${extension}`;
}

export async function contractFile(platform: Platform, loan: Loan): Promise<Download> {
  return { bytes: await contractPdf(platform, loan), fileName: fileName('contract', loan, 'pdf') };
}

export async function changesSinceContract(
  platform: Platform,
  loan: Loan,
): Promise<HistoryChange[]> {
  const { db, clock } = platform;
  const { history: timeline } = await contractContents(platform, loan);
  const car = onlyRow(await db.select().from(cars).where(eq(cars.id, loan.carId)));
  return historyChanges({ timeline }, await readReport(db, car, clock.now()));
}

/** Made from what the signature froze, and signed with the key of that day, so it never changes. */
export async function evidenceFile(platform: Platform, loan: Loan): Promise<Download> {
  const signedAt = found(signedAtOf(loan), 'signature');
  const { person, ...trail } = found(openDossier(platform.keys, loan), 'signature');
  const { offer, contract } = selectionOf(loan);
  const key = found(
    loan.sealedDossier && platform.keys.evidenceKey(keyIdOf(loan.sealedDossier)),
    'key',
  );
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
    key,
  );
  return { bytes: jws, fileName: fileName('evidence', loan, 'jws') };
}
