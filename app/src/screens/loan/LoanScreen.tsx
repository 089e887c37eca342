import { useEffect } from 'react';

import { CurrentStep } from '../../components/loan/CurrentStep';
import { IconButton } from '../../components/ui';
import { useResumable } from '../../hooks/loans';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function LoanScreen({ route, navigation }: ScreenProps<'Loan'>) {
  const t = useT();
  const { loanId } = route.params;
  useResumable(loanId);

  useEffect(() => {
    const openDetails = () => navigation.navigate('LoanDetails', { loanId });
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="information-outline"
          label={t('loan.details.title')}
          onPress={openDetails}
        />
      ),
    });
  }, [loanId, navigation, t]);

  return <CurrentStep loanId={loanId} />;
}
