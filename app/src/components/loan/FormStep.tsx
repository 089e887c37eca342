import type { ConsentText, LoanApplication } from '@car-marketplace/contract/loans/records';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { useApplicationForm } from '../../hooks/applicationForm';
import { useQuote } from '../../hooks/quote';
import { useConsentTexts, useLoanDraft, useSubmitLoan } from '../../hooks/loans';
import { fieldsOf } from '../../hooks/write';
import { useFormat, useT } from '../../i18n';
import { failedWith } from '../../services/failure';
import type { DraftAnswers } from '../../services/loanDraft';
import { useLargeText } from '../../theme';
import type { TypedTerms } from '../../utils/loans';
import { WriteError } from '../shell/WriteError';
import { Button, Card, Divider, LabelValue, ListRow, RowGroup, Screen, Section } from '../ui';
import { Consents } from './Consents';
import { Estimate } from './Estimate';
import { IncomeFields } from './IncomeFields';
import { LoadedScreen } from './LoadedScreen';
import { StepHeading } from './StepHeading';
import { TermsFields } from './TermsFields';

interface AnswersProps {
  loan: LoanApplication;
  draft: DraftAnswers;
  consentTexts: readonly ConsentText[];
}

function Answers({ loan, draft, consentTexts }: AnswersProps) {
  const t = useT();
  const format = useFormat();
  const largeText = useLargeText();
  const scroll = useRef<ScrollView>(null);
  const form = useApplicationForm(loan, draft);
  const { control } = form;
  const down = useController({ control, name: 'downPaymentRub' }).field;
  const term = useController({ control, name: 'termMonths' }).field;
  const terms = { downPaymentRub: down.value, termMonths: term.value };
  const quote = useQuote(loan.car, terms);
  const monthlyRub = quote?.items[0]?.monthlyRub;
  const submit = useSubmitLoan(loan.id, {
    inline: true,
    fields: fieldsOf(form),
    onError(error) {
      if (failedWith(error, 'consents_outdated')) form.setValue('consents', []);
    },
  });

  function setTerms({ downPaymentRub, termMonths }: TypedTerms) {
    down.onChange(downPaymentRub);
    term.onChange(termMonths);
  }

  const consentVersions = Object.fromEntries(consentTexts.map(text => [text.kind, text.version]));
  const send = () =>
    form.handleSubmit(
      answers => submit.run({ ...answers, consentVersions }),
      // Any other field takes the focus, and so comes into view by itself.
      ({ consents, ...others }) => {
        if (Object.keys(others).length === 0) scroll.current?.scrollToEnd();
      },
    )();

  const footer = (
    <>
      <WriteError write={submit} onRetry={send} />
      {!largeText && (
        <LabelValue
          strong
          label={t('loan.form.estimate')}
          value={monthlyRub === undefined ? '—' : format.rub(monthlyRub)}
        />
      )}
      <Button large label={t('loan.form.action')} busy={submit.isPending} onPress={send} />
    </>
  );
  return (
    <Screen footer={footer} scrollRef={scroll}>
      <StepHeading step="form" />
      {loan.identity && (
        <RowGroup>
          <ListRow
            icon="shield-check-outline"
            tone="success"
            title={loan.identity.fullName}
            subtitle={t('loan.form.verified', {
              born: format.date(loan.identity.birthDate),
              passport: loan.identity.passport,
            })}
          />
        </RowGroup>
      )}
      <Section title={t('loan.form.incomeSection')}>
        <IncomeFields control={control} />
      </Section>
      <Section title={t('loan.form.termsSection')}>
        <Card>
          <TermsFields
            priceRub={loan.car.priceRub}
            terms={terms}
            onChange={setTerms}
            inputs={{ downPaymentRub: down.ref, termMonths: term.ref }}
          />
          <Divider />
          <Estimate quote={quote} onChoose={setTerms} />
        </Card>
      </Section>
      <Section title={t('loan.form.consentsSection')}>
        <Consents control={control} texts={consentTexts} />
      </Section>
    </Screen>
  );
}

export function FormStep({ loan }: { loan: LoanApplication }) {
  const draft = useLoanDraft(loan.id).data;
  return (
    <LoadedScreen query={useConsentTexts()}>
      {texts => draft && <Answers loan={loan} draft={draft} consentTexts={texts} />}
    </LoadedScreen>
  );
}
