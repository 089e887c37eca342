import { LoadedScreen } from '../../components/loan/LoadedScreen';
import { LoanDetails } from '../../components/loan/LoanDetails';
import { useLoan } from '../../hooks/loans';
import type { ScreenProps } from '../../navigation/types';

export function LoanDetailsScreen({ route }: ScreenProps<'LoanDetails'>) {
  const query = useLoan(route.params.loanId);
  return (
    <LoadedScreen query={query}>
      {loan => <LoanDetails loan={loan} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
