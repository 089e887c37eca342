import type { HistoryEvent } from '@car-marketplace/contract/history/records';
import type { ApplicationAnswers } from '@car-marketplace/contract/loans/forms';
import { MAX_CODE_ATTEMPTS } from '@car-marketplace/contract/loans/limits';
import {
  type ContractTerm,
  type FinancedCar,
  HANDOVER_STATUSES,
  LOAN_EVENTS,
  LOAN_STATUSES,
  type LoanApplication,
  type LoanContract,
  type LoanOffer,
  type LoanReason,
  type NearestTerms,
} from '@car-marketplace/contract/loans/records';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { cars } from '../catalog/tables';
import { dealerships } from '../dealerships/tables';
import { bytesColumn, idColumn, instantColumn } from '../platform/database/columns';

export const ONE_HANDOVER_AN_ACCOUNT = 'loans_one_handover_an_account';
export const ONE_HANDOVER_A_PERSON = 'loans_one_handover_a_person';

// Literals rather than parameters, so that the planner can match them to the partial indexes.
export const IS_OPEN = sql`ended_at is null`;
export const AWAITS_HANDOVER = sql`handover_status = 'pending'`;
export const AWAITS_ERASURE = sql`status = 'expired' and not erased`;

export interface StoredOffer extends LoanOffer {
  bankDetails: string | null;
}

export interface StoredContract extends Omit<LoanContract, 'outdated'> {
  monthlyRub: number;
  historyFingerprint: string;
}

export const loans = pgTable(
  'loan_applications',
  {
    id: idColumn(),
    /** Numbers its contracts. */
    serial: integer().notNull().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    carId: uuid()
      .notNull()
      .references(() => cars.id),
    dealershipId: uuid()
      .notNull()
      .references(() => dealerships.id),
    /** The car as the buyer agreed to it. */
    car: jsonb().$type<FinancedCar>().notNull(),
    status: text({ enum: LOAN_STATUSES }).notNull(),
    reason: text().$type<LoanReason>(),
    /** The person, their consents and the trail of the signing: see `Dossier`. */
    sealedDossier: bytesColumn(),
    /** A keyed hash of the portal's subject, where limits apply to people as well as accounts. */
    personHash: text(),
    answers: jsonb().$type<ApplicationAnswers>(),
    previousAnswers: jsonb().$type<LoanApplication['previousAnswers']>(),
    offers: jsonb().$type<StoredOffer[]>().notNull().default([]),
    nearestTerms: jsonb().$type<NearestTerms[]>().notNull().default([]),
    /** The payments on loans signed here that the offers' debt burden counted. */
    committedRub: bigint({ mode: 'number' }).notNull().default(0),
    selectedOfferId: uuid(),
    contract: jsonb().$type<StoredContract>(),
    contractsMade: integer().notNull().default(0),
    codeHash: text(),
    codeExpiresAt: instantColumn(),
    codeResendAt: instantColumn(),
    codeResends: integer().notNull().default(0),
    smsAttempts: integer().notNull().default(0),
    handoverStatus: text({ enum: HANDOVER_STATUSES }),
    handoverDecidedAt: instantColumn(),
    handoverNote: text(),
    createdAt: instantColumn().notNull(),
    /** Each step that the buyer takes moves it on. */
    lapsesAt: instantColumn().notNull(),
    /** When it was signed, or when it expired. */
    endedAt: instantColumn(),
    erased: boolean().notNull().default(false),
  },
  loan => [
    index().on(loan.userId),
    index().on(loan.personHash),
    index('loans_lapsing').on(loan.lapsesAt).where(IS_OPEN),
    index('loans_to_erase').on(loan.endedAt).where(AWAITS_ERASURE),
    uniqueIndex('loans_one_open_a_buyer_and_car').on(loan.carId, loan.userId).where(IS_OPEN),
    uniqueIndex('loans_one_handover_a_car').on(loan.carId).where(AWAITS_HANDOVER),
    uniqueIndex(ONE_HANDOVER_AN_ACCOUNT).on(loan.userId).where(AWAITS_HANDOVER),
    uniqueIndex(ONE_HANDOVER_A_PERSON).on(loan.personHash).where(AWAITS_HANDOVER),
    check('loans_ended', sql`(status in ('signed', 'expired')) = (ended_at is not null)`),
    check(
      'loans_handover_follows_signing',
      sql`(status = 'signed') = (handover_status is not null)`,
    ),
    check('loans_attempts', sql.raw(`sms_attempts <= ${MAX_CODE_ATTEMPTS}`)),
  ],
);
export type Loan = typeof loans.$inferSelect;

const loanIdColumn = () =>
  uuid()
    .notNull()
    .references(() => loans.id, { onDelete: 'cascade' });

/** Written once at each `select`, and never changed. */
export const loanContracts = pgTable(
  'loan_contracts',
  {
    number: text().primaryKey(),
    loanId: loanIdColumn(),
    sealedPdf: bytesColumn().notNull(),
    terms: jsonb().$type<ContractTerm[]>().notNull(),
    /** The findings that its annex shows. */
    history: jsonb().$type<HistoryEvent[]>().notNull(),
  },
  contract => [index().on(contract.loanId)],
);

/** Append-only, and free of personal data. */
export const loanEvents = pgTable(
  'loan_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    loanId: loanIdColumn(),
    type: text({ enum: LOAN_EVENTS }).notNull(),
    reason: text().$type<LoanReason>(),
    /** The member of staff who acted. */
    staffId: uuid().references(() => users.id),
    at: instantColumn().notNull(),
  },
  event => [index().on(event.loanId)],
);
