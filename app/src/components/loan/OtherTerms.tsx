import type { ApplicationAnswers } from '@car-marketplace/contract/loans/forms';
import type { LoanApplication } from '@car-marketplace/contract/loans/records';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useQuote } from '../../hooks/quote';
import { useResubmit } from '../../hooks/loans';
import { useFormat, useT } from '../../i18n';
import { type TypedTerms, validTerms } from '../../utils/loans';
import { WriteError } from '../shell/WriteError';
import { Button, Card, Divider, ListRow, RowGroup, Sheet } from '../ui';
import { Estimate } from './Estimate';
import { TermsFields } from './TermsFields';

interface OtherTermsProps {
  loan: LoanApplication;
  answers: ApplicationAnswers;
}

function TermsSheet({ loan, answers, onClose }: OtherTermsProps & { onClose: () => void }) {
  const t = useT();
  const navigation = useNavigation();
  const [typed, setTyped] = useState<TypedTerms>(answers);
  const terms = validTerms(typed, loan.car.priceRub);
  const birthDate = loan.identity?.birthDate;
  const quote = useQuote(loan.car, typed, birthDate ? { ...answers, birthDate } : undefined);
  const resubmit = useResubmit(loan.id, { inline: true, onSuccess: onClose });
  const send = () => terms && resubmit.run({ ...answers, ...terms });

  function openForm() {
    onClose();
    navigation.navigate('LoanStep', { loanId: loan.id, step: 'form' });
  }

  const footer = (
    <>
      <WriteError write={resubmit} onRetry={send} />
      <Button
        large
        label={t('loan.offers.askAgain')}
        disabled={!terms}
        busy={resubmit.isPending}
        onPress={send}
      />
    </>
  );
  return (
    <Sheet visible tall title={t('loan.offers.otherTerms')} footer={footer} onClose={onClose}>
      <Card>
        <TermsFields priceRub={loan.car.priceRub} terms={typed} onChange={setTyped} />
        <Divider />
        <Estimate personal quote={quote} onChoose={setTyped} />
      </Card>
      <Button variant="plain" label={t('loan.offers.editAnswers')} onPress={openForm} />
    </Sheet>
  );
}

/** The terms that were asked for, and the way to ask for others. */
export function OtherTerms({ loan, answers }: OtherTermsProps) {
  const t = useT();
  const format = useFormat();
  const [changing, setChanging] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="tune-variant"
          title={t('loan.offers.changeTerms')}
          subtitle={t('loan.downAndTerm', {
            down: format.rub(answers.downPaymentRub),
            term: t('loan.months', { count: answers.termMonths }),
          })}
          onPress={() => setChanging(true)}
        />
      </RowGroup>
      {changing && <TermsSheet loan={loan} answers={answers} onClose={() => setChanging(false)} />}
    </>
  );
}
