import { useState } from 'react';

import { useEraseAccount } from '../../hooks/account';
import { useT } from '../../i18n';
import { Button, ConfirmDialog } from '../ui';

export function DeleteAccountButton({ onDeleted }: { onDeleted: () => void }) {
  const t = useT();
  const erase = useEraseAccount({ inline: true, onSuccess: onDeleted });
  const [asking, setAsking] = useState(false);

  function ask() {
    erase.reset();
    setAsking(true);
  }

  return (
    <>
      <Button variant="danger" icon="delete-outline" label={t('profile.erase')} onPress={ask} />
      <ConfirmDialog
        visible={asking}
        destructive
        title={t('profile.eraseQuestion')}
        message={t('profile.eraseHint')}
        confirmLabel={t('profile.eraseConfirm')}
        busy={erase.isPending}
        error={erase.error}
        onConfirm={erase.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
