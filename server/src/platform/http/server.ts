import { randomUUID } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import { isExemptFromAddressLimits } from '../config';
import type { Platform } from '../platform';
import { rateLimited, Refusal } from '../refusal';
import { replyWithError } from './errors';
import { forgetOldWrites } from './idempotency';
import { standardHeaders } from './replies';
import { validatorOf } from './validation';

const MAX_JSON_BYTES = 1024 * 1024;

/** Fastify with what every route shares: validation, errors, limits, headers and the access log. */
export async function createHttpServer(platform: Platform): Promise<FastifyInstance> {
  const { config, clock } = platform;
  const loggerInstance: FastifyBaseLogger = platform.log;
  const fastify = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: replyWithError,
  });

  fastify.setValidatorCompiler(validatorOf);
  // The router serialises. Reply schemas are on the routes for OpenAPI alone.
  fastify.setSerializerCompiler(() => JSON.stringify);
  fastify.setErrorHandler(replyWithError);
  fastify.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such route');
  });

  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    for (const [name, value] of Object.entries(standardHeaders(reply, clock))) {
      if (!reply.hasHeader(name)) reply.header(name, value);
    }
    done();
  });
  fastify.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime * 100) / 100;
    // The route's pattern, because a URL may carry a phone, a place or a portal code.
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms });
    done();
  });

  await fastify.register(rateLimit, {
    max: config.requestsPerMinutePerAddress,
    timeWindow: 60_000,
    // Only a refusal tells of the limit.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    allowList: request => isExemptFromAddressLimits(config, request.ip),
    errorResponseBuilder: (_request, { ttl }) =>
      rateLimited('Too many requests from this address', Math.ceil(ttl / 1000)),
  });

  platform.sweeps.every('forget old idempotency keys', 3600, () => forgetOldWrites(platform));
  return fastify;
}
