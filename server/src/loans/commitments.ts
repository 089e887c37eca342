import { moscowDate } from '@car-marketplace/contract/loans/schedule';
import { and, eq, inArray, or, sql } from 'drizzle-orm';

import type { VerifiedPerson } from '../identity/person';
import { prepared } from '../platform/database/prepared';
import { isAnyOf } from '../platform/database/queries';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import type { Step } from './steps';
import { type Loan, loans } from './tables';

const PERSON = 'borrower';

interface Commitments {
  /** Monthly payments on the loans signed here that are still running. */
  monthlyRub: number;
  awaitsHandover: boolean;
}

export function personHashOf({ config, keys }: Platform, person: VerifiedPerson): string | null {
  return config.onePendingHandoverPerPerson ? keys.hash(PERSON, person.portalSubject) : null;
}

const signedLoans = prepared('signed_loans_of_person', db =>
  db
    .select({ contract: loans.contract, handoverStatus: loans.handoverStatus })
    .from(loans)
    .where(
      and(
        or(
          eq(loans.userId, sql.placeholder('userId')),
          isAnyOf(loans.personHash, sql.placeholder('personHashes')),
        ),
        inArray(loans.handoverStatus, ['pending', 'completed']),
      ),
    ),
);

/** What the account, and the same person under any other account, has already signed. */
export async function commitmentsOf(step: Step, person: VerifiedPerson): Promise<Commitments> {
  const { platform, tx, now, loan } = step;
  const personHashes = platform.keys.allHashes(PERSON, person.portalSubject);
  const signed = await signedLoans(tx).execute({ userId: loan.userId, personHashes });
  const today = moscowDate(now);
  const payments = signed.map(({ contract }) =>
    contract && contract.lastPaymentDate >= today ? contract.monthlyRub : 0,
  );
  return {
    monthlyRub: payments.reduce((sum, payment) => sum + payment, 0),
    awaitsHandover: signed.some(({ handoverStatus }) => handoverStatus === 'pending'),
  };
}

/** Offers made before another loan was signed understate the debt burden. */
export function requireCurrentOffers(loan: Loan, { monthlyRub }: Commitments): void {
  if (monthlyRub <= loan.committedRub) return;
  throw new Refusal(
    'offers_outdated',
    'You have signed another loan since. Submit the form again.',
  );
}

export function handoverPending(): Refusal {
  return new Refusal('handover_pending', 'Another signed loan still awaits its handover');
}
