import type { Car } from '@car-marketplace/contract/catalog/records';
import { advertisedTerms } from '@car-marketplace/contract/loans/limits';

import { useQuote } from '../../hooks/quote';
import { useFormat, useT } from '../../i18n';
import type { TypedTerms } from '../../utils/loans';
import { Text } from '../ui';

/** The card's "from N a month", until the buyer sets terms of their own in the calculator. */
export function PaymentHint({ car, chosen }: { car: Car; chosen: TypedTerms | undefined }) {
  const t = useT();
  const format = useFormat();
  const quote = useQuote(car, chosen ?? advertisedTerms(car.priceRub));
  const monthlyRub = chosen ? quote?.items[0]?.monthlyRub : car.fromMonthlyRub;
  if (car.loanBlock || monthlyRub == null) return null;
  return (
    <Text variant="label" color="accent">
      {t('catalog.fromMonthly', { amount: format.rub(monthlyRub) })}
    </Text>
  );
}
