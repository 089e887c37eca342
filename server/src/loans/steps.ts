import { and, eq, sql, type SQL } from 'drizzle-orm';

import { type CarRow, cars } from '../catalog/tables';
import { prepared } from '../platform/database/prepared';
import type { Transaction } from '../platform/database/types';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { found, LastingRefusal } from '../platform/refusal';
import { type Loan, loans } from './tables';
import { asOf } from './transitions';

/** The signed-in user behind a step, and where the request came from. */
export interface Buyer extends Caller {
  address: string;
  device: string;
}

/** An application and its car, both locked. */
export interface Step {
  platform: Platform;
  tx: Transaction;
  now: Date;
  loan: Loan;
  car: CarRow;
}

function lookup(name: string, condition: SQL) {
  const matches = and(eq(loans.id, sql.placeholder('loanId')), condition);
  return {
    read: prepared(`read_${name}`, db => db.select().from(loans).where(matches)),
    lock: prepared(`lock_${name}`, db =>
      db
        .select({ car: cars, loan: loans })
        .from(cars)
        .innerJoin(loans, eq(loans.carId, cars.id))
        .where(matches)
        .for('no key update', { of: [cars, loans] }),
    ),
  };
}

const OWN = lookup('own_loan', eq(loans.userId, sql.placeholder('userId')));
const SIGNED = lookup('signed_loan', eq(loans.status, 'signed'));

/** Which application, and on what terms it may be found. */
type Which = ReturnType<typeof lookup> & { values: Record<string, string> };

/** Someone else's application is no different from one that does not exist. */
export function ownedBy({ userId }: Caller, loanId: string): Which {
  return { ...OWN, values: { loanId, userId } };
}

export function signedLoan(loanId: string): Which {
  return { ...SIGNED, values: { loanId } };
}

export async function readLoan({ db, clock }: Platform, which: Which): Promise<Loan> {
  const [loan] = await which.read(db).execute(which.values);
  return asOf(found(loan, 'application'), clock.now());
}

/** Runs one step in one transaction. The car is locked first, as by everything that changes it. */
export async function takeStep<T>(
  platform: Platform,
  which: Which,
  work: (step: Step) => Promise<T>,
): Promise<T> {
  const outcome = await platform.transaction(async tx => {
    const [locked] = await which.lock(tx).execute(which.values);
    const { car, loan } = found(locked, 'application');
    const now = platform.clock.now();
    return work({ platform, tx, now, car, loan: asOf(loan, now) }).catch((error: unknown) => {
      if (error instanceof LastingRefusal) return error;
      throw error;
    });
  });
  if (outcome instanceof LastingRefusal) throw outcome;
  return outcome;
}
