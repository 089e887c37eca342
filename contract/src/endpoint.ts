import type { z } from 'zod';

/**
 * Who may call: anyone, any signed-in user, or staff only. `operator` admits staff and also the
 * command line's operator token.
 */
export type Access = 'guest' | 'user' | 'staff' | 'operator';

/** A body or reply that is a file rather than JSON. */
export interface FileContent {
  contentType: string;
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes, whatever its content type. */
  upload?: { maxBytes: number };
  /** The JSON reply. With neither `reply` nor `download`, the reply is `{}`. */
  reply?: z.ZodType;
  download?: FileContent;
}

/** Declares a route once. The server's handler, the app's call and OpenAPI all derive from it. */
export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** What a handler receives, validated and normalised. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : Record<string, never>;

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
