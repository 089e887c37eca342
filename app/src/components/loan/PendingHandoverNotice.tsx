import { useNavigation } from '@react-navigation/native';

import { useSignedLoan } from '../../hooks/loans';
import { useT } from '../../i18n';
import { Button, Notice } from '../ui';

/** The server would refuse only at the signature, which is too late to learn of it. */
export function PendingHandoverNotice() {
  const t = useT();
  const navigation = useNavigation();
  const signed = useSignedLoan();
  if (!signed) return null;
  return (
    <Notice tone="warning" text={t('loan.errors.handover_pending')}>
      <Button
        variant="neutral"
        label={t('loan.viewOwn')}
        onPress={() => navigation.navigate('LoanDetails', { loanId: signed.id })}
      />
    </Notice>
  );
}
