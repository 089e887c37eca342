import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** One secret, which stays out of backups and off the user's other devices. */
export function keychainEntry(name: string) {
  const service = `car-marketplace.${name}`;
  return {
    read: async (): Promise<string | null> => {
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    write: async (secret: string): Promise<void> => {
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      await setGenericPassword(name, secret, { service, accessible });
    },
    clear: async (): Promise<void> => {
      await resetGenericPassword({ service });
    },
  };
}

export const keychain = keychainEntry('session');
