import type {
  Access,
  Endpoint,
  ParsedRequestOf,
  ReplyOf,
} from '@car-marketplace/contract/endpoint';
import { errorReply } from '@car-marketplace/contract/errors';
import { IDEMPOTENCY_HEADER } from '@car-marketplace/contract/headers';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { isSameSecret } from '../keyring';
import type { Platform } from '../platform';
import { Refusal } from '../refusal';
import type { Caller, Identify } from './caller';
import { compiled } from './compiled';
import { writeOnce } from './idempotency';
import {
  type Download,
  type JsonBytes,
  jsonBytes,
  sendFile,
  sendJson,
  SerialisedJson,
} from './replies';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

interface CallerByAccess {
  guest: null;
  user: Caller;
  staff: Caller;
  /** Null for the operator token. */
  operator: Caller | null;
}

type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  caller: CallerByAccess[E['access']];
  request: FastifyRequest;
} & (E extends { upload: object } ? { file: Buffer } : unknown);

type Answer<E extends Endpoint> = E extends { download: object }
  ? Download
  : E extends { reply: z.ZodType }
    ? ReplyOf<E> | SerialisedJson
    : // eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- a handler with no reply
      void;

type Handler<E extends Endpoint> = (call: Call<E>) => Answer<E> | Promise<Answer<E>>;

const NO_REPLY = z.object({});

function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function schemaOf({
  path,
  access,
  summary,
  params,
  query,
  body,
  upload,
  reply,
  download,
}: Endpoint) {
  const file = { schema: z.file() };
  return {
    summary,
    description: `Access: ${access}.${upload ? ` The body is a file of at most ${upload.maxBytes} bytes.` : ''}`,
    tags: path.split('/').slice(1, 2),
    security: access === 'guest' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      200: download ? { content: { [download.contentType]: file } } : (reply ?? NO_REPLY),
      default: errorReply,
    },
  } satisfies FastifySchema;
}

/** Parsing drops whatever the contract does not name, so a stray column cannot leak. */
function toJson(endpoint: Endpoint, answer: unknown): JsonBytes {
  if (answer instanceof SerialisedJson) return answer.bytes;
  return jsonBytes(endpoint.reply ? compiled(endpoint.reply).parse(answer) : {});
}

/** Serves the contract's endpoints: access, validation, idempotency and the reply. */
export class Router {
  readonly endpoints: Endpoint[] = [];

  constructor(
    /** For the few routes that are pages or sockets rather than endpoints. */
    readonly fastify: FastifyInstance,
    private readonly platform: Platform,
    private readonly identify: Identify,
  ) {
    fastify.decorateRequest('caller', null);
  }

  /** For a guest route that shows more to some users. A token that is sent must be good. */
  async optionalCaller(request: FastifyRequest): Promise<Caller | null> {
    return request.headers.authorization === undefined ? null : this.admit(request, 'user');
  }

  handle<E extends Endpoint>(endpoint: E, handler: Handler<E>): void {
    const { method, path, access, upload, download } = endpoint;
    this.endpoints.push(endpoint);

    const respond = async (request: FastifyRequest, reply: FastifyReply) => {
      const { params, query, body, caller } = request;
      const file = upload && (body ?? Buffer.alloc(0));
      const call = { params, query, body, file, caller, request } as unknown as Call<E>;
      const answer = (): unknown => handler(call);
      if (download) return sendFile(reply, download.contentType, (await answer()) as Download);

      const run = async () => toJson(endpoint, await answer());
      const isKeyed = caller && method !== 'GET' && IDEMPOTENCY_HEADER in request.headers;
      const json = await (isKeyed ? writeOnce(this.platform, caller, request, run) : run());
      sendJson(reply, json, this.platform.clock);
    };

    // After the limit by address, and before the body is read, so that a stranger can neither flood
    // the database nor make us take in a large upload.
    const preParsing = async (request: FastifyRequest) => {
      request.caller = await this.admit(request, access);
      // A file is known by its bytes, and Fastify would refuse a malformed type.
      if (upload) delete request.headers['content-type'];
    };

    this.fastify.register((scope, _options, done) => {
      if (!endpoint.body) {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, parsed) =>
          parsed(null, bytes),
        );
      }
      scope.route({
        method,
        url: path,
        schema: schemaOf(endpoint),
        bodyLimit: upload?.maxBytes,
        preParsing: access === 'guest' ? [] : [preParsing],
        handler: respond,
      });
      done();
    });
  }

  private async admit(request: FastifyRequest, access: Access): Promise<Caller | null> {
    const token = bearerToken(request);
    if (access === 'operator' && isSameSecret(token, this.platform.config.operatorToken))
      return null;
    const caller = await this.identify(token);
    if (!caller) throw new Refusal('unauthenticated', 'Sign in first');
    if (access !== 'user' && caller.role !== 'staff') throw new Refusal('forbidden', 'Staff only');
    return caller;
  }
}
