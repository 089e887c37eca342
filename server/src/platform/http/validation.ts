import { pinpoint } from '@car-marketplace/contract/validation';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { invalidField, Refusal } from '../refusal';
import { compiled } from './compiled';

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

/**
 * Every parameter is present in the result, undefined if it was not given. Queries of one shape are
 * read several times faster than queries of a thousand.
 */
function queryValidator(schema: z.ZodObject) {
  const unset = Object.fromEntries(Object.keys(schema.shape).map(name => [name, undefined]));
  return (given: Record<string, unknown>) => {
    const query: Record<string, unknown> = { ...unset };
    for (const name in given) {
      // `?priceMax=` is how a form says "not set".
      if (given[name] !== '' && Object.hasOwn(unset, name)) query[name] = given[name];
    }
    return { value: validated(compiled(schema), query) };
  };
}

function isMalformedId(error: unknown): boolean {
  const fields = error instanceof Refusal ? error.particulars.fields : undefined;
  return Object.keys(fields ?? {}).some(name => /^id$|Id$/.test(name));
}

/** Fastify's validator for one part of a request. */
export const validatorOf: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
  if (httpPart === 'querystring') return queryValidator(schema as z.ZodObject);
  return (value: unknown) => {
    try {
      return { value: validated(compiled(schema), value ?? {}) };
    } catch (error) {
      if (httpPart === 'params' && isMalformedId(error)) {
        throw new Refusal('not_found', 'No such record');
      }
      throw error;
    }
  };
};
