import { tz } from '@date-fns/tz';
import { format, parse } from 'date-fns';

export const AUTHORIZE_PATH = '/aas/oauth2/v2/ac';
export const TOKEN_PATH = '/aas/oauth2/v3/te';
export const PERSON_PATH = '/rs/prns';

/** Ours: where the portal sends the user back. */
export const CALLBACK_PATH = '/identity/callback';

/** Lenders must have the taxpayer number. */
export const SCOPE = 'openid fullname birthdate id_doc inn';

const TIMESTAMP_FORMAT = 'yyyy.MM.dd HH:mm:ss xx';

export function formatTimestamp(moment: Date): string {
  return format(moment, TIMESTAMP_FORMAT, { in: tz('UTC') });
}

export function parseTimestamp(timestamp: string): Date {
  return parse(timestamp, TIMESTAMP_FORMAT, 0);
}

interface SignedFields {
  client_id: string;
  scope: string;
  timestamp: string;
  state: string;
  redirect_uri: string;
  code?: string;
}

/** What `client_secret` signs. The portal's first version used another order. */
export function signedText(fields: SignedFields): string {
  const { client_id, scope, timestamp, state, redirect_uri, code = '' } = fields;
  return client_id + scope + timestamp + state + redirect_uri + code;
}
