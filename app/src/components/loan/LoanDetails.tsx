import { isOpen, type LoanApplication } from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';

import { useStartLoan } from '../../hooks/loans';
import { useFormat, useT } from '../../i18n';
import { selectedOffer, standingOf } from '../../utils/loans';
import { BrowseButton } from '../catalog/BrowseButton';
import { Button, Card, Notice, Screen, Section } from '../ui';
import { FinancedCarRow } from './FinancedCarRow';
import { LoanDocuments } from './LoanDocuments';
import { LoanFigures } from './LoanFigures';
import { NextSteps } from './NextSteps';
import { StandingBadge } from './StandingBadge';
import { Timeline } from './Timeline';
import { WithdrawButton } from './WithdrawButton';

function StandingNotice({ loan }: { loan: LoanApplication }) {
  const t = useT();
  const format = useFormat();
  const standing = standingOf(loan);
  if (standing === 'cancelled') {
    const text = loan.handover?.note || t('loan.details.cancelledText');
    return <Notice tone="error" title={t('loan.events.handover_cancelled')} text={text} />;
  }
  if (standing === 'withdrawn') return <Notice tone="neutral" text={t('loan.reasons.withdrawn')} />;
  if (loan.reason) {
    const title = t(standing === 'expired' ? 'loan.events.expired' : 'loan.decline.title');
    return <Notice tone="warning" title={title} text={t(`loan.reasons.${loan.reason}`)} />;
  }
  return (
    loan.acceptBy && (
      <Notice
        icon="clock-outline"
        text={t('loan.details.openUntil', { date: format.date(loan.acceptBy) })}
      />
    )
  );
}

function NextAction({ loan }: { loan: LoanApplication }) {
  const t = useT();
  const navigation = useNavigation();
  const start = useStartLoan();
  if (isOpen(loan)) {
    const resume = () => navigation.navigate('Loan', { loanId: loan.id }, { pop: true });
    return <Button large label={t('loan.resume')} onPress={resume} />;
  }
  if (loan.reason === 'car_unavailable') return <BrowseButton />;
  return (
    <Button
      large
      label={t('loan.details.startAgain')}
      busy={start.isPending}
      onPress={() => start.run({ carId: loan.carId })}
    />
  );
}

interface LoanDetailsProps {
  loan: LoanApplication;
  onRefresh: () => Promise<unknown>;
}

export function LoanDetails({ loan, onRefresh }: LoanDetailsProps) {
  const t = useT();
  const navigation = useNavigation();
  const standing = standingOf(loan);
  const offer = loan.status === 'expired' ? undefined : selectedOffer(loan);
  return (
    <Screen onRefresh={onRefresh} footer={loan.status !== 'signed' && <NextAction loan={loan} />}>
      <Card onPress={() => navigation.navigate('CarDetails', { carId: loan.carId })}>
        <FinancedCarRow car={loan.car}>
          <StandingBadge standing={standing} />
        </FinancedCarRow>
      </Card>
      <StandingNotice loan={loan} />
      {offer && standing === 'signed' && <NextSteps loan={loan} offer={offer} />}
      {offer && (
        <Section title={t('loan.details.yourLoan')}>
          <LoanFigures loan={loan} offer={offer} />
          {loan.contract && <LoanDocuments loan={loan} contract={loan.contract} />}
        </Section>
      )}
      <Section title={t('loan.details.timeline')}>
        <Timeline loanId={loan.id} />
      </Section>
      {(isOpen(loan) || standing === 'signed') && <WithdrawButton loan={loan} />}
    </Screen>
  );
}
