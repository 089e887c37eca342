import { setTimeout } from 'node:timers/promises';

import {
  IDENTITY_SIGN_IN_MINUTES,
  type IdentityMessage,
} from '@car-marketplace/contract/identity/records';
import { addMinutes } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Platform } from '../platform/platform';
import { personFor, type Portal } from './portalClient';
import { portalError, PortalRefusal } from './refusal';
import { hashOfProof } from './signIn';
import { identitySignIns } from './tables';

const POLL_MS = 100;

const callbackQuery = z.object({
  state: z.uuid(),
  code: z.string().max(8000).optional(),
  error_description: z.string().optional(),
});
type Callback = z.infer<typeof callbackQuery>;
type Outcome = IdentityMessage['outcome'];

async function exchange(
  { clock, keys, log }: Platform,
  portal: Portal,
  { state, code, error_description }: Callback,
  redirectUri: string,
): Promise<{ outcome: Outcome; sealedPerson?: Buffer }> {
  try {
    if (!code) throw portalError(error_description);
    const person = await personFor(portal, { code, redirectUri }, clock.now());
    return { outcome: 'verified', sealedPerson: keys.seal(JSON.stringify(person), state) };
  } catch (err) {
    if (err instanceof PortalRefusal) return { outcome: err.failure };
    log.error({ err }, 'A sign-in at the identity portal failed');
    return { outcome: 'unavailable' };
  }
}

/** A repeated redirect may arrive, on any node, while the first is still at the portal. */
async function outcomeOfFirst({ db }: Platform, portal: Portal, proof: string): Promise<Outcome> {
  for (let waitedMs = 0; waitedMs <= portal.timeoutMs; waitedMs += POLL_MS) {
    const [signIn] = await db
      .select({ outcome: identitySignIns.outcome })
      .from(identitySignIns)
      .where(eq(identitySignIns.proofHash, hashOfProof(proof)));
    if (!signIn) return 'stale';
    if (signIn.outcome) return signIn.outcome;
    await setTimeout(POLL_MS);
  }
  return 'unavailable';
}

async function outcomeOf(platform: Platform, portal: Portal, callback: Callback, proof: string) {
  const { db, clock } = platform;
  const now = clock.now();
  const thisSignIn = eq(identitySignIns.state, callback.state);
  const [first] = await db
    .update(identitySignIns)
    .set({ proofHash: hashOfProof(proof), expiresAt: addMinutes(now, IDENTITY_SIGN_IN_MINUTES) })
    .where(and(thisSignIn, isNull(identitySignIns.proofHash), gt(identitySignIns.expiresAt, now)))
    .returning({ redirectUri: identitySignIns.redirectUri });
  if (!first) return outcomeOfFirst(platform, portal, proof);

  const result = await exchange(platform, portal, callback, first.redirectUri);
  await db.update(identitySignIns).set(result).where(thisSignIn);
  return result.outcome;
}

/** What the closing page tells the app, for the query with which the portal sent the user back. */
export async function settleCallback(
  platform: Platform,
  portal: Portal,
  query: unknown,
): Promise<IdentityMessage> {
  const { data: callback } = callbackQuery.safeParse(query);
  if (!callback) return { outcome: 'stale' };
  // Derived from the code, so that a repeated redirect gets the same proof, while someone who
  // knows only the URL, and with it the state, gets none.
  const proof = platform.keys.hash('identity-proof', `${callback.state} ${callback.code ?? ''}`);
  const outcome = await outcomeOf(platform, portal, callback, proof);
  return outcome === 'verified' ? { outcome, proof } : { outcome };
}
