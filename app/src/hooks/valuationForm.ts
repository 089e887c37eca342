import { type Questionnaire, questionnaire } from '@car-marketplace/contract/selling/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { valuationDraft } from '../services/valuationDraft';

export type ValuationValues = z.input<typeof questionnaire>;

/** The questionnaire, which opens on its draft and saves it as it is typed. */
export function useValuationForm() {
  const form = useForm<ValuationValues, unknown, Questionnaire>({
    resolver: zodResolver(questionnaire),
    defaultValues: valuationDraft.read(),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => valuationDraft.save(values),
      }),
    [form],
  );

  return form;
}
