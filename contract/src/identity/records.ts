import { z } from 'zod';

/** How long a sign-in at the portal may take, and then how long its proof may wait. */
export const IDENTITY_SIGN_IN_MINUTES = 10;

/** Why a sign-in at the portal verified nobody. */
export const IDENTITY_FAILURES = [
  'cancelled',
  'unavailable',
  'stale',
  'unconfirmed',
  'no_birth_date',
  'no_passport',
  'no_inn',
  'underage',
] as const;
export type IdentityFailure = (typeof IDENTITY_FAILURES)[number];

const identityProof = z.string().min(1).max(200);

/** What the closing page posts to the app, as JSON text. */
export const identityMessage = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('verified'), proof: identityProof }),
  z.object({ outcome: z.enum(IDENTITY_FAILURES) }),
]);
export type IdentityMessage = z.infer<typeof identityMessage>;

/** Null for anything else that a page in the web view may post. */
export function parseIdentityMessage(posted: unknown): IdentityMessage | null {
  if (typeof posted !== 'string') return null;
  try {
    return identityMessage.parse(JSON.parse(posted));
  } catch {
    return null;
  }
}
