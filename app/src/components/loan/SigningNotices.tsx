import type { HistoryChange } from '@car-marketplace/contract/history/records';
import type { LoanContract, LoanOffer } from '@car-marketplace/contract/loans/records';

import { useFormat, useT } from '../../i18n';
import { HistoryChangeList } from '../history/HistoryChangeList';
import { Notice } from '../ui';
import { PendingHandoverNotice } from './PendingHandoverNotice';

interface SigningNoticesProps {
  offer: LoanOffer;
  contract: LoanContract;
  /** Null while the history is as the contract has it. */
  historyChanges: readonly HistoryChange[] | null;
  carBlocked: boolean;
}

/** Whatever a buyer must know before signing, above the figures. */
export function SigningNotices({
  offer,
  contract,
  historyChanges,
  carBlocked,
}: SigningNoticesProps) {
  const t = useT();
  const format = useFormat();
  return (
    <>
      {historyChanges && (
        <Notice
          tone={carBlocked ? 'error' : 'warning'}
          title={t('loan.signing.historyChanged')}
          text={t(carBlocked ? 'loan.reasons.car_unavailable' : 'loan.signing.historyChangedText')}
        />
      )}
      {!!historyChanges?.length && <HistoryChangeList changes={historyChanges} />}
      {contract.outdated && <Notice tone="warning" text={t('loan.errors.contract_outdated')} />}
      <PendingHandoverNotice />
      {contract.debtWarning && (
        <Notice
          tone="warning"
          title={t('loan.offers.burden', { share: format.percent(offer.debtBurdenPct) })}
          text={t('loan.signing.debtWarning')}
        />
      )}
      {contract.legalChecks !== 'fresh' && (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          title={t(`loan.signing.legalChecks.${contract.legalChecks}`)}
          text={t('loan.signing.legalChecks.text')}
        />
      )}
    </>
  );
}
