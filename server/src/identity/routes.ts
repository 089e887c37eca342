import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { settleCallback } from './callback';
import { sendClosingPage } from './closingPage';
import { pageLanguage } from './page';
import type { Portal } from './portalClient';
import { CALLBACK_PATH } from './protocol';

export function identityRoutes({ fastify }: Router, platform: Platform, portal: Portal): void {
  fastify.get(CALLBACK_PATH, { schema: { hide: true } }, async (request, reply) => {
    const message = await settleCallback(platform, portal, request.query);
    return sendClosingPage(reply, message, pageLanguage(request));
  });
}
