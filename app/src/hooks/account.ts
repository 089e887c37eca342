import { account } from '../services/account';
import { useWrite, type WriteOptions } from './write';

export type SentCode = Awaited<ReturnType<typeof account.requestCode>>;

export const useRequestCode = (options: WriteOptions<SentCode, { phone: string }>) =>
  useWrite(account.requestCode, options);

export const useSignIn = (options: WriteOptions) => useWrite(account.signIn, options);

export const useEditProfile = (options: WriteOptions) => useWrite(account.editProfile, options);

export const useEraseAccount = (options: WriteOptions) => useWrite(account.erase, options);

export const useSignOut = () => useWrite(account.signOut);
