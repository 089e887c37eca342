import type { LoanApplication } from '@car-marketplace/contract/loans/records';

import { useWithdraw } from '../../hooks/loans';
import { useT } from '../../i18n';
import { ConfirmButton } from '../ui';

export function WithdrawButton({ loan }: { loan: LoanApplication }) {
  const t = useT();
  const withdraw = useWithdraw(loan.id);
  const what = loan.status === 'signed' ? 'loan' : 'application';
  return (
    <ConfirmButton
      variant="danger"
      label={t(`loan.withdraw.${what}.action`)}
      busy={withdraw.isPending}
      onPress={() => withdraw.run()}
      question={{
        title: t(`loan.withdraw.${what}.question`),
        message: t(`loan.withdraw.${what}.text`),
        confirmLabel: t('loan.withdraw.confirm'),
        cancelLabel: t('loan.withdraw.keep'),
        destructive: true,
      }}
    />
  );
}
