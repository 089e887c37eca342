import type { LoanTerms } from '@car-marketplace/contract/loans/limits';
import type { NearestTerms as Terms } from '@car-marketplace/contract/loans/records';

import { useFormat, useT } from '../../i18n';
import { ListRow, RowGroup } from '../ui';

interface NearestTermsProps {
  options: readonly Terms[];
  onChoose: (terms: LoanTerms) => void;
}

/** Terms that lenders would take, each a tap away. */
export function NearestTerms({ options, onChoose }: NearestTermsProps) {
  const t = useT();
  const format = useFormat();
  if (options.length === 0) return null;
  return (
    <RowGroup>
      {options.map(({ monthlyRub, downPaymentRub, termMonths }) => (
        <ListRow
          key={`${downPaymentRub} ${termMonths}`}
          icon="check"
          tone="success"
          title={t('loan.downAndTerm', {
            down: format.rub(downPaymentRub),
            term: t('loan.months', { count: termMonths }),
          })}
          subtitle={t('loan.perMonth', { payment: format.rub(monthlyRub) })}
          onPress={() => onChoose({ downPaymentRub, termMonths })}
        />
      ))}
    </RowGroup>
  );
}
