import type { keychain as phoneKeychain } from './keychain';

const KEY = 'session';

/** Each tab is a device of its own: tabs that shared a rotating token would spend it twice. */
export const keychain: typeof phoneKeychain = {
  read: () => Promise.resolve().then(() => sessionStorage.getItem(KEY)),
  write: secret => Promise.resolve().then(() => sessionStorage.setItem(KEY, secret)),
  clear: () => Promise.resolve().then(() => sessionStorage.removeItem(KEY)),
};
