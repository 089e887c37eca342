import { type DeletionBlocker, deletionBlocker } from '@car-marketplace/contract/auth/errors';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useEraseAccount } from '../../hooks/account';
import { useT } from '../../i18n';
import { failedWith } from '../../services/failure';
import { Button, ConfirmDialog } from '../ui';

export function DeleteAccountButton({ onDeleted }: { onDeleted: () => void }) {
  const t = useT();
  const navigation = useNavigation();
  const erase = useEraseAccount({ inline: true, onSuccess: onDeleted });
  const [asking, setAsking] = useState(false);
  const blocker = failedWith(erase.error, 'account_in_use')
    ? deletionBlocker.safeParse(erase.error.details).data
    : undefined;

  function ask() {
    erase.reset();
    setAsking(true);
  }

  function open({ kind, id }: DeletionBlocker) {
    setAsking(false);
    if (kind === 'loan') navigation.navigate('LoanDetails', { loanId: id });
    else navigation.navigate('Lot', { lotId: id });
  }

  const question = blocker
    ? {
        title: t('profile.eraseBlocked'),
        message: t(`profile.blockers.${blocker.kind}`, { car: blocker.car }),
        confirmLabel: t(blocker.kind === 'loan' ? 'loan.viewOwn' : 'auctions.goTo'),
        onConfirm: () => open(blocker),
      }
    : {
        destructive: true,
        title: t('profile.eraseQuestion'),
        message: t('profile.eraseHint'),
        confirmLabel: t('profile.eraseConfirm'),
        busy: erase.isPending,
        error: erase.error,
        onConfirm: erase.run,
      };
  return (
    <>
      <Button variant="danger" icon="delete-outline" label={t('profile.erase')} onPress={ask} />
      <ConfirmDialog {...question} visible={asking} onCancel={() => setAsking(false)} />
    </>
  );
}
