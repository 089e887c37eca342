import { IDLE_DAYS } from '@car-marketplace/contract/loans/limits';
import {
  type ExpiryReason,
  isOpen,
  type LoanStatus,
} from '@car-marketplace/contract/loans/records';
import { millisecondsInDay } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';

import { preparedUpdate } from '../platform/database/prepared';
import type { Transaction } from '../platform/database/types';
import { Refusal } from '../platform/refusal';
import { type Loan, loanEvents, loans } from './tables';

/** Every move that an application can make. `submitted` is decided within the same request. */
const TRANSITIONS: Record<LoanStatus, readonly LoanStatus[]> = {
  draft: ['submitted', 'expired'],
  submitted: ['approved', 'declined', 'expired'],
  approved: ['offer_selected', 'submitted', 'expired'],
  declined: ['submitted', 'expired'],
  offer_selected: ['signed', 'offer_selected', 'submitted', 'expired'],
  signed: [],
  expired: [],
};

export function stepRefusal({ status, reason }: Pick<Loan, 'status' | 'reason'>): Refusal {
  if (status === 'expired') {
    const message = `The application has expired (${reason ?? status}). Start a new one.`;
    return new Refusal('loan_expired', message, { details: reason ? { reason } : undefined });
  }
  return new Refusal('loan_step_not_allowed', `That cannot be done while it is ${status}`, {
    details: { status },
  });
}

export function requireMove(loan: Pick<Loan, 'status' | 'reason'>, to: LoanStatus): void {
  if (!TRANSITIONS[loan.status].includes(to)) throw stepRefusal(loan);
}

export function requireOpen(loan: Loan): void {
  if (!isOpen(loan)) throw stepRefusal(loan);
}

export function lapseFrom(now: Date): Date {
  return new Date(now.getTime() + IDLE_DAYS * millisecondsInDay);
}

export function hasLapsed(loan: Loan, now: Date): boolean {
  return isOpen(loan) && loan.lapsesAt <= now;
}

/** The application as it stands now, whether or not the sweep has recorded its lapse yet. */
export function asOf(loan: Loan, now: Date): Loan {
  if (!hasLapsed(loan, now)) return loan;
  return { ...loan, status: 'expired', reason: 'lapsed', endedAt: loan.lapsesAt };
}

export type Happening = Omit<typeof loanEvents.$inferInsert, 'loanId'>;
export type LoanChanges = Partial<Omit<Loan, 'id' | 'serial' | 'status'>>;

function isStatus(type: string): type is LoanStatus {
  return type in TRANSITIONS;
}

const THIS_LOAN = eq(loans.id, sql.placeholder('loanId'));

const change = preparedUpdate('change_loan', loans, (db, set) =>
  db.update(loans).set(set).where(THIS_LOAN),
);

const changeAndLog = preparedUpdate('change_and_log_loan', loans, (db, set) => {
  const logged = db.$with('logged', {}).as(sql`
    insert into ${loanEvents} (loan_id, type, reason, staff_id, at)
    select ${sql.placeholder('loanId')}::uuid, *
    from json_to_recordset(${sql.placeholder('happenings')}::text::json)
      as happening(type text, reason text, "staffId" uuid, at timestamptz)`);
  return db.with(logged).update(loans).set(set).where(THIS_LOAN);
});

/**
 * Changes a locked application and logs why, in one statement. An event that is named after a status
 * is a move to it, and is the only way to make one.
 */
export async function record(
  tx: Transaction,
  loan: Loan,
  happenings: [Happening, ...Happening[]],
  changes: LoanChanges,
): Promise<Loan> {
  let { status } = loan;
  for (const { type } of happenings) {
    if (!isStatus(type)) continue;
    requireMove({ status, reason: loan.reason }, type);
    status = type;
  }
  await changeAndLog(
    tx,
    { ...changes, status },
    { loanId: loan.id, happenings: JSON.stringify(happenings) },
  );
  return { ...loan, ...changes, status };
}

/** Changes what is no event in the application's life. */
export async function amend(tx: Transaction, loan: Loan, changes: LoanChanges): Promise<Loan> {
  await change(tx, changes, { loanId: loan.id });
  return { ...loan, ...changes };
}

export function expire(tx: Transaction, loan: Loan, reason: ExpiryReason, at: Date): Promise<Loan> {
  return record(tx, loan, [{ type: 'expired', reason, at }], {
    reason,
    endedAt: at,
    codeHash: null,
  });
}

export function recordLapse(tx: Transaction, loan: Loan): Promise<Loan> {
  return expire(tx, loan, 'lapsed', loan.lapsesAt);
}
