import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { sql } from 'drizzle-orm';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { serviceEndpoints } from '@car-marketplace/contract/service';

import { version } from '../../../../package.json';
import type { Platform } from '../platform';
import { jsonBytes, SerialisedJson } from './replies';
import type { Router } from './router';

/** Readiness and the API's description. Call it first: OpenAPI lists the routes added after it. */
export async function serviceRoutes(router: Router, { db }: Platform): Promise<void> {
  const { fastify } = router;
  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Car Marketplace', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await fastify.register(swaggerUi, { routePrefix: '/docs', staticCSP: true });

  router.handle(serviceEndpoints.openApi, () => new SerialisedJson(jsonBytes(fastify.swagger())));
  router.handle(serviceEndpoints.health, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ready' as const };
  });
}
