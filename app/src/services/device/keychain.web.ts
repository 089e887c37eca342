import type { keychainEntry as phoneEntry } from './keychain';

/** Each tab is a device of its own: tabs that shared a rotating token would spend it twice. */
export const keychainEntry: typeof phoneEntry = name => ({
  read: () => Promise.resolve().then(() => sessionStorage.getItem(name)),
  write: secret => Promise.resolve().then(() => sessionStorage.setItem(name, secret)),
  clear: () => Promise.resolve().then(() => sessionStorage.removeItem(name)),
});

export const keychain = keychainEntry('session');
