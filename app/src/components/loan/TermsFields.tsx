import {
  MAX_DOWN_PAYMENT_PCT,
  MAX_TERM_MONTHS,
  maxDownPaymentRub,
  MIN_TERM_MONTHS,
} from '@car-marketplace/contract/loans/limits';
import type { Ref } from 'react';
import { type TextInput, View } from 'react-native';

import { useFormat, useT } from '../../i18n';
import { useLargeText } from '../../theme';
import { isDownPayment, isTerm, percentOf, sliderStep, type TypedTerms } from '../../utils/loans';
import { AmountField, Slider, Stack } from '../ui';

const TERM_STEP_MONTHS = 6;

interface TermsFieldsProps {
  priceRub: number;
  terms: TypedTerms;
  onChange: (terms: TypedTerms) => void;
  /** Lets a form move the focus to a field that is wrong. */
  inputs?: Record<keyof TypedTerms, Ref<TextInput>>;
}

/** The down payment and the term, each to type or to slide, with its limits. */
export function TermsFields({ priceRub, terms, onChange, inputs }: TermsFieldsProps) {
  const t = useT();
  const format = useFormat();
  const largeText = useLargeText();
  const { downPaymentRub, termMonths } = terms;
  const mostDownRub = maxDownPaymentRub(priceRub);
  const downRub = downPaymentRub || 0;
  const months = termMonths || MIN_TERM_MONTHS;
  const share = format.percent(percentOf(downRub, priceRub));
  const downLimits = t('loan.terms.downLimits', {
    most: format.rub(mostDownRub),
    share: format.percent(MAX_DOWN_PAYMENT_PCT),
  });
  const termLimits = t('loan.terms.termLimits', { least: MIN_TERM_MONTHS, most: MAX_TERM_MONTHS });
  const downFits = isDownPayment(downPaymentRub, priceRub);
  const setDown = (amount: number | null) => onChange({ ...terms, downPaymentRub: amount });
  const setTerm = (count: number | null) => onChange({ ...terms, termMonths: count });

  return (
    <Stack gap="xs">
      <View>
        <AmountField
          ref={inputs?.downPaymentRub}
          label={t('loan.terms.downPayment')}
          suffix={downFits && !largeText ? `₽ · ${share}` : '₽'}
          value={downPaymentRub}
          error={downFits ? undefined : downLimits}
          onChange={setDown}
        />
        <Slider
          label={t('loan.terms.downSlider')}
          value={downRub}
          valueText={format.rub(downRub)}
          min={0}
          max={mostDownRub}
          step={sliderStep(mostDownRub)}
          onChange={setDown}
        />
      </View>
      <View>
        <AmountField
          ref={inputs?.termMonths}
          label={t('loan.terms.term')}
          suffix={t('loan.terms.monthsUnit', { count: months })}
          grouped={false}
          maxLength={3}
          value={termMonths}
          error={isTerm(termMonths) ? undefined : termLimits}
          onChange={setTerm}
        />
        <Slider
          label={t('loan.terms.termSlider')}
          value={months}
          valueText={t('loan.months', { count: months })}
          min={MIN_TERM_MONTHS}
          max={MAX_TERM_MONTHS}
          step={TERM_STEP_MONTHS}
          onChange={setTerm}
        />
      </View>
    </Stack>
  );
}
