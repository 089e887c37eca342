import type { LoanTerms } from '@car-marketplace/contract/loans/limits';
import type { Quote } from '@car-marketplace/contract/loans/records';

import { useProgrammes } from '../../hooks/loans';
import { useFormat, useT } from '../../i18n';
import { LabelValue, Loaded, Notice, Skeleton, Stack, Text } from '../ui';
import { MonthlyPayment } from './MonthlyPayment';
import { NearestTerms } from './NearestTerms';

interface EstimateProps {
  quote: Quote | null;
  /** The quote took the buyer's own answers into account. */
  personal?: boolean;
  onChoose: (terms: LoanTerms) => void;
}

/** The cheapest offer on these terms. By law, the range of full costs stands beside its rate. */
export function Estimate({ quote, personal, onChoose }: EstimateProps) {
  const t = useT();
  const format = useFormat();
  const programmes = useProgrammes();
  if (!quote) {
    return (
      <Loaded query={programmes} skeleton={<Skeleton height={160} />}>
        {() => <Text color="secondary">{t('loan.estimate.needsTerms')}</Text>}
      </Loaded>
    );
  }

  const { items, pskRange, reason } = quote;
  const [cheapest] = items;
  if (!cheapest || !pskRange) {
    return (
      <Stack>
        <Notice tone="warning" text={t(`loan.reasons.${reason ?? 'no_programmes'}`)} />
        <NearestTerms options={quote.nearestTerms} onChoose={onChoose} />
      </Stack>
    );
  }

  const costs = [...new Set([pskRange.minPct, pskRange.maxPct])].map(format.exactPercent);
  return (
    <Stack gap="sm">
      <MonthlyPayment rub={cheapest.monthlyRub} />
      <LabelValue label={t('loan.figures.amount')} value={format.rub(quote.amountRub)} />
      <LabelValue label={t('loan.figures.rate')} value={format.percent(cheapest.ratePct)} />
      <LabelValue label={t('loan.figures.psk')} value={costs.join(' – ')} />
      {cheapest.requiredCostRub > 0 && (
        <LabelValue
          label={t('loan.figures.insurance')}
          value={format.rub(cheapest.requiredCostRub)}
        />
      )}
      <Text variant="caption" color="secondary">
        {personal
          ? t('loan.estimate.personal')
          : t('loan.estimate.assumptions', { count: items.length })}
      </Text>
    </Stack>
  );
}
