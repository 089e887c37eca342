import { createHash, randomUUID } from 'node:crypto';

import { IDENTITY_SIGN_IN_MINUTES } from '@car-marketplace/contract/identity/records';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';

import { accountErased } from '../auth/events';
import type { Transaction } from '../platform/database/types';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { type VerifiedPerson, verifiedPerson } from './person';
import { type Portal, signInUrl } from './portalClient';
import { identitySignIns } from './tables';

/** Who asked for a sign-in, and what for. Nobody else can use its result. */
interface SignInOwner {
  userId: string;
  sessionId: string;
  subjectId: string;
}

export interface IdentitySignIns {
  /** The portal's URL. It calls the portal, so it must not run inside a transaction. */
  begin(owner: SignInOwner, requestOrigin: string): Promise<string>;
  /** Spends a proof, unless the transaction rolls back. */
  redeem(tx: Transaction, owner: SignInOwner, proof: string): Promise<VerifiedPerson>;
}

export function hashOfProof(proof: string): string {
  return createHash('sha256').update(proof).digest('base64url');
}

export function createIdentitySignIns(platform: Platform, portal: Portal): IdentitySignIns {
  const { db, clock, keys, log } = platform;

  return {
    async begin(owner, requestOrigin) {
      const now = clock.now();
      const state = randomUUID();
      const { portalUrl, redirectUri } = portal.addressesFor(requestOrigin);
      const url = await signInUrl(portal, portalUrl, { state, redirectUri }, now).catch(
        (err: unknown) => {
          log.warn({ err }, 'A sign-in at the identity portal could not begin');
          throw new Refusal('identity_unavailable', 'Identity service unavailable, try later');
        },
      );
      const expiresAt = addMinutes(now, IDENTITY_SIGN_IN_MINUTES);
      await db.insert(identitySignIns).values({ ...owner, state, redirectUri, expiresAt });
      return url;
    },

    async redeem(tx, { userId, sessionId, subjectId }, proof) {
      const [signIn] = await tx
        .delete(identitySignIns)
        .where(
          and(
            eq(identitySignIns.proofHash, hashOfProof(proof)),
            eq(identitySignIns.userId, userId),
            eq(identitySignIns.sessionId, sessionId),
            eq(identitySignIns.subjectId, subjectId),
            gt(identitySignIns.expiresAt, clock.now()),
          ),
        )
        .returning();
      if (!signIn?.sealedPerson) {
        throw new Refusal('identity_proof_invalid', 'The proof is spent, lapsed or not yours');
      }
      const json = keys.open(signIn.sealedPerson, signIn.state).toString();
      return verifiedPerson.parse(JSON.parse(json));
    },
  };
}

export function identityUpkeep({ db, clock, sweeps, events }: Platform): void {
  sweeps.every('forget lapsed portal sign-ins', 60, async () => {
    await db.delete(identitySignIns).where(lte(identitySignIns.expiresAt, clock.now()));
  });
  events.during(accountErased, async (tx, { userId }) => {
    await tx.delete(identitySignIns).where(eq(identitySignIns.userId, userId));
  });
}
