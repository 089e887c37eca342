import { isOpen } from '@car-marketplace/contract/loans/records';

import { useLoan } from '../../hooks/loans';
import { type EarlierStep, selectedOffer, standingOf, stepOf } from '../../utils/loans';
import { FormStep } from './FormStep';
import { IdentityStep } from './IdentityStep';
import { LoadedScreen } from './LoadedScreen';
import { LoanDetails } from './LoanDetails';
import { OffersStep } from './OffersStep';
import { Receipt } from './Receipt';
import { SigningStep } from './SigningStep';

const STEPS = { identity: IdentityStep, form: FormStep, offers: OffersStep, signing: SigningStep };

export function CurrentStep({ loanId, revisited }: { loanId: string; revisited?: EarlierStep }) {
  const query = useLoan(loanId);
  return (
    <LoadedScreen query={query}>
      {loan => {
        const Step = STEPS[stepOf(loan, revisited)];
        if (isOpen(loan)) return <Step key={loan.id} loan={loan} />;
        const offer = selectedOffer(loan);
        if (offer && standingOf(loan) === 'signed') return <Receipt loan={loan} offer={offer} />;
        return <LoanDetails loan={loan} onRefresh={query.refetch} />;
      }}
    </LoadedScreen>
  );
}
