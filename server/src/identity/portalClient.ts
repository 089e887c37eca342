import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { subjectOf, type TokenRules } from './accessToken';
import { readPerson, type VerifiedPerson } from './person';
import {
  AUTHORIZE_PATH,
  formatTimestamp,
  PERSON_PATH,
  SCOPE,
  signedText,
  TOKEN_PATH,
} from './protocol';
import { portalError } from './refusal';
import type { Sign } from './signing';

/** Leaves room for our own work within the ten seconds that a user is asked to wait. */
export const PORTAL_TIMEOUT_MS = 8000;

export interface Portal {
  clientId: string;
  certificateHash: string;
  sign: Sign;
  tokens: TokenRules;
  /** For all the calls of one step together. */
  timeoutMs: number;
  /** Where this server reaches the portal. */
  apiUrl(): string;
  /** Where a phone that reached us at `requestOrigin` finds the portal, and our callback. */
  addressesFor(requestOrigin: string): { portalUrl: string; redirectUri: string };
}

interface Visit {
  state: string;
  redirectUri: string;
  code?: string;
}

const tokenReply = z.object({ access_token: z.string(), state: z.string() });
const refusalReply = z.object({ error_description: z.string().optional() });

async function signedFields(portal: Portal, visit: Visit, now: Date, signal: AbortSignal) {
  const fields = {
    client_id: portal.clientId,
    scope: SCOPE,
    timestamp: formatTimestamp(now),
    state: visit.state,
    redirect_uri: visit.redirectUri,
    ...(visit.code === undefined ? {} : { code: visit.code }),
  };
  const signature = await portal.sign(signedText(fields), signal);
  return {
    ...fields,
    client_secret: signature.toString('base64url'),
    client_certificate_hash: portal.certificateHash,
  };
}

async function jsonOf(response: Response): Promise<unknown> {
  // A parser's message would quote the reply, which is personal data.
  const body: unknown = await response.json().catch(() => undefined);
  if (response.ok && body !== undefined) return body;
  const refusal = refusalReply.safeParse(body);
  throw response.status === 400 && refusal.success
    ? portalError(refusal.data.error_description)
    : new Error(`The identity portal gave an unusable reply (HTTP ${response.status})`);
}

/** The address of the portal's sign-in page, once the portal is seen to answer. */
export async function signInUrl(
  portal: Portal,
  portalUrl: string,
  visit: Visit,
  now: Date,
): Promise<string> {
  const signal = AbortSignal.timeout(portal.timeoutMs);
  const probe = await fetch(`${portal.apiUrl()}/`, { signal, redirect: 'manual' });
  await probe.body?.cancel();
  if (probe.status >= 500) throw new Error(`The identity portal is down (HTTP ${probe.status})`);

  const query = new URLSearchParams({
    ...(await signedFields(portal, visit, now, signal)),
    response_type: 'code',
    access_type: 'online',
  });
  return `${portalUrl}${AUTHORIZE_PATH}?${query.toString()}`;
}

/** Exchanges the code for a token, verifies the token and reads its person. */
export async function personFor(
  portal: Portal,
  { code, redirectUri }: { code: string; redirectUri: string },
  now: Date,
): Promise<VerifiedPerson> {
  const signal = AbortSignal.timeout(portal.timeoutMs);
  const call = (path: string, init: RequestInit) =>
    fetch(portal.apiUrl() + path, { ...init, signal, redirect: 'error' }).then(jsonOf);

  const state = randomUUID();
  const body = new URLSearchParams({
    ...(await signedFields(portal, { state, redirectUri, code }, now, signal)),
    grant_type: 'authorization_code',
    token_type: 'Bearer',
  });
  const reply = tokenReply.parse(await call(TOKEN_PATH, { method: 'POST', body }));
  if (reply.state !== state) throw new Error('The identity portal answered another request');

  const subject = subjectOf(reply.access_token, portal.tokens, portal.clientId, now);
  const person = await call(`${PERSON_PATH}/${subject}?embed=(documents.elements)`, {
    headers: { authorization: `Bearer ${reply.access_token}` },
  });
  return readPerson(subject, person, now);
}
