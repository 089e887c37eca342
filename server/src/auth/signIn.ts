import { SIGN_IN_RESEND_SECONDS } from '@car-marketplace/contract/auth/records';
import { addMinutes, addSeconds } from 'date-fns';
import { eq, lte } from 'drizzle-orm';

import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { sendSms } from '../platform/sms';
import { ensureAccount } from './accounts';
import { startSession } from './sessions';
import { signInCodes } from './tables';

const CODE_MINUTES = 5;
const GUESSES_PER_CODE = 5;
const SENDS_PER_HOUR = 5;

export async function sendSignInCode(platform: Platform, phone: string, address: string) {
  const { db, keys, clock, smsGateway } = platform;
  const code = smsGateway.newCode();
  await sendSms(platform, {
    phone,
    address,
    text: `${code} — код для входа в Car Marketplace. Никому его не сообщайте.`,
    allowances: [
      { bucket: `sign-in:hour:${phone}`, count: SENDS_PER_HOUR, seconds: 3600 },
      { bucket: `sign-in:minute:${phone}`, count: 1, seconds: SIGN_IN_RESEND_SECONDS },
    ],
  });

  const now = clock.now();
  const fresh = {
    codeHash: keys.hash('sign-in', `${phone}:${code}`),
    wrongGuesses: 0,
    expiresAt: addMinutes(now, CODE_MINUTES),
  };
  await db
    .insert(signInCodes)
    .values({ phone, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.phone, set: fresh });
  return {
    expiresAt: fresh.expiresAt.toISOString(),
    resendAt: addSeconds(now, SIGN_IN_RESEND_SECONDS).toISOString(),
  };
}

export async function signIn(platform: Platform, phone: string, code: string) {
  const now = platform.clock.now();
  const ofPhone = eq(signInCodes.phone, phone);
  const outcome = await platform.transaction(async tx => {
    const [sent] = await tx.select().from(signInCodes).where(ofPhone).for('update');
    if (!sent || sent.expiresAt <= now || sent.wrongGuesses >= GUESSES_PER_CODE) {
      throw new Refusal('code_expired', 'The code has expired. Ask for a new one.');
    }
    if (!platform.keys.matches('sign-in', `${phone}:${code}`, sent.codeHash)) {
      const wrongGuesses = sent.wrongGuesses + 1;
      await tx.update(signInCodes).set({ wrongGuesses }).where(ofPhone);
      // Returned, not thrown: the guess must be committed.
      const details = { attemptsLeft: GUESSES_PER_CODE - wrongGuesses };
      return new Refusal('wrong_code', 'Wrong code', { details });
    }
    await tx.delete(signInCodes).where(ofPhone);
    const user = await ensureAccount(tx, now, { phone });
    return { ...(await startSession(platform, tx, user.id)), user };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export async function forgetExpiredCodes({ db, clock }: Platform): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
