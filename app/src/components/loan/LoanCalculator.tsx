import type { Financing } from '../../hooks/financing';
import { useProgrammes } from '../../hooks/loans';
import { useT } from '../../i18n';
import { Card, Divider, Loaded, Section, Skeleton } from '../ui';
import { Estimate } from './Estimate';
import { TermsFields } from './TermsFields';

export function LoanCalculator({ financing }: { financing: Financing }) {
  const t = useT();
  const programmes = useProgrammes();
  const { car, terms, setTerms, quote } = financing;
  if (car.loanBlock) return null;
  return (
    <Section title={t('loan.calculator')}>
      <Card>
        <TermsFields priceRub={car.priceRub} terms={terms} onChange={setTerms} />
        <Divider />
        <Loaded query={programmes} skeleton={<Skeleton height={160} />}>
          {() => <Estimate quote={quote} onChoose={setTerms} />}
        </Loaded>
      </Card>
    </Section>
  );
}
