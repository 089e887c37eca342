import { CurrentStep } from '../../components/loan/CurrentStep';
import type { ScreenProps } from '../../navigation/types';

/** An earlier step, opened above the current one so that going back changes nothing. */
export function LoanStepScreen({ route: { params } }: ScreenProps<'LoanStep'>) {
  return <CurrentStep loanId={params.loanId} revisited={params.step} />;
}
