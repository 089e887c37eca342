import type { ErrorCode, ErrorReply } from '@car-marketplace/contract/errors';

const CONNECTION_CODES = ['offline', 'network', 'timeout'] as const;

export type FailureCode = ErrorCode | (typeof CONNECTION_CODES)[number];

type Particulars = Pick<ErrorReply['error'], 'fields' | 'details'>;

/** What every call to the server throws. */
export class CallFailure extends Error {
  override readonly name = 'CallFailure';
  readonly code: FailureCode;
  readonly fields: NonNullable<Particulars['fields']>;
  readonly details: NonNullable<Particulars['details']>;

  constructor(code: FailureCode, { fields = {}, details = {} }: Particulars = {}) {
    super(code);
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export function failedWith(error: unknown, ...codes: readonly FailureCode[]): error is CallFailure {
  return error instanceof CallFailure && codes.includes(error.code);
}

/** The server has given no verdict, so the same call is worth making again. */
export function isUnanswered(error: unknown): boolean {
  return failedWith(error, ...CONNECTION_CODES, 'unavailable', 'request_in_progress');
}
