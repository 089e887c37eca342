import type { LoanApplication } from '@car-marketplace/contract/loans/records';
import { useState } from 'react';

import { useWithdraw } from '../../hooks/loans';
import { useT } from '../../i18n';
import { Button, ConfirmDialog } from '../ui';

export function WithdrawButton({ loan }: { loan: LoanApplication }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const withdraw = useWithdraw(loan.id, { inline: true, onSuccess: () => setAsking(false) });
  const what = loan.status === 'signed' ? 'loan' : 'application';
  return (
    <>
      <Button
        variant="danger"
        label={t(`loan.withdraw.${what}.action`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t(`loan.withdraw.${what}.question`)}
        message={t(`loan.withdraw.${what}.text`)}
        confirmLabel={t('loan.withdraw.confirm')}
        cancelLabel={t('loan.withdraw.keep')}
        busy={withdraw.isPending}
        error={withdraw.error}
        onConfirm={() => withdraw.run()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
