import type { Car } from '@car-marketplace/contract/catalog/records';
import { advertisedTerms } from '@car-marketplace/contract/loans/limits';

import { useQuote } from '../../hooks/quote';
import { useT } from '../../i18n';
import type { TypedTerms } from '../../utils/loans';
import { Card, Divider, Section } from '../ui';
import { Estimate } from './Estimate';
import { TermsFields } from './TermsFields';

interface LoanCalculatorProps {
  car: Car;
  /** Undefined until the buyer sets terms of their own. */
  chosen: TypedTerms | undefined;
  onChange: (terms: TypedTerms) => void;
}

export function LoanCalculator({ car, chosen, onChange }: LoanCalculatorProps) {
  const t = useT();
  const terms = chosen ?? advertisedTerms(car.priceRub);
  const quote = useQuote(car, terms);
  if (car.loanBlock) return null;
  return (
    <Section title={t('loan.calculator')}>
      <Card>
        <TermsFields priceRub={car.priceRub} terms={terms} onChange={onChange} />
        <Divider />
        <Estimate quote={quote} onChoose={onChange} />
      </Card>
    </Section>
  );
}
