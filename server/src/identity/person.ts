import { z } from 'zod';

/** Who the portal says the user is. Dates are `YYYY-MM-DD`. */
export const verifiedPerson = z.object({
  /** The portal's own id of the person, the same at every sign-in. */
  portalSubject: z.string(),
  lastName: z.string(),
  firstName: z.string(),
  middleName: z.string().nullable(),
  birthDate: z.string(),
  inn: z.string(),
  passport: z.object({
    series: z.string(),
    number: z.string(),
    issueDate: z.string(),
    issuedBy: z.string(),
    /** The issuing office's code. */
    issueId: z.string().nullable(),
  }),
});
export type VerifiedPerson = z.infer<typeof verifiedPerson>;
