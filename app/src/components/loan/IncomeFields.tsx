import { namesEmployer } from '@car-marketplace/contract/loans/forms';
import { EMPLOYMENTS } from '@car-marketplace/contract/loans/limits';
import { useWatch } from 'react-hook-form';

import type { ApplicationControl } from '../../hooks/applicationForm';
import { useT } from '../../i18n';
import { Card, FormAmount, FormChoice, FormText } from '../ui';

const MAX_EMPLOYER_LENGTH = 200;

export function IncomeFields({ control }: { control: ApplicationControl }) {
  const t = useT();
  const employment = useWatch({ control, name: 'employment' });
  return (
    <Card>
      <FormAmount
        control={control}
        name="incomeRub"
        label={t('loan.form.income')}
        hint={t('loan.form.incomeHint')}
        suffix="₽"
      />
      <FormChoice
        control={control}
        name="employment"
        label={t('loan.form.employment')}
        options={EMPLOYMENTS.map(value => ({ value, label: t(`loan.employments.${value}`) }))}
      />
      {namesEmployer(employment) && (
        <FormText
          control={control}
          name="employer"
          label={t(employment === 'employed' ? 'loan.form.employer' : 'loan.form.business')}
          maxLength={MAX_EMPLOYER_LENGTH}
        />
      )}
      <FormAmount
        control={control}
        name="otherPaymentsRub"
        label={t('loan.form.otherPayments')}
        hint={t('loan.form.otherPaymentsHint')}
        suffix="₽"
      />
    </Card>
  );
}
