import type { Car } from '@car-marketplace/contract/catalog/records';
import { isOpen } from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useGate } from '../../hooks/gate';
import { useLoanSummaries, useSignedLoan, useStartLoan } from '../../hooks/loans';
import { useT } from '../../i18n';
import { type TypedTerms, validTerms } from '../../utils/loans';
import { Button } from '../ui';

interface ApplyButtonProps {
  car: Car;
  /** From the calculator, to carry into the form. */
  chosen: TypedTerms | undefined;
  style?: StyleProp<ViewStyle>;
}

export function ApplyButton({ car, chosen, style }: ApplyButtonProps) {
  const t = useT();
  const navigation = useNavigation();
  const gate = useGate();
  const start = useStartLoan();
  const own = useLoanSummaries().data?.filter(({ carId }) => carId === car.id) ?? [];
  const signed = useSignedLoan();

  if (signed?.carId === car.id) {
    const open = () => navigation.navigate('LoanDetails', { loanId: signed.id });
    return <Button large label={t('loan.viewOwn')} onPress={open} style={style} />;
  }
  const invitation = own.some(isOpen) ? t('loan.resume') : t('loan.apply');
  return (
    <Button
      large
      label={car.loanBlock ? t(`loan.blocks.${car.loanBlock}`) : invitation}
      disabled={car.loanBlock !== null}
      busy={start.isPending}
      onPress={() =>
        gate(() => start.run({ carId: car.id, terms: chosen && validTerms(chosen, car.priceRub) }))
      }
      style={style}
    />
  );
}
