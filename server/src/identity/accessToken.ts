import { decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import type { Verify } from './signing';

export const TOKEN_ALGORITHMS = ['RS256', 'GOST3410_2012_256'] as const;

const CLOCK_TOLERANCE_SECONDS = 60;

export interface TokenRules {
  issuer: string;
  algorithm: (typeof TOKEN_ALGORITHMS)[number];
  /** Several, because the portal rotates its keys. */
  keys: Verify[];
}

const accessClaims = z.object({
  iss: z.string(),
  client_id: z.string(),
  nbf: z.number(),
  exp: z.number(),
  'urn:esia:sbj_id': z.int().positive(),
});

/** The person whom a genuine, current token is about. It has no `aud`: `client_id` stands in. */
export function subjectOf(token: string, rules: TokenRules, clientId: string, now: Date): string {
  const claims = accessClaims.parse(decodeJwt(token));
  const lastDot = token.lastIndexOf('.');
  const signature = Buffer.from(token.slice(lastDot + 1), 'base64url');
  const seconds = now.getTime() / 1000;
  const checks = {
    algorithm: decodeProtectedHeader(token).alg === rules.algorithm,
    signature: rules.keys.some(verify => verify(token.slice(0, lastDot), signature)),
    issuer: claims.iss === rules.issuer,
    client: claims.client_id === clientId,
    start: claims.nbf <= seconds + CLOCK_TOLERANCE_SECONDS,
    expiry: claims.exp > seconds - CLOCK_TOLERANCE_SECONDS,
  };
  const [failed] = Object.entries(checks).find(([, passed]) => !passed) ?? [];
  if (failed) throw new Error(`The identity portal's token has the wrong ${failed}`);
  return String(claims['urn:esia:sbj_id']);
}
