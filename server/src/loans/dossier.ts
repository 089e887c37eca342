import { CONSENTS } from '@car-marketplace/contract/loans/forms';
import { IDENTITY_HOURS } from '@car-marketplace/contract/loans/limits';
import { addHours } from 'date-fns';
import { z } from 'zod';

import { type VerifiedPerson, verifiedPerson } from '../identity/person';
import type { Caller } from '../platform/http/caller';
import type { Keyring } from '../platform/keyring';
import { Refusal } from '../platform/refusal';
import type { Loan } from './tables';

const origin = z.object({ at: z.string(), address: z.string(), device: z.string() });

/** What the evidence file tells of the way to a signature. */
export const signingTrail = z.object({
  phone: z.string(),
  /** The latest sign-in at the portal. */
  verified: origin,
  consents: z.array(
    origin.extend({ kind: z.enum(CONSENTS), version: z.string(), text: z.string() }),
  ),
  messages: z.array(
    z.object({
      at: z.string(),
      contractSha256: z.string(),
      /** With the code blanked out. */
      text: z.string(),
      /** Null if the gateway did not accept it. */
      gatewayId: z.string().nullable(),
    }),
  ),
  /** Every code that was judged. */
  attempts: z.array(
    origin.extend({
      contractSha256: z.string(),
      right: z.boolean(),
      debtWarningAccepted: z.boolean(),
    }),
  ),
});

const dossier = signingTrail.extend({ person: verifiedPerson, sessionId: z.string() });

/** An application's personal data. It is stored only encrypted, and is frozen by the signature. */
export type Dossier = z.infer<typeof dossier>;

export function sealDossier(keys: Keyring, loan: Loan, contents: Dossier): Buffer {
  return keys.seal(JSON.stringify(contents), `loan:${loan.id}`);
}

/** Null before the portal sign-in, and after erasure. */
export function openDossier(keys: Keyring, { id, sealedDossier }: Loan): Dossier | null {
  if (!sealedDossier) return null;
  return dossier.parse(JSON.parse(keys.open(sealedDossier, `loan:${id}`).toString()));
}

/** A portal sign-in counts only for its own session, so that a stolen SIM alone cannot borrow. */
export function isCurrent({ sessionId, verified }: Dossier, caller: Caller, now: Date): boolean {
  return sessionId === caller.sessionId && now < addHours(verified.at, IDENTITY_HOURS);
}

export function requireIdentity(keys: Keyring, loan: Loan, caller: Caller, now: Date): Dossier {
  const contents = openDossier(keys, loan);
  if (contents && isCurrent(contents, caller, now)) return contents;
  throw new Refusal('identity_required', 'Sign in at the government portal first');
}

export function originOf({ address, device }: { address: string; device: string }, now: Date) {
  return { at: now.toISOString(), address, device };
}

export function fullNameOf({ lastName, firstName, middleName }: VerifiedPerson): string {
  return [lastName, firstName, middleName].filter(Boolean).join(' ');
}
