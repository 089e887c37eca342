import { z } from 'zod';

import { auctionErrors } from './auctions/errors';
import { authErrors } from './auth/errors';
import { bookingErrors } from './bookings/errors';
import { catalogErrors } from './catalog/errors';
import { chatErrors } from './chat/errors';
import { garageErrors } from './garage/errors';
import { identityErrors } from './identity/errors';
import { lenderErrors } from './lenders/errors';
import { loanErrors } from './loans/errors';
import { historyErrors } from './history/errors';
import { photoErrors } from './photos/errors';
import { searchErrors } from './searches/errors';
import { roadErrors } from './road/errors';
import { sellingErrors } from './selling/errors';
import { stockErrors } from './stock/errors';

const commonErrors = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  request_in_progress: 409,
  too_large: 413,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  sms_unavailable: 503,
} as const;

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  ...commonErrors,
  ...auctionErrors,
  ...authErrors,
  ...bookingErrors,
  ...catalogErrors,
  ...chatErrors,
  ...garageErrors,
  ...identityErrors,
  ...lenderErrors,
  ...loanErrors,
  ...historyErrors,
  ...photoErrors,
  ...searchErrors,
  ...roadErrors,
  ...sellingErrors,
  ...stockErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A field's path, with dots, to its field problem. */
    fields: z.record(z.string(), z.string()).optional(),
    /** Figures for the app's own wording, such as `attemptsLeft` or `retryAfterSeconds`. */
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
