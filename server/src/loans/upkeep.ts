import { carWithYear } from '@car-marketplace/contract/garage/records';
import { ERASE_AFTER_DAYS } from '@car-marketplace/contract/loans/limits';
import { subHours } from 'date-fns';
import { and, eq, inArray, lte, ne, sql } from 'drizzle-orm';

import { accountInUse } from '../auth/erasure';
import { accountErased } from '../auth/events';
import { carsChanged } from '../catalog/events';
import { lockCar } from '../catalog/holds';
import { prepared } from '../platform/database/prepared';
import { isAnyOf } from '../platform/database/queries';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { expiryAfterChange } from './eligibility';
import { AWAITS_ERASURE, IS_OPEN, loanContracts, loans } from './tables';
import { expire, hasLapsed, type LoanChanges, recordLapse } from './transitions';

const BATCH = 200;
const SWEEP_SECONDS = 600;

/** Offers go too, because a debt burden gives the income away. */
const WITHOUT_PERSONAL_DATA = {
  erased: true,
  sealedDossier: null,
  personHash: null,
  answers: null,
  previousAnswers: null,
  offers: [],
  nearestTerms: [],
  committedRub: 0,
  selectedOfferId: null,
  contract: null,
} satisfies LoanChanges;

const openLoansOfCars = prepared('lock_open_loans_of_cars', db =>
  db
    .select()
    .from(loans)
    .where(and(IS_OPEN, isAnyOf(loans.carId, sql.placeholder('carIds'))))
    .for('no key update'),
);

/** Runs on every change to a car, and most cars have no open application: that costs one lookup. */
async function followCars(tx: Transaction, carIds: string[], now: Date): Promise<void> {
  for (const loan of await openLoansOfCars(tx).execute({ carIds })) {
    const reason = expiryAfterChange(loan, await lockCar(tx, loan.carId));
    if (reason && !hasLapsed(loan, now)) await expire(tx, loan, reason, now);
  }
}

async function eraseAllButContracts(tx: Transaction, userId: string): Promise<void> {
  const ofUser = eq(loans.userId, userId);
  const own = await tx
    .select({ id: loans.id, car: loans.car, handover: loans.handoverStatus })
    .from(loans)
    .where(ofUser)
    .for('update');
  const pending = own.find(({ handover }) => handover === 'pending');
  if (pending) throw accountInUse({ kind: 'loan', id: pending.id, car: carWithYear(pending.car) });
  await tx.delete(loans).where(and(ofUser, ne(loans.status, 'signed')));
  await tx.update(loans).set({ answers: null, previousAnswers: null }).where(ofUser);
}

async function recordLapses(tx: Transaction, now: Date): Promise<number> {
  const lapsed = await tx
    .select()
    .from(loans)
    .where(and(IS_OPEN, lte(loans.lapsesAt, now)))
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  for (const loan of lapsed) await recordLapse(tx, loan);
  return lapsed.length;
}

async function eraseEnded(tx: Transaction, now: Date): Promise<number> {
  const due = await tx
    .select({ id: loans.id })
    .from(loans)
    .where(and(AWAITS_ERASURE, lte(loans.endedAt, subHours(now, ERASE_AFTER_DAYS * 24))))
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  const ids = due.map(({ id }) => id);
  await tx.update(loans).set(WITHOUT_PERSONAL_DATA).where(inArray(loans.id, ids));
  await tx.delete(loanContracts).where(inArray(loanContracts.loanId, ids));
  return ids.length;
}

/** Ends applications whose car has changed or whose time is up, and erases what is no longer needed. */
export function loanUpkeep(platform: Platform): void {
  const { events, sweeps, clock } = platform;
  events.during(carsChanged, (tx, { carIds }) => followCars(tx, carIds, clock.now()));
  events.during(accountErased, (tx, { userId }) => eraseAllButContracts(tx, userId));

  sweeps.every('end and erase old loan applications', SWEEP_SECONDS, async () => {
    for (const batchOf of [recordLapses, eraseEnded]) {
      let done;
      do done = await platform.transaction(tx => batchOf(tx, clock.now()));
      while (done === BATCH);
    }
  });
}
