import type { QuotedOffer } from '@car-marketplace/contract/loans/records';

import { useFormat, useT } from '../../i18n';
import { LabelValue, Stack } from '../ui';

/** What an offer costs. The rate and the full cost are in the same type, as the law asks. */
export function OfferCosts({ offer }: { offer: QuotedOffer }) {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="sm">
      <LabelValue label={t('loan.figures.rate')} value={format.percent(offer.ratePct)} />
      <LabelValue label={t('loan.figures.psk')} value={format.exactPercent(offer.pskPct)} />
      <LabelValue label={t('loan.figures.overpayment')} value={format.kop(offer.pskKop)} />
      {offer.requiredCostRub > 0 && (
        <LabelValue
          label={t('loan.figures.insuranceWithin')}
          value={format.rub(offer.requiredCostRub)}
        />
      )}
      <LabelValue label={t('loan.figures.total')} value={format.kop(offer.totalKop)} />
    </Stack>
  );
}
