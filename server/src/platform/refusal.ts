import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@car-marketplace/contract/errors';
import type { FieldProblem } from '@car-marketplace/contract/validation';

type Particulars = Pick<ErrorReply['error'], 'fields' | 'details'>;

/** An expected "no". Throwing it rolls the transaction back and becomes the error reply. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly particulars: Particulars = {},
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  toReply(): ErrorReply {
    return { error: { code: this.code, message: this.message, ...this.particulars } };
  }
}

/** A refusal that keeps what its step has written, such as a spent attempt. */
export class LastingRefusal extends Refusal {}

export function invalidField(field: string, problem: FieldProblem, message: string): Refusal {
  return new Refusal('invalid_input', message, { fields: { [field]: problem } });
}

export function rateLimited(message: string, retryAfterSeconds: number): Refusal {
  return new Refusal('rate_limited', message, { details: { retryAfterSeconds } });
}

/** The record, or 404. Also the answer for a record that is someone else's. */
export function found<T>(record: T | null | undefined, what: string): T {
  if (record == null) throw new Refusal('not_found', `No such ${what}`);
  return record;
}
