import { authEndpoints } from '@car-marketplace/contract/auth/endpoints';
import type { RequestOf } from '@car-marketplace/contract/endpoint';

import { call } from './call';
import { session, setSession, updateUser } from './session';
import { exchange } from './transport';

type BodyOf<Name extends 'requestCode' | 'verifyCode' | 'editProfile'> = RequestOf<
  (typeof authEndpoints)[Name]
>['body'];

export const account = {
  requestCode: (body: BodyOf<'requestCode'>) => call(authEndpoints.requestCode, { body }),

  signIn: (body: BodyOf<'verifyCode'>) => call(authEndpoints.verifyCode, { body }).then(setSession),

  /** Picks up what changed on the server, such as a new role or a verified identity. */
  reload: () => call(authEndpoints.me).then(updateUser),

  editProfile: (body: BodyOf<'editProfile'>) =>
    call(authEndpoints.editProfile, { body }).then(updateUser),

  erase: () => call(authEndpoints.deleteAccount).then(() => setSession(null)),

  /** The device forgets the session at once, whether or not the server can be told. */
  signOut: async () => {
    const refreshToken = session.get()?.refreshToken;
    await setSession(null);
    await exchange(authEndpoints.signOut, { body: { refreshToken } }).catch(() => undefined);
  },
};
