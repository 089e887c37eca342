import { useFormat, useT } from '../../i18n';
import { Text } from '../ui';

/** The figure that a buyer looks for first. */
export function MonthlyPayment({ rub }: { rub: number }) {
  const t = useT();
  return (
    <Text color="secondary">
      <Text variant="display">{useFormat().rub(rub)}</Text> {t('loan.aMonth')}
    </Text>
  );
}
