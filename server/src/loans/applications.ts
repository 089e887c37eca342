import { isOpen, type LoanEvent } from '@car-marketplace/contract/loans/records';
import { and, desc, eq, isNotNull } from 'drizzle-orm';

import { lockCar } from '../catalog/holds';
import { lockReport } from '../history/reading';
import { onlyRow } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { blockOf, carRefusal, financedCarOf } from './eligibility';
import { closeHandover } from './handover';
import { ownedBy, takeStep } from './steps';
import { IS_OPEN, type Loan, loanEvents, loans } from './tables';
import { asOf, expire, hasLapsed, lapseFrom, recordLapse } from './transitions';

const LISTED_APPLICATIONS = 100;

async function previousAnswers(tx: Transaction, userId: string, carId: string) {
  const [last] = await tx
    .select({ answers: loans.answers, carId: loans.carId })
    .from(loans)
    .where(and(eq(loans.userId, userId), isNotNull(loans.answers)))
    .orderBy(desc(loans.serial))
    .limit(1);
  if (!last?.answers) return null;
  const { downPaymentRub, termMonths, ...aboutBuyer } = last.answers;
  return last.carId === carId ? last.answers : aboutBuyer;
}

/** A new draft, or the buyer's open application for this car. */
export function startApplication(platform: Platform, { userId }: Caller, carId: string) {
  return platform.transaction(async (tx): Promise<Loan> => {
    const car = await lockCar(tx, carId);
    const now = platform.clock.now();
    const block = blockOf(car, await lockReport(tx, car, now));
    if (block) throw carRefusal(block);

    const [open] = await tx
      .select()
      .from(loans)
      .where(and(eq(loans.carId, car.id), eq(loans.userId, userId), IS_OPEN))
      .for('no key update');
    if (open && !hasLapsed(open, now)) return open;
    if (open) await recordLapse(tx, open);

    const draft = {
      userId,
      carId: car.id,
      dealershipId: car.dealershipId,
      car: financedCarOf(car, platform.config),
      status: 'draft',
      previousAnswers: await previousAnswers(tx, userId, car.id),
      createdAt: now,
      lapsesAt: lapseFrom(now),
    } as const;
    const loan = onlyRow(await tx.insert(loans).values(draft).returning());
    await tx.insert(loanEvents).values({ loanId: loan.id, type: 'started', at: now });
    return loan;
  });
}

/** Newest first. However many drafts there are, they never push a signed loan off the list. */
export async function listApplications({ db, clock }: Platform, { userId }: Caller) {
  const rows = await db
    .select()
    .from(loans)
    .where(eq(loans.userId, userId))
    .orderBy(desc(eq(loans.status, 'signed')), desc(loans.serial))
    .limit(LISTED_APPLICATIONS);
  return rows.sort((a, b) => b.serial - a.serial).map(loan => asOf(loan, clock.now()));
}

export async function timelineOf({ db }: Platform, loan: Loan): Promise<LoanEvent[]> {
  const logged = await db
    .select()
    .from(loanEvents)
    .where(eq(loanEvents.loanId, loan.id))
    .orderBy(loanEvents.id);
  const events = logged.map(({ id, type, reason, at }): LoanEvent => ({
    id: String(id),
    type,
    reason,
    at: at.toISOString(),
  }));
  if (loan.reason === 'lapsed' && events.at(-1)?.type !== 'expired') {
    events.push({
      id: 'lapse',
      type: 'expired',
      reason: 'lapsed',
      at: loan.lapsesAt.toISOString(),
    });
  }
  return events;
}

/** Repeating it changes nothing. */
export function withdraw(platform: Platform, caller: Caller, loanId: string): Promise<Loan> {
  return takeStep(platform, ownedBy(caller, loanId), async step => {
    const { tx, now, loan } = step;
    if (loan.reason === 'withdrawn') return loan;
    return isOpen(loan) ? expire(tx, loan, 'withdrawn', now) : closeHandover(step, 'withdrawn');
  });
}
