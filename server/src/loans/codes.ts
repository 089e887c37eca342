import {
  CODE_LIFE_SECONDS,
  CODE_RESEND_SECONDS,
  MAX_CODE_RESENDS,
} from '@car-marketplace/contract/loans/limits';
import { addSeconds, differenceInSeconds } from 'date-fns';

import type { Keyring } from '../platform/keyring';
import type { Platform } from '../platform/platform';
import { found, rateLimited, Refusal } from '../platform/refusal';
import { sendSms } from '../platform/sms';
import { ru } from './contract/figures';
import { type Dossier, openDossier, requireIdentity, sealDossier } from './dossier';
import { requireTodaysContract, type Selection, selectionOf } from './selection';
import { type Buyer, ownedBy, type Step, takeStep } from './steps';
import type { Loan } from './tables';
import { amend, lapseFrom, record, requireMove } from './transitions';

const PURPOSE = 'loan-signature';
const BLANKED_CODE = '******';

/** Binds a code to one application and one file. */
function boundCode(loan: Loan, contractSha256: string, code: string): string {
  return `${loan.id}:${contractSha256}:${code}`;
}

export function isRightCode(keys: Keyring, loan: Loan, contractSha256: string, code: string) {
  return keys.matches(PURPOSE, boundCode(loan, contractSha256, code), loan.codeHash ?? '');
}

/** In Cyrillic, and explicit about what the code does: courts have refused codes that were not. */
function signingMessage(code: string, { offer, contract }: Selection): string {
  return [
    `${code} — код для подписания кредитного договора № ${contract.number}.`,
    `${offer.bank}: автокредит ${ru.whole(offer.amountRub)} руб. на ${offer.termMonths} мес.,`,
    `платёж ${ru.whole(offer.monthlyRub)} руб. в месяц. Никому не сообщайте код.`,
  ]
    .join(' ')
    .replaceAll('\u00a0', ' ');
}

/** A new code: the changes that void the old one, and the message to send once they are committed. */
export function issueCode({ platform, now, loan }: Step, dossier: Dossier, selection: Selection) {
  const { keys, smsGateway } = platform;
  const code = smsGateway.newCode();
  const contractSha256 = selection.contract.sha256;
  const text = signingMessage(BLANKED_CODE, selection);
  const messages = [
    ...dossier.messages,
    { at: now.toISOString(), contractSha256, text, gatewayId: null },
  ];
  return {
    sms: { text: signingMessage(code, selection), position: dossier.messages.length },
    changes: {
      sealedDossier: sealDossier(keys, loan, { ...dossier, messages }),
      codeHash: keys.hash(PURPOSE, boundCode(loan, contractSha256, code)),
      codeExpiresAt: addSeconds(now, CODE_LIFE_SECONDS),
      codeResendAt: addSeconds(now, CODE_RESEND_SECONDS),
      lapsesAt: lapseFrom(now),
    },
  };
}

interface IssuedCode {
  loan: Loan;
  sms: ReturnType<typeof issueCode>['sms'];
  isResend: boolean;
}

/** Sends a stored code, outside any transaction. A failed send costs neither a resend nor a wait. */
export async function deliverCode(platform: Platform, buyer: Buyer, issued: IssuedCode) {
  const { keys } = platform;
  const { text, position } = issued.sms;
  const thisLoan = ownedBy(buyer, issued.loan.id);
  const gatewayId = await sendSms(platform, {
    phone: buyer.phone,
    address: buyer.address,
    text,
  }).catch(async (error: unknown) => {
    await takeStep(platform, thisLoan, async ({ tx, now, loan }) => {
      const isStillCurrent = openDossier(keys, loan)?.messages.length === position + 1;
      if (loan.status !== 'offer_selected' || !isStillCurrent) return;
      const codeResends = loan.codeResends - Number(issued.isResend);
      await amend(tx, loan, { codeHash: null, codeExpiresAt: now, codeResendAt: now, codeResends });
    });
    throw error;
  });

  return takeStep(platform, thisLoan, ({ tx, loan }) => {
    const dossier = found(openDossier(keys, loan), 'application');
    const messages = dossier.messages.map((message, at) =>
      at === position ? { ...message, gatewayId } : message,
    );
    return amend(tx, loan, { sealedDossier: sealDossier(keys, loan, { ...dossier, messages }) });
  });
}

/** A resend keeps the count of wrong codes, so asking again never buys more guesses. */
export async function resendCode(platform: Platform, buyer: Buyer, loanId: string): Promise<Loan> {
  const issued = await takeStep(platform, ownedBy(buyer, loanId), async step => {
    const { tx, now, loan } = step;
    requireMove(loan, 'signed');
    const selection = selectionOf(loan);
    requireTodaysContract(selection, now);
    const dossier = requireIdentity(platform.keys, loan, buyer, now);
    if (loan.codeResends >= MAX_CODE_RESENDS) {
      throw new Refusal('too_many_resends', `A code is resent ${MAX_CODE_RESENDS} times at most`);
    }
    const wait = differenceInSeconds(loan.codeResendAt ?? now, now, { roundingMethod: 'ceil' });
    if (wait > 0) throw rateLimited(`A new code can be sent in ${wait} s`, wait);

    const { sms, changes } = issueCode(step, dossier, selection);
    const resent = await record(tx, loan, [{ type: 'code_resent', at: now }], {
      ...changes,
      codeResends: loan.codeResends + 1,
    });
    return { loan: resent, sms, isResend: true };
  });
  return deliverCode(platform, buyer, issued);
}
