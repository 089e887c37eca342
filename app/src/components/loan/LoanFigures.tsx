import type { LoanApplication, LoanOffer } from '@car-marketplace/contract/loans/records';

import { useFormat, useT } from '../../i18n';
import { Card, Divider, LabelValue, Stack, Text } from '../ui';
import { MonthlyPayment } from './MonthlyPayment';
import { OfferCosts } from './OfferCosts';

/** The deal on one card. */
export function LoanFigures({ loan, offer }: { loan: LoanApplication; offer: LoanOffer }) {
  const t = useT();
  const format = useFormat();
  const { contract, downPaymentRub } = loan;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{offer.bank}</Text>
        <MonthlyPayment rub={offer.monthlyRub} />
      </Stack>
      <Divider />
      <Stack gap="sm">
        <LabelValue label={t('loan.figures.amount')} value={format.rub(offer.amountRub)} />
        <LabelValue label={t('loan.terms.downPayment')} value={format.rub(downPaymentRub ?? 0)} />
        <LabelValue
          label={t('loan.terms.term')}
          value={t('loan.months', { count: offer.termMonths })}
        />
        {contract && (
          <LabelValue
            label={t('loan.figures.firstPayment')}
            value={format.date(contract.firstPaymentDate)}
          />
        )}
      </Stack>
      <Divider />
      <OfferCosts offer={offer} />
    </Card>
  );
}
