import { SIGN_IN_RESEND_SECONDS } from '@car-marketplace/contract/auth/records';

import { useT } from '../i18n';
import { account } from '../services/account';
import { failedWith } from '../services/failure';
import { serverNow } from '../services/serverClock';
import { useCities, useCityName } from './reference';
import { useWrite, type WriteOptions } from './write';

export type SentCode = Pick<Awaited<ReturnType<typeof account.requestCode>>, 'resendAt'>;

/** A refusal to send yet means that a code went out moments ago, and that one can be entered. */
export function codeJustSent(error: unknown): SentCode | undefined {
  if (!failedWith(error, 'rate_limited')) return undefined;
  const seconds = Number(error.details.retryAfterSeconds);
  if (!(seconds <= SIGN_IN_RESEND_SECONDS)) return undefined;
  return { resendAt: new Date(serverNow() + seconds * 1000).toISOString() };
}

export const useRequestCode = (options: WriteOptions<SentCode, { phone: string }>) =>
  useWrite(account.requestCode, options);

export const useSignIn = (options: WriteOptions) => useWrite(account.signIn, options);

export const useEditProfile = (options: WriteOptions) => useWrite(account.editProfile, options);

export const useEraseAccount = (options: WriteOptions) => useWrite(account.erase, options);

export const useSignOut = () => useWrite(account.signOut);

/** No city, the user's own even if the list lacks it, and then the largest. */
export function useCityOptions(own: string | null | undefined) {
  const t = useT();
  const cityName = useCityName();
  const listed = useCities().data?.map(({ name }) => name) ?? [];
  const names = new Set(own ? [own, ...listed] : listed);
  return [
    { value: '', label: t('profile.noCity') },
    ...[...names].map(name => ({ value: name, label: cityName(name) })),
  ];
}
