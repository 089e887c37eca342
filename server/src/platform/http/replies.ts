import type { ServerResponse } from 'node:http';

import { SERVER_TIME_HEADER } from '@car-marketplace/contract/headers';
import type { FastifyReply } from 'fastify';

import type { Clock } from '../clock';

/**
 * JSON in UTF-8, one character to a byte. Such strings are smaller than Buffers, join faster, and
 * reach the socket in one piece with the headers.
 */
export type JsonBytes = string & { readonly encoding: 'latin1' };

export function jsonBytes(value: unknown): JsonBytes {
  return Buffer.from(JSON.stringify(value)).toString('latin1') as JsonBytes;
}

/** A JSON reply that is already serialised. It is sent as it is, unchecked. */
export class SerialisedJson {
  constructor(readonly bytes: JsonBytes) {}
}

/** What every reply bears, unless its route says otherwise. */
export function standardHeaders({ request }: FastifyReply, clock: Clock): Record<string, string> {
  return {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'x-request-id': request.id,
    [SERVER_TIME_HEADER]: String(clock.now().getTime()),
  };
}

const unsent: [ServerResponse, JsonBytes][] = [];

/**
 * The replies of one turn of the event loop are written together. Writing each between two requests
 * would keep pushing our code and data out of the processor's caches, and halve a busy node's rate.
 */
function writeUnsent(): void {
  for (const [response, bytes] of unsent.splice(0)) response.end(bytes, 'latin1');
}

/** Written past Fastify, which would take any string for text and encode it again. */
export function sendJson(reply: FastifyReply, bytes: JsonBytes, clock: Clock): void {
  const headers = standardHeaders(reply, clock);
  headers['content-type'] = 'application/json; charset=utf-8';
  headers['content-length'] = String(bytes.length);
  const response = reply.hijack().raw.writeHead(200, headers);
  if (unsent.push([response, bytes]) === 1) setImmediate(writeUnsent);
}

/** The reply of an endpoint with `download`. */
export interface Download {
  bytes: Buffer | string;
  /** ASCII, chosen by us. With a name, browsers save the file. */
  fileName?: string;
  /** `no-store` unless given. */
  cacheControl?: string;
}

export function sendFile(reply: FastifyReply, contentType: string, file: Download): FastifyReply {
  if (file.fileName) reply.header('content-disposition', `attachment; filename="${file.fileName}"`);
  if (file.cacheControl) reply.header('cache-control', file.cacheControl);
  return reply.type(contentType).send(file.bytes);
}
