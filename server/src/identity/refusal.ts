import type { IdentityFailure } from '@car-marketplace/contract/identity/records';

/** An answer of the portal that is about the user or the portal, and no fault of ours. */
export class PortalRefusal extends Error {
  constructor(readonly failure: IdentityFailure) {
    super(`The identity portal verified nobody: ${failure}`);
  }
}

const FAILURES: Partial<Record<string, IdentityFailure>> = {
  '007004': 'cancelled',
  '007019': 'cancelled',
  '007055': 'unconfirmed',
  '007007': 'unavailable',
  '007008': 'unavailable',
  '007011': 'stale',
};

/**
 * Only the code in the description tells a cancel from a fault, since both come as
 * `access_denied`. The rest of the description is dropped, as it may name the person.
 */
export function portalError(description = ''): Error {
  const code = /ESIA-(\d{6})/.exec(description)?.[1] ?? 'no code';
  const failure = FAILURES[code];
  return failure
    ? new PortalRefusal(failure)
    : new Error(`The identity portal refused our request (${code})`);
}
