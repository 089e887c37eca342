import { MAX_CODE_ATTEMPTS, MAX_CODE_RESENDS } from '@car-marketplace/contract/loans/limits';
import { isOpen, type LoanApplication } from '@car-marketplace/contract/loans/records';
import { moscowDate } from '@car-marketplace/contract/loans/schedule';

import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { type Dossier, fullNameOf, isCurrent, openDossier } from './dossier';
import type { Loan } from './tables';

const NO_ANSWERS = {
  incomeRub: null,
  employment: null,
  employer: null,
  otherPaymentsRub: null,
  downPaymentRub: null,
  termMonths: null,
};

function maskedIdentity(dossier: Dossier, caller: Caller, now: Date): LoanApplication['identity'] {
  const { person, verified } = dossier;
  return {
    fullName: fullNameOf(person),
    birthDate: person.birthDate,
    passport: `•••• ••••${person.passport.number.slice(-2)}`,
    verifiedAt: verified.at,
    current: isCurrent(dossier, caller, now),
  };
}

function codeOf(loan: Loan): LoanApplication['code'] {
  if (loan.status !== 'offer_selected' || !loan.codeExpiresAt || !loan.codeResendAt) return null;
  return {
    expiresAt: loan.codeExpiresAt.toISOString(),
    resendAt: loan.codeResendAt.toISOString(),
    attemptsLeft: MAX_CODE_ATTEMPTS - loan.smsAttempts,
    resendsLeft: MAX_CODE_RESENDS - loan.codeResends,
  };
}

export function handoverOf(loan: Loan): LoanApplication['handover'] {
  if (!loan.handoverStatus) return null;
  return {
    status: loan.handoverStatus,
    decidedAt: loan.handoverDecidedAt?.toISOString() ?? null,
    note: loan.handoverNote,
  };
}

export function signedAtOf({ status, endedAt }: Loan): string | null {
  return status === 'signed' && endedAt ? endedAt.toISOString() : null;
}

export function toApplication(
  { keys, clock }: Platform,
  caller: Caller,
  loan: Loan,
): LoanApplication {
  const now = clock.now();
  const dossier = openDossier(keys, loan);
  const { contract } = loan;
  return {
    id: loan.id,
    userId: loan.userId,
    carId: loan.carId,
    car: loan.car,
    dealershipId: loan.dealershipId,
    status: loan.status,
    reason: loan.reason,
    identity: dossier && maskedIdentity(dossier, caller, now),
    ...(loan.answers ?? NO_ANSWERS),
    previousAnswers: loan.previousAnswers,
    offers: loan.offers,
    nearestTerms: loan.nearestTerms,
    acceptBy: isOpen(loan) ? loan.lapsesAt.toISOString() : null,
    selectedOfferId: loan.selectedOfferId,
    contract: contract && {
      ...contract,
      outdated: isOpen(loan) && contract.date !== moscowDate(now),
    },
    code: codeOf(loan),
    smsAttempts: loan.smsAttempts,
    signedAt: signedAtOf(loan),
    handover: handoverOf(loan),
    createdAt: loan.createdAt.toISOString(),
  };
}
