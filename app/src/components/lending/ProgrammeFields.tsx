import type { ProgrammeForm, programmeForm } from '@car-marketplace/contract/lenders/records';
import { type Employment, EMPLOYMENTS } from '@car-marketplace/contract/loans/limits';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { z } from 'zod';

import { useFieldErrorText, useT } from '../../i18n';
import {
  Card,
  Chip,
  Field,
  FormAmount,
  FormSwitch,
  FormText,
  Row,
  Section,
  Text,
  TextField,
} from '../ui';

interface FieldsProps {
  control: Control<z.input<typeof programmeForm>, unknown, ProgrammeForm>;
}

type PercentName = Extract<keyof ProgrammeForm, `${string}Pct`>;

const WHOLE_LIMITS = [
  'minTermMonths',
  'maxTermMonths',
  'minAmountRub',
  'maxAmountRub',
  'maxCarAgeYears',
  'minAge',
  'maxAge',
] as const;

/** Takes a point or a comma. Text that is no number becomes NaN, which the schema refuses. */
function PercentField({
  control,
  name,
  empty = null,
}: FieldsProps & { name: PercentName; empty?: 0 | null }) {
  const t = useT();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState(String(value ?? ''));
  return (
    <TextField
      ref={ref}
      label={t(`lending.programmes.${name}`)}
      suffix="%"
      inputMode="decimal"
      maxLength={8}
      value={typed}
      error={useFieldErrorText()(fieldState.error?.message)}
      onChange={text => {
        setTyped(text);
        onChange(text.trim() === '' ? empty : Number(text.replace(',', '.')));
      }}
    />
  );
}

function EmploymentsField({ control }: FieldsProps) {
  const t = useT();
  const { field, fieldState } = useController({ control, name: 'employments' });
  const taken: readonly Employment[] = field.value ?? EMPLOYMENTS;

  function toggle(kind: Employment) {
    const next = EMPLOYMENTS.filter(other => taken.includes(other) !== (other === kind));
    field.onChange(next.length === EMPLOYMENTS.length ? null : next);
  }

  return (
    <Field
      label={t('lending.programmes.employments')}
      error={fieldState.error && t('common.fieldErrors.required')}
    >
      <Row wrap>
        {EMPLOYMENTS.map(kind => (
          <Chip
            key={kind}
            role="checkbox"
            label={t(`loan.employments.${kind}`)}
            selected={taken.includes(kind)}
            onPress={() => toggle(kind)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function ProgrammeFields({ control }: FieldsProps) {
  const t = useT();
  return (
    <>
      <Card>
        <FormSwitch control={control} name="active" label={t('lending.programmes.active')} />
        <FormText control={control} name="bank" label={t('lending.programmes.bank')} />
        <FormText
          multiline
          control={control}
          name="bankDetails"
          label={t('lending.programmes.bankDetails')}
          hint={t('lending.programmes.bankDetailsHint')}
        />
        <PercentField control={control} name="ratePct" />
        <PercentField control={control} name="requiredCostPct" empty={0} />
      </Card>
      <Section title={t('lending.programmes.limits')}>
        <Card>
          <Text variant="small" color="secondary">
            {t('lending.programmes.limitsHint')}
          </Text>
          <PercentField control={control} name="minDownPaymentPct" />
          <PercentField control={control} name="maxDebtBurdenPct" />
          {WHOLE_LIMITS.map(name => (
            <FormAmount
              key={name}
              control={control}
              name={name}
              label={t(`lending.programmes.${name}`)}
            />
          ))}
          <EmploymentsField control={control} />
        </Card>
      </Section>
    </>
  );
}
