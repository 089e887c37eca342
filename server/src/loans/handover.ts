import type { HandoverCase, HandoverStatus } from '@car-marketplace/contract/loans/records';
import { and, eq, sql } from 'drizzle-orm';

import { releaseCar, sellCar } from '../catalog/holds';
import { lockReport } from '../history/reading';
import { isLegallyClear } from '../history/report';
import type { Queryable } from '../platform/database/types';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { found, invalidField, Refusal } from '../platform/refusal';
import { fullNameOf, openDossier } from './dossier';
import { handoverOf, signedAtOf } from './presenting';
import { selectionOf } from './selection';
import { readLoan, signedLoan, type Step } from './steps';
import { AWAITS_HANDOVER, type Loan, loanEvents, loans } from './tables';
import { record, stepRefusal } from './transitions';

/** The only way in which a financed car is sold or freed. Repeating an outcome changes nothing. */
export async function closeHandover(
  { platform, tx, now, loan, car }: Step,
  outcome: Exclude<HandoverStatus, 'pending'>,
  by: { staffId?: string; note?: string } = {},
): Promise<Loan> {
  if (loan.handoverStatus === outcome) return loan;
  if (loan.handoverStatus === null) throw stepRefusal(loan);
  if (loan.handoverStatus !== 'pending') {
    throw new Refusal('loan_step_not_allowed', `The handover is already ${loan.handoverStatus}`);
  }

  if (outcome !== 'completed') {
    await releaseCar(platform, tx, car.id, loan.id);
  } else if (isLegallyClear(await lockReport(tx, car, now))) {
    await sellCar(platform, tx, car.id, loan.id);
  } else {
    const message = 'The car needs fresh, clear pledge, restriction and wanted checks';
    throw new Refusal('legal_checks_needed', message);
  }
  return record(tx, loan, [{ type: `handover_${outcome}`, staffId: by.staffId, at: now }], {
    handoverStatus: outcome,
    handoverDecidedAt: now,
    handoverNote: by.note === '' ? null : (by.note ?? null),
  });
}

export async function borrowerOf(db: Queryable, loanId: string): Promise<string | null> {
  const [loan] = await db.select({ userId: loans.userId }).from(loans).where(eq(loans.id, loanId));
  return loan?.userId ?? null;
}

export function toHandoverCase({ keys }: Platform, loan: Loan): HandoverCase {
  const { person, phone } = found(openDossier(keys, loan), 'signed loan');
  const { offer, contract } = selectionOf(loan);
  return {
    id: loan.id,
    handover: found(handoverOf(loan), 'signed loan'),
    signedAt: found(signedAtOf(loan), 'signed loan'),
    contractNumber: contract.number,
    buyerName: fullNameOf(person),
    buyerPhone: phone,
    carId: loan.carId,
    car: loan.car,
    dealershipId: loan.dealershipId,
    downPaymentRub: loan.car.priceRub - offer.amountRub,
    offer,
  };
}

const CURSOR = /^(\d{1,13})-(\d{1,9})$/;

function after(cursor: string) {
  const [, signedAtMs, serial] = CURSOR.exec(cursor) ?? [];
  if (!signedAtMs || !serial) throw invalidField('cursor', 'invalid', 'Not a cursor of this list');
  const signedAt = new Date(Number(signedAtMs)).toISOString();
  return sql`(${loans.endedAt}, ${loans.serial}) > (${signedAt}::timestamptz, ${Number(serial)}::int)`;
}

export async function pendingHandovers(
  platform: Platform,
  { dealershipId, cursor, limit }: { dealershipId?: string; cursor?: string; limit: number },
) {
  const { db } = platform;
  const wanted = and(
    AWAITS_HANDOVER,
    dealershipId ? eq(loans.dealershipId, dealershipId) : undefined,
  );
  const rows = await db
    .select()
    .from(loans)
    .where(and(wanted, cursor ? after(cursor) : undefined))
    .orderBy(loans.endedAt, loans.serial)
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(loan => toHandoverCase(platform, loan)),
    nextCursor: last ? `${Number(last.endedAt)}-${last.serial}` : null,
    total: await db.$count(loans, wanted),
  };
}

/** A signed loan whose papers a member of staff is about to see. The read is logged first. */
export async function readForStaff(platform: Platform, staff: Caller, loanId: string) {
  const loan = await readLoan(platform, signedLoan(loanId));
  const at = platform.clock.now();
  await platform.db
    .insert(loanEvents)
    .values({ loanId: loan.id, type: 'staff_read', staffId: staff.userId, at });
  return loan;
}
