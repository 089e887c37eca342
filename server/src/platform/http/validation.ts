import { pinpoint } from '@car-marketplace/contract/validation';
import type { z } from 'zod';

import { invalidField, Refusal } from '../refusal';

const MAX_REPORTED_FIELDS = 20;

/** The value as its schema gives it, or 400 naming each wrong field. */
export function validated<S extends z.ZodType>(schema: S, value: unknown): z.output<S> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues
    .flatMap(pinpoint)
    .slice(0, MAX_REPORTED_FIELDS)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const summary = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  throw new Refusal('invalid_input', summary.join('; '), { fields });
}

export function parseJsonFile(bytes: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const cause = error instanceof Error ? `: ${error.message}` : '';
    throw invalidField('body', 'invalid', `The file is not complete JSON in UTF-8${cause}`);
  }
}

/** Validates one part of a request for Fastify. */
export function validatePart(schema: z.ZodType, part: string | undefined, value: unknown): unknown {
  if (part === 'querystring') {
    // `?priceMax=` is how a form says "not set".
    const query = value as Record<string, unknown>;
    for (const name in query) if (query[name] === '') Reflect.deleteProperty(query, name);
    return validated(schema, query);
  }
  try {
    return validated(schema, value ?? {});
  } catch (error) {
    const isMalformedId =
      part === 'params' &&
      error instanceof Refusal &&
      Object.keys(error.particulars.fields ?? {}).some(name => /^id$|Id$/.test(name));
    throw isMalformedId ? new Refusal('not_found', 'No such record') : error;
  }
}
