import { z } from 'zod';

import { endpoint } from '../endpoint';
import { instant } from '../values';
import { phoneForm, profileForm, smsCode, tokenPair, user } from './records';

const withRefreshToken = z.object({ refreshToken: z.string().min(1).max(200) });

export const authEndpoints = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/sms/request',
    access: 'guest',
    summary: 'Send a sign-in code',
    body: phoneForm,
    reply: z.object({ expiresAt: instant, resendAt: instant }),
  }),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/sms/verify',
    access: 'guest',
    summary: 'Sign in with the code, creating the account if it is new',
    body: phoneForm.extend({ code: smsCode }),
    reply: tokenPair.extend({ user }),
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    access: 'guest',
    summary: 'Exchange a refresh token for new tokens',
    body: withRefreshToken,
    reply: tokenPair.extend({ user }),
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'guest',
    summary: 'End the session',
    body: withRefreshToken,
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'The signed-in user',
    reply: user,
  }),
  editProfile: endpoint({
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Change the name or city',
    body: profileForm.partial(),
    reply: user,
  }),
  deleteAccount: endpoint({
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary: 'Erase the account; signed contracts are kept',
  }),
};
