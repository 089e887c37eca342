import { authEndpoints as auth } from '@car-marketplace/contract/auth/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { editProfile, readUser } from './accounts';
import { eraseAccount } from './erasure';
import { refreshSession, signOut } from './sessions';
import { sendSignInCode, signIn } from './signIn';

export function authRoutes(router: Router, platform: Platform): void {
  const { db } = platform;
  router.handle(auth.requestCode, ({ body, request }) =>
    sendSignInCode(platform, body.phone, request.ip),
  );
  router.handle(auth.verifyCode, ({ body }) => signIn(platform, body.phone, body.code));
  router.handle(auth.refresh, ({ body }) => refreshSession(platform, body.refreshToken));
  router.handle(auth.signOut, ({ body }) => signOut(platform, body.refreshToken));
  router.handle(auth.me, ({ caller }) => readUser(db, caller.userId));
  router.handle(auth.editProfile, ({ caller, body }) => editProfile(db, caller.userId, body));
  router.handle(auth.deleteAccount, ({ caller }) => eraseAccount(platform, caller.userId));
}
