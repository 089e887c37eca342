import { notificationEndpoints as endpoints } from '@car-marketplace/contract/notifications/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { markShown, readInbox } from './inbox';
import { changePushSettings, readPushSettings } from './settings';

export function notificationRoutes(router: Router, platform: Platform): void {
  const { db } = platform;
  router.handle(endpoints.inbox, async ({ caller }) => ({
    items: await readInbox(db, caller.userId),
  }));
  router.handle(endpoints.markShown, ({ caller, body }) => markShown(db, caller.userId, body.ids));
  router.handle(endpoints.settings, ({ caller }) => readPushSettings(db, caller.userId));
  router.handle(endpoints.changeSettings, ({ caller, body }) =>
    platform.transaction(tx => changePushSettings(tx, caller.userId, body)),
  );
}
