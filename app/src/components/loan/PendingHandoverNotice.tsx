import { useLoanSummaries } from '../../hooks/loans';
import { useT } from '../../i18n';
import { Notice } from '../ui';

/** The server would refuse only at the signature, which is too late to learn of it. */
export function PendingHandoverNotice() {
  const t = useT();
  const isPending = useLoanSummaries().data?.some(({ standing }) => standing === 'signed');
  return isPending ? <Notice tone="warning" text={t('loan.errors.handover_pending')} /> : null;
}
