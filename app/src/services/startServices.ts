import type { QueryClient } from '@tanstack/react-query';

import { languagePreference } from '../i18n';
import { schemePreference } from '../theme';
import { account } from './account';
import { followChat } from './chatCache';
import { watchConnectivity } from './connectivity';
import { files } from './device/files';
import { forgetLoanInProgress } from './loanDraft';
import { maintainOfflineCache, restoreOfflineCache } from './offlineCache';
import { keepOutbox } from './outbox';
import { currentUserId, onUserChange, restoreSession } from './session';
import { socket } from './socket';
import { valuationDraft } from './valuationDraft';

/** Reads all that the first screen needs from the device, and returns a way to stop. */
export async function startServices(queryClient: QueryClient): Promise<() => void> {
  const stopWatching = watchConnectivity();
  await Promise.all([restoreSession(), languagePreference.restored, schemePreference.restored]);
  await restoreOfflineCache(queryClient);

  // Until the server answers, the user is as the keychain remembers them.
  if (currentUserId()) account.reload().catch(() => undefined);

  const stops = [
    stopWatching,
    maintainOfflineCache(queryClient),
    ...(await Promise.all([keepOutbox(), valuationDraft.keep()])),
    followChat(queryClient),
    socket.keepOpen(),
    onUserChange(() => files.discardOpened()),
    onUserChange(previousId => previousId && forgetLoanInProgress()),
    () => queryClient.clear(),
  ];
  return () => stops.forEach(stop => stop());
}
