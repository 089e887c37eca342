import type { LoanApplication, LoanOffer } from '@car-marketplace/contract/loans/records';

import { useFormat, useT } from '../../i18n';
import { DealershipSection } from '../catalog/DealershipSection';
import { ListRow, RowGroup, Section } from '../ui';

/** For a signed loan whose car is still at the dealership. */
export function NextSteps({ loan, offer }: { loan: LoanApplication; offer: LoanOffer }) {
  const t = useT();
  const format = useFormat();
  const toPay = [
    loan.downPaymentRub && t('loan.next.downPayment', { amount: format.rub(loan.downPaymentRub) }),
    offer.requiredCostRub &&
      t('loan.next.insurance', { amount: format.rub(offer.requiredCostRub) }),
  ];
  return (
    <>
      <Section title={t('loan.next.title')}>
        <RowGroup>
          <ListRow
            icon="phone-incoming-outline"
            title={t('loan.next.call')}
            subtitle={t('loan.next.callText')}
          />
          <ListRow
            icon="car-key"
            title={t('loan.next.collect')}
            subtitle={[t('loan.next.passport'), ...toPay].filter(Boolean).join(' ')}
          />
          {loan.contract && (
            <ListRow
              icon="calendar-check-outline"
              title={t('loan.figures.firstPayment')}
              subtitle={t('loan.next.paymentText', {
                amount: format.rub(offer.monthlyRub),
                date: format.date(loan.contract.firstPaymentDate),
              })}
            />
          )}
        </RowGroup>
      </Section>
      <DealershipSection dealershipId={loan.dealershipId} />
    </>
  );
}
