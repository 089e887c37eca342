import { moscowDate } from '@car-marketplace/contract/loans/schedule';
import { and, eq, inArray, or } from 'drizzle-orm';

import type { VerifiedPerson } from '../identity/person';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import type { Step } from './steps';
import { type Loan, loans } from './tables';

const PERSON = 'borrower';

export interface Commitments {
  /** Monthly payments on the loans signed here that are still running. */
  monthlyRub: number;
  awaitsHandover: boolean;
}

export function personHashOf({ config, keys }: Platform, person: VerifiedPerson): string | null {
  return config.onePendingHandoverPerPerson ? keys.hash(PERSON, person.portalSubject) : null;
}

/** What the account, and the same person under any other account, has already signed. */
export async function commitmentsOf(step: Step, person: VerifiedPerson): Promise<Commitments> {
  const { platform, tx, now, loan } = step;
  const samePerson = inArray(
    loans.personHash,
    platform.keys.allHashes(PERSON, person.portalSubject),
  );
  const signed = await tx
    .select({ contract: loans.contract, handoverStatus: loans.handoverStatus })
    .from(loans)
    .where(
      and(
        or(eq(loans.userId, loan.userId), samePerson),
        inArray(loans.handoverStatus, ['pending', 'completed']),
      ),
    );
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
