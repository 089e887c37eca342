import { useState } from 'react';

import { useSignOut } from '../../hooks/account';
import { useT } from '../../i18n';
import { Button, ConfirmDialog } from '../ui';

export function SignOutButton() {
  const t = useT();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="logout"
        label={t('profile.signOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        destructive
        title={t('profile.signOutQuestion')}
        message={t('profile.signOutHint')}
        confirmLabel={t('profile.signOutConfirm')}
        onConfirm={signOut.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
