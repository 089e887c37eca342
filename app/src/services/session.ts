import { authEndpoints } from '@car-marketplace/contract/auth/endpoints';
import type { User } from '@car-marketplace/contract/auth/records';
import type { ReplyOf } from '@car-marketplace/contract/endpoint';

import { parseJson } from '../utils/json';
import { createStore } from '../utils/store';
import { keychain } from './device/keychain';
import { CallFailure, failedWith } from './failure';
import { exchange } from './transport';

export type Session = ReplyOf<typeof authEndpoints.refresh>;

export const session = createStore<Session | null>(null);

/** Counts the sessions that the server has ended, as opposed to the user signing out. */
export const expiries = createStore(0);

export function currentUserId(): string | undefined {
  return session.get()?.user.id;
}

/** Calls back when one user gives way to another or to a guest, but not when tokens rotate. */
export function onUserChange(listener: (previousId: string | undefined) => void): () => void {
  let userId = currentUserId();
  return session.subscribe(() => {
    const previousId = userId;
    userId = currentUserId();
    if (userId !== previousId) listener(previousId);
  });
}

/** The user is kept beside the tokens, so that the app knows them when it starts offline. */
export async function restoreSession(): Promise<void> {
  const stored = await keychain.read().catch(() => null);
  session.set(authEndpoints.refresh.reply.safeParse(parseJson(stored ?? '')).data ?? null);
}

/** Where the keychain fails, the change still holds until the app closes. */
export async function setSession(next: Session | null): Promise<void> {
  session.set(next);
  await (next ? keychain.write(JSON.stringify(next)) : keychain.clear()).catch(() => undefined);
}

export async function updateUser(user: User): Promise<void> {
  const current = session.get();
  if (current?.user.id === user.id) await setSession({ ...current, user });
}

export function isTokenRefusal(error: unknown): boolean {
  return failedWith(error, 'unauthenticated', 'session_ended');
}

function isCurrent(candidate: Session): boolean {
  return session.get()?.refreshToken === candidate.refreshToken;
}

export async function expireSession(refused: Session): Promise<void> {
  if (!isCurrent(refused)) return;
  const forgotten = setSession(null);
  expiries.set(expiries.get() + 1);
  await forgotten;
}

/** If only the reply was lost, the token is spent, and the server forgives that just briefly. */
function requestTokens({ refreshToken }: Session): Promise<Session> {
  const ask = () => exchange(authEndpoints.refresh, { body: { refreshToken } }) as Promise<Session>;
  return ask().catch((error: unknown) => {
    if (!failedWith(error, 'network')) throw error;
    return ask();
  });
}

async function rotateTokens(stale: Session): Promise<void> {
  try {
    const renewed = await requestTokens(stale);
    if (isCurrent(stale)) await setSession(renewed);
  } catch (error) {
    // Only the server's own refusal signs out. Any other failure leaves the tokens for next time.
    if (!isTokenRefusal(error)) throw error;
    await expireSession(stale);
  }
}

const rotations = new Map<string, Promise<void>>();

/** Fresh tokens in place of refused ones. Everyone who holds the same ones shares one refresh. */
export async function renewSession(stale: Session): Promise<Session> {
  const { refreshToken } = stale;
  if (isCurrent(stale) && !rotations.has(refreshToken)) {
    rotations.set(
      refreshToken,
      rotateTokens(stale).finally(() => rotations.delete(refreshToken)),
    );
  }
  await rotations.get(refreshToken);
  const renewed = session.get();
  if (renewed?.user.id !== stale.user.id) throw new CallFailure('session_ended');
  return renewed;
}
