import type { ApplicationAnswers } from '@car-marketplace/contract/loans/forms';
import type { LoanApplication } from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useResubmit, useSelectOffer } from '../../hooks/loans';
import { useT } from '../../i18n';
import { submittedAnswers } from '../../utils/loans';
import { Button, CardsSkeleton, Loading, Screen, Section, Text } from '../ui';
import { NearestTerms } from './NearestTerms';
import { OfferCard } from './OfferCard';
import { OtherTerms } from './OtherTerms';
import { StepHeading } from './StepHeading';

interface DecisionProps {
  loan: LoanApplication;
  answers: ApplicationAnswers;
}

function Approved({ loan, answers }: DecisionProps) {
  const t = useT();
  const navigation = useNavigation();
  const select = useSelectOffer(loan.id);
  const [chosenId, setChosenId] = useState<string>();
  const { offers } = loan;

  function choose(offerId: string) {
    if (select.isPending) return;
    setChosenId(offerId);
    select.run(offerId);
  }

  return (
    <Screen>
      <StepHeading step="offers" text={t('loan.offers.text', { count: offers.length })} />
      <OtherTerms loan={loan} answers={answers} />
      {offers.map(offer => (
        <OfferCard
          key={offer.id}
          offer={offer}
          offers={offers}
          acceptBy={loan.acceptBy}
          busy={select.isPending && offer.id === chosenId}
          onSchedule={() =>
            navigation.navigate('LoanSchedule', { loanId: loan.id, offerId: offer.id })
          }
          onChoose={() => choose(offer.id)}
        />
      ))}
      <Text variant="small" color="secondary">
        {t('loan.offers.pskExplained')}
      </Text>
    </Screen>
  );
}

function Declined({ loan, answers }: DecisionProps) {
  const t = useT();
  const navigation = useNavigation();
  const resubmit = useResubmit(loan.id);
  const openForm = () => navigation.navigate('LoanStep', { loanId: loan.id, step: 'form' });
  return (
    <Screen>
      <StepHeading
        step="offers"
        title={t('loan.decline.title')}
        text={t(`loan.reasons.${loan.reason ?? 'no_programmes'}`)}
      />
      {loan.nearestTerms.length > 0 && (
        <Section title={t('loan.decline.nearest')}>
          {resubmit.isPending ? (
            <Loading>
              <CardsSkeleton count={1} />
            </Loading>
          ) : (
            <NearestTerms
              options={loan.nearestTerms}
              onChoose={terms => resubmit.run({ ...answers, ...terms })}
            />
          )}
        </Section>
      )}
      <OtherTerms loan={loan} answers={answers} />
      <Button variant="secondary" label={t('loan.offers.editAnswers')} onPress={openForm} />
    </Screen>
  );
}

export function OffersStep({ loan }: { loan: LoanApplication }) {
  const answers = submittedAnswers(loan);
  const Decision = loan.offers.length > 0 ? Approved : Declined;
  return answers && <Decision loan={loan} answers={answers} />;
}
