import { z } from 'zod';

export const authErrors = {
  wrong_code: 400,
  code_expired: 400,
  session_ended: 401,
  account_in_use: 409,
} as const;

/** The `details` of `account_in_use`. The id is the loan's, or else the lot's. */
export const deletionBlocker = z.object({
  kind: z.enum(['loan', 'bid', 'win']),
  id: z.string(),
  car: z.string(),
});
export type DeletionBlocker = z.infer<typeof deletionBlocker>;
