import type { ScheduleRow } from '@car-marketplace/contract/loans/records';
import { moscowDate, scheduleOf } from '@car-marketplace/contract/loans/schedule';

import { found, Refusal } from '../platform/refusal';
import type { Loan, StoredContract, StoredOffer } from './tables';

/** The chosen offer and its contract. */
export interface Selection {
  offer: StoredOffer;
  contract: StoredContract;
}

export function offerOf({ offers }: Loan, offerId: string | null): StoredOffer {
  return found(
    offers.find(({ id }) => id === offerId?.toLowerCase()),
    'offer',
  );
}

export function selectionOf(loan: Loan): Selection {
  return { contract: found(loan.contract, 'contract'), offer: offerOf(loan, loan.selectedOfferId) };
}

/** Its due dates count from its date, so it can be signed on that day only. */
export function requireTodaysContract({ contract }: Selection, now: Date): void {
  if (contract.date === moscowDate(now)) return;
  throw new Refusal(
    'contract_outdated',
    'The contract is of an earlier day. Select the offer again.',
  );
}

export function offerSchedule(loan: Loan, offerId: string, now: Date): ScheduleRow[] {
  const offer = offerOf(loan, offerId);
  const contract = offer.id === loan.selectedOfferId ? loan.contract : null;
  return scheduleOf(offer, contract?.date ?? moscowDate(now));
}
