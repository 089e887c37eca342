import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'car-marketplace.session';

/** One secret, which stays out of backups and off the user's other devices. */
export const keychain = {
  async read(): Promise<string | null> {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret: string): Promise<void> {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', secret, { service, accessible });
  },
  async clear(): Promise<void> {
    await resetGenericPassword({ service });
  },
};
