import type { SignatureForm } from '@car-marketplace/contract/loans/forms';
import { MAX_CODE_ATTEMPTS } from '@car-marketplace/contract/loans/limits';

import { holdCar } from '../catalog/holds';
import { historyFingerprint } from '../history/changes';
import { lockReport } from '../history/reading';
import { violatesConstraint } from '../platform/database/queries';
import type { Platform } from '../platform/platform';
import { LastingRefusal, Refusal } from '../platform/refusal';
import { isRightCode } from './codes';
import { commitmentsOf, handoverPending, requireCurrentOffers } from './commitments';
import { type Dossier, originOf, requireIdentity, sealDossier } from './dossier';
import { requireEligible } from './eligibility';
import { requireTodaysContract, selectionOf } from './selection';
import { type Buyer, ownedBy, type Step, takeStep } from './steps';
import { type Loan, ONE_HANDOVER_A_PERSON, ONE_HANDOVER_AN_ACCOUNT } from './tables';
import { expire, record, requireMove } from './transitions';

/** Everything that must hold before a code is judged. None of these refusals spends an attempt. */
async function requireReadyToSign(step: Step, buyer: Buyer, form: SignatureForm): Promise<Dossier> {
  const { platform, tx, now, loan, car } = step;
  requireMove(loan, 'signed');
  const selection = selectionOf(loan);
  const { contract } = selection;

  const report = await lockReport(tx, car, now);
  if (historyFingerprint(report) !== contract.historyFingerprint) {
    throw new Refusal(
      'history_changed',
      "The car's history has changed. Read it and select again.",
    );
  }
  await requireEligible(step, report);
  if (form.contractSha256 !== contract.sha256) {
    throw new Refusal('contract_mismatch', 'That is not the hash of the latest contract');
  }
  requireTodaysContract(selection, now);

  const dossier = requireIdentity(platform.keys, loan, buyer, now);
  const commitments = await commitmentsOf(step, dossier.person);
  if (commitments.awaitsHandover) throw handoverPending();
  requireCurrentOffers(loan, commitments);
  if (contract.debtWarning && !form.acceptDebtWarning) {
    throw new Refusal('debt_warning_required', 'Accept the warning about your debt burden first');
  }
  if (!loan.codeHash || !loan.codeExpiresAt || loan.codeExpiresAt <= now) {
    throw new Refusal('code_expired', 'The code has expired. Ask for a new one.');
  }
  return dossier;
}

async function spendAttempt({ tx, now, loan }: Step, sealedDossier: Buffer): Promise<Refusal> {
  const smsAttempts = loan.smsAttempts + 1;
  const attemptsLeft = MAX_CODE_ATTEMPTS - smsAttempts;
  const tried = await record(tx, loan, [{ type: 'wrong_code', at: now }], {
    smsAttempts,
    sealedDossier,
  });
  if (attemptsLeft === 0) await expire(tx, tried, 'too_many_codes', now);
  return new LastingRefusal('wrong_code', 'Wrong code', { details: { attemptsLeft } });
}

async function signLocked(step: Step, buyer: Buyer, form: SignatureForm): Promise<Loan> {
  const { platform, tx, now, loan, car } = step;
  const { code, contractSha256, acceptDebtWarning } = form;
  const right = isRightCode(platform.keys, loan, contractSha256, code);
  if (loan.status === 'signed' && right) return loan;

  const dossier = await requireReadyToSign(step, buyer, form);
  const attempt = {
    ...originOf(buyer, now),
    contractSha256,
    right,
    debtWarningAccepted: acceptDebtWarning,
  };
  const sealedDossier = sealDossier(platform.keys, loan, {
    ...dossier,
    attempts: [...dossier.attempts, attempt],
  });
  if (!right) throw await spendAttempt(step, sealedDossier);

  const signed = await record(tx, loan, [{ type: 'signed', at: now }], {
    sealedDossier,
    endedAt: now,
    handoverStatus: 'pending',
  });
  // Reserving the car expires every application for it that is still open.
  await holdCar(platform, tx, car, { kind: 'loan', id: loan.id });
  return signed;
}

/** Signs and reserves the car in one transaction. Repeating it returns the same signed loan. */
export async function sign(platform: Platform, buyer: Buyer, loanId: string, form: SignatureForm) {
  try {
    return await takeStep(platform, ownedBy(buyer, loanId), step => signLocked(step, buyer, form));
  } catch (error) {
    // Two signatures for different cars share no lock, so only an index can part them.
    const limits = [ONE_HANDOVER_AN_ACCOUNT, ONE_HANDOVER_A_PERSON];
    throw limits.some(name => violatesConstraint(error, name)) ? handoverPending() : error;
  }
}
