import type { Endpoint, FileContent, ReplyOf, RequestOf } from '@car-marketplace/contract/endpoint';
import { IDEMPOTENCY_HEADER } from '@car-marketplace/contract/headers';

import { files } from './device/files';
import { CallFailure } from './failure';
import { withIdempotencyKey } from './idempotency';
import {
  currentUserId,
  expireSession,
  isTokenRefusal,
  renewSession,
  type Session,
  session,
} from './session';
import { exchange, type Outgoing } from './transport';

type Download = Endpoint & { download: FileContent };

/** An upload names its file by the local address that a picker gave. */
type CallRequest<E extends Endpoint> = RequestOf<E> &
  (E extends { upload: object } ? { fileUri: string } : unknown) &
  Pick<Outgoing, 'signal' | 'onProgress'>;

type CallArguments<E extends Endpoint> =
  object extends CallRequest<E> ? [request?: CallRequest<E>] : [request: CallRequest<E>];

type CallReply<E extends Endpoint> = E extends Download ? Uint8Array : ReplyOf<E>;

type AnyRequest = Outgoing & { fileUri?: string };

async function exchangeAs(caller: Session, endpoint: Endpoint, outgoing: Outgoing) {
  const headers = { ...outgoing.headers, authorization: `Bearer ${caller.accessToken}` };
  const reply = await exchange(endpoint, { ...outgoing, headers });
  // A reply that outlives its user must not reach the next user's screens.
  if (currentUserId() !== caller.user.id) throw new CallFailure('session_ended');
  return reply;
}

async function exchangeRenewing(caller: Session, endpoint: Endpoint, outgoing: Outgoing) {
  try {
    return await exchangeAs(caller, endpoint, outgoing);
  } catch (error) {
    if (!isTokenRefusal(error)) throw error;
  }
  const renewed = await renewSession(caller);
  try {
    return await exchangeAs(renewed, endpoint, outgoing);
  } catch (error) {
    if (isTokenRefusal(error)) await expireSession(renewed);
    throw error;
  }
}

async function perform(endpoint: Endpoint, { fileUri, ...request }: AnyRequest = {}) {
  const caller = session.get();
  if (!caller) {
    if (endpoint.access !== 'guest') throw new CallFailure('unauthenticated');
    return exchange(endpoint, request);
  }
  if (endpoint.method === 'GET') return exchangeRenewing(caller, endpoint, request);

  const body = fileUri ? await files.read(fileUri) : request.body;
  return withIdempotencyKey(
    JSON.stringify([caller.user.id, endpoint.method, endpoint.path, request.params]),
    JSON.stringify([request.query, request.body, fileUri]),
    key =>
      exchangeRenewing(caller, endpoint, {
        ...request,
        body,
        headers: { [IDEMPOTENCY_HEADER]: key },
      }),
  );
}

/** Calls an endpoint of the contract as the current user. Throws a `CallFailure`. */
export function call<E extends Endpoint>(endpoint: E, ...[request]: CallArguments<E>) {
  return perform(endpoint, request as AnyRequest | undefined) as Promise<CallReply<E>>;
}

/** Fetches a document and hands it to the system, for the user to read, keep or send on. */
export async function openDownload<E extends Download>(
  endpoint: E,
  request: CallRequest<E>,
  fileName: string,
): Promise<void> {
  const bytes = (await perform(endpoint, request as AnyRequest)) as Uint8Array;
  await files.open({ name: fileName, contentType: endpoint.download.contentType, bytes });
}
