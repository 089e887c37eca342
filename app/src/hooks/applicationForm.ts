import { applicationFormFor, namesEmployer } from '@car-marketplace/contract/loans/forms';
import { advertisedTerms } from '@car-marketplace/contract/loans/limits';
import type { LoanApplication } from '@car-marketplace/contract/loans/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { type DraftAnswers, loanDraft } from '../services/loanDraft';
import { submittedAnswers } from '../utils/loans';

export type ApplicationValues = Required<DraftAnswers> & { consents: string[] };

/** The latest that is known of each answer. Consents are never ticked in advance. */
function startingValues(loan: LoanApplication, draft: DraftAnswers): ApplicationValues {
  const known = submittedAnswers(loan) ?? loan.previousAnswers;
  return {
    incomeRub: null,
    employment: 'employed',
    employer: '',
    ...advertisedTerms(loan.car.priceRub),
    ...known,
    otherPaymentsRub: known?.otherPaymentsRub || null,
    ...draft,
    consents: [],
  };
}

/** An empty "other payments" means none, and an employer that is not on screen is not sent. */
function asSent(values: ApplicationValues) {
  return {
    ...values,
    otherPaymentsRub: values.otherPaymentsRub ?? 0,
    employer: namesEmployer(values.employment) ? values.employer : '',
  };
}

/** The application form, which saves its draft as it is typed. */
export function useApplicationForm(loan: LoanApplication, draft: DraftAnswers) {
  const form = useForm({
    defaultValues: startingValues(loan, draft),
    resolver: zodResolver(z.preprocess(asSent, applicationFormFor(loan.car.priceRub))),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values: { consents, ...answers } }) => void loanDraft.save(loan.id, answers),
      }),
    [form, loan.id],
  );

  return form;
}
export type ApplicationControl = ReturnType<typeof useApplicationForm>['control'];
