import { ageOf } from '@car-marketplace/contract/identity/age';
import { MIN_APPLICANT_AGE } from '@car-marketplace/contract/loans/limits';
import { isoDate, optionalText, text } from '@car-marketplace/contract/values';
import { z } from 'zod';

import { PortalRefusal } from './refusal';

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

const portalDate = z
  .string()
  .transform(date => date.split('.').reverse().join('-'))
  .pipe(isoDate);

const portalPassport = z.object({
  id: z.number(),
  type: z.literal('RF_PASSPORT'),
  vrfStu: z.literal('VERIFIED'),
  series: text(10),
  number: text(10),
  issueDate: portalDate,
  issuedBy: text(500),
  issueId: text(10).optional(),
});

const portalPerson = z.object({
  lastName: text(200),
  firstName: text(200),
  middleName: optionalText(200).optional(),
  birthDate: portalDate.optional(),
  trusted: z.boolean().optional(),
  inn: optionalText(12).optional(),
  rIdDoc: z.number().optional(),
  documents: z.object({ elements: z.array(z.unknown()).optional() }).optional(),
});

/** Reads the portal's reply, or refuses with what the account lacks. */
export function readPerson(portalSubject: string, reply: unknown, now: Date): VerifiedPerson {
  const { trusted, birthDate, inn, rIdDoc, documents, ...name } = portalPerson.parse(reply);
  const passports = (documents?.elements ?? []).flatMap(
    document => portalPassport.safeParse(document).data ?? [],
  );
  const passport = passports.find(({ id }) => id === rIdDoc) ?? passports[0];

  if (!trusted) throw new PortalRefusal('unconfirmed');
  if (!birthDate) throw new PortalRefusal('no_birth_date');
  if (ageOf(birthDate, now) < MIN_APPLICANT_AGE) throw new PortalRefusal('underage');
  if (!passport) throw new PortalRefusal('no_passport');
  if (!inn) throw new PortalRefusal('no_inn');

  const { series, number, issueDate, issuedBy, issueId = null } = passport;
  return {
    portalSubject,
    lastName: name.lastName,
    firstName: name.firstName,
    middleName: name.middleName || null,
    birthDate,
    inn,
    passport: { series, number, issueDate, issuedBy, issueId },
  };
}
