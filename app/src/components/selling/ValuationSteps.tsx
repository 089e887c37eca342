import { carWithYear, type OwnedCar } from '@car-marketplace/contract/garage/records';
import { CONDITIONS, MAX_VALUATION_PHOTOS } from '@car-marketplace/contract/selling/records';
import { useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { useOwnedCars } from '../../hooks/garage';
import type { ValuationValues } from '../../hooks/valuationForm';
import { useFieldErrorText, useT } from '../../i18n';
import { BLANK_DRAFT } from '../../services/valuationDraft';
import { factLine } from '../../utils/cars';
import {
  MakeAndModelFields,
  MileageField,
  TrimField,
  VinField,
  YearField,
} from '../garage/carFields';
import { PhotosField } from '../photos/PhotosField';
import { FormAmount, FormChoice, Select } from '../ui';

export function CarStep() {
  const t = useT();
  const { control, reset, setValue } = useFormContext<ValuationValues>();
  const { data: owned = [], isSuccess } = useOwnedCars();
  const ownedCarId = useWatch({ control, name: 'ownedCarId' });

  // The draft may outlive the car that it started from, and then its answers stand alone.
  const isGone = isSuccess && !!ownedCarId && !owned.some(car => car.id === ownedCarId);
  useEffect(() => {
    if (isGone) setValue('ownedCarId', null);
  }, [isGone, setValue]);

  function startFrom(car: OwnedCar | undefined) {
    if (car?.id === (ownedCarId ?? undefined)) return;
    reset({ ...BLANK_DRAFT, ...car, vin: car?.vin ?? '', ownedCarId: car?.id ?? null });
  }

  return (
    <>
      {(owned.length > 0 || !!ownedCarId) && (
        <Select
          label={t('selling.fromGarage')}
          placeholder={t('garage.optional')}
          options={owned
            .map(car => ({ value: car.id, label: factLine(carWithYear(car), car.plate) }))
            .concat(ownedCarId ? { value: '', label: t('selling.anotherCar') } : [])}
          value={ownedCarId}
          onChange={id => startFrom(owned.find(car => car.id === id))}
        />
      )}
      {!ownedCarId && <MakeAndModelFields />}
      <TrimField />
      {!ownedCarId && <YearField />}
    </>
  );
}

export function WearStep() {
  const t = useT();
  const { control } = useFormContext<ValuationValues>();
  const condition = useWatch({ control, name: 'condition' });
  const grade = CONDITIONS.find(value => value === condition);
  return (
    <>
      <MileageField />
      <FormAmount control={control} name="owners" label={t('selling.owners')} maxLength={2} />
      <FormChoice
        control={control}
        name="condition"
        label={t('selling.condition')}
        hint={grade ? t(`selling.conditions.grade${grade}`) : t('selling.conditionHint')}
        options={CONDITIONS.map(value => ({ value, label: String(value) }))}
      />
      <FormChoice
        control={control}
        name="accidents"
        label={t('selling.accidents')}
        options={[
          { value: false, label: t('common.no') },
          { value: true, label: t('common.yes') },
        ]}
      />
    </>
  );
}

export function PhotosStep({ onPendingChange }: { onPendingChange: (pending: boolean) => void }) {
  const t = useT();
  const { field, fieldState } = useController<ValuationValues, 'photos'>({ name: 'photos' });
  const error = useFieldErrorText()(fieldState.error?.message);
  return (
    <>
      <VinField hint={t('garage.optional')} />
      <PhotosField
        label={t('selling.photos')}
        hint={t('selling.photosHint')}
        error={error}
        value={field.value ?? []}
        onChange={field.onChange}
        max={MAX_VALUATION_PHOTOS}
        onPendingChange={onPendingChange}
      />
    </>
  );
}
