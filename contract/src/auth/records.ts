import { z } from 'zod';

import { phone } from '../phone';
import { id, instant, optionalText } from '../values';

export const SIGN_IN_RESEND_SECONDS = 60;

export const ROLES = ['client', 'staff'] as const;

export const user = z.object({
  id,
  phone: z.string(),
  name: z.string().nullable(),
  city: z.string().nullable(),
  role: z.enum(ROLES),
  govVerified: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPair>;

/** Text, so that a leading zero counts. */
export const smsCode = z.string().regex(/^\d{6}$/, 'invalid_code');

export const phoneForm = z.object({ phone });

/** An empty value clears the field. */
export const profileForm = z.object({ name: optionalText(100), city: optionalText(100) });
