import { z } from 'zod';

/**
 * Why a field is wrong. A schema's message is one of these, so a form and the server's
 * `error.fields` say the same thing and the app words it in the user's language.
 */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'too_small',
  'too_big',
  'too_short',
  'too_long',
  'invalid_phone',
  'invalid_code',
  'invalid_vin',
  'invalid_amount',
  'invalid_date',
  'future_date',
  'past_date',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

function problemOf(issue: z.core.$ZodRawIssue): FieldProblem {
  if (issue.input == null || issue.input === '') return 'required';
  const hasLength = typeof issue.input === 'string' || Array.isArray(issue.input);
  if (issue.code === 'too_small') return hasLength ? 'too_short' : 'too_small';
  if (issue.code === 'too_big') return hasLength ? 'too_long' : 'too_big';
  return 'invalid';
}

/** Makes every schema speak in field problems. The app and the server call it once at start. */
export function reportFieldProblems(): void {
  z.config({ customError: problemOf });
}

type Problem = Pick<z.core.$ZodIssue, 'path' | 'message'>;

/** Zod blames a whole union or object. The field at fault is in the branch that got furthest. */
export function pinpoint(issue: z.core.$ZodIssue): Problem[] {
  const within = ({ path, message }: Problem) => ({ path: [...issue.path, ...path], message });
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => within({ path: [key], message: issue.message }));
  }
  if (issue.code !== 'invalid_union') return [issue];
  const furthest = issue.errors.find(branch => branch.some(({ path }) => path.length > 0));
  return furthest?.flatMap(pinpoint).map(within) ?? [issue];
}
