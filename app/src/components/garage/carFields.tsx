import type { ComponentProps } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { useMakes, useModels, useTrims } from '../../hooks/reference';
import { useFieldErrorText, useT } from '../../i18n';
import { FormAmount, FormText, Select } from '../ui';

// These are shared by the garage form and the valuation, and find their form through its provider.

interface CarValues {
  make: string;
  model: string;
  trim?: string;
  year: number;
  mileageKm: number;
  vin?: string;
}

const NAME_FIELDS = ['make', 'model', 'trim'] as const;

interface NameFieldProps extends Pick<ComponentProps<typeof Select>, 'disabled' | 'placeholder'> {
  name: (typeof NAME_FIELDS)[number];
  known: string[] | undefined;
}

/** Picked from the reference table, or typed where the table lacks it. */
function NameField({ name, known = [], ...select }: NameFieldProps) {
  const t = useT();
  const { control, setValue } = useFormContext<CarValues>();
  const { field, fieldState } = useController({ control, name });
  const names = field.value && !known.includes(field.value) ? [field.value, ...known] : known;
  return (
    <Select
      {...select}
      label={t(`garage.${name}`)}
      options={names.map(value => ({ value, label: value }))}
      typing={{
        hint: t('garage.typeHint'),
        option: value => ({ value, label: t('garage.useTyped', { typed: value }) }),
      }}
      value={field.value}
      error={useFieldErrorText()(fieldState.error?.message)}
      onChange={value => {
        if (value === field.value) return;
        setValue(name, value, { shouldDirty: true, shouldValidate: true });
        for (const narrower of NAME_FIELDS.slice(NAME_FIELDS.indexOf(name) + 1)) {
          setValue(narrower, '');
        }
      }}
    />
  );
}

export function MakeAndModelFields() {
  const make = useWatch<CarValues, 'make'>({ name: 'make' });
  return (
    <>
      <NameField name="make" known={useMakes().data} />
      <NameField name="model" known={useModels(make).data} disabled={!make} />
    </>
  );
}

export function TrimField() {
  const t = useT();
  const [make, model] = useWatch<CarValues, ['make', 'model']>({ name: ['make', 'model'] });
  return (
    <NameField
      name="trim"
      known={useTrims(make, model).data}
      disabled={!model}
      placeholder={t('garage.optional')}
    />
  );
}

export function YearField() {
  const { control } = useFormContext<CarValues>();
  const label = useT()('garage.year');
  return <FormAmount control={control} name="year" label={label} grouped={false} maxLength={4} />;
}

export function MileageField() {
  const t = useT();
  return (
    <FormAmount
      control={useFormContext<CarValues>().control}
      name="mileageKm"
      label={t('garage.mileage')}
      suffix={t('common.units.km')}
    />
  );
}

export function VinField({ hint }: { hint: string }) {
  return (
    <FormText
      control={useFormContext<CarValues>().control}
      name="vin"
      label={useT()('garage.vin')}
      hint={hint}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
