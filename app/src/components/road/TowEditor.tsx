import type { Point } from '@car-marketplace/contract/road/geography';
import {
  MAX_ADDRESS_LENGTH,
  MAX_PROBLEM_LENGTH,
  type Tow,
  towForm,
} from '@car-marketplace/contract/road/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useRequestTow } from '../../hooks/tows';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import { pointOf } from '../../utils/places';
import { OwnedCarField } from '../garage/OwnedCarField';
import { LeaveQuestion } from '../shell/LeaveQuestion';
import { WriteError } from '../shell/WriteError';
import { Button, Card, Checkbox, FormText, Screen, Section, Text, TextField } from '../ui';
import { TowPinField } from './TowPinField';

interface TowEditorProps {
  /** Under the form. */
  children: ReactNode;
  onRequested: (tow: Tow) => void;
}

export function TowEditor({ children, onRequested }: TowEditorProps) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(towForm),
    defaultValues: { lat: null, lng: null, address: '', carId: null, problem: '' },
  });
  const { control, handleSubmit, setValue, clearErrors } = form;
  const [lat, lng, problem] = useWatch({ control, name: ['lat', 'lng', 'problem'] });
  const { field: address, fieldState: addressState } = useController({ control, name: 'address' });
  const { field: car } = useController({ control, name: 'carId' });
  const [isOtherCar, setIsOtherCar] = useState(false);
  const pin = pointOf({ lat, lng });

  const request = useRequestTow({ inline: true, fields: fieldsOf(form), onSuccess: onRequested });
  const submit = handleSubmit(values =>
    request.run(isOtherCar ? { ...values, carId: null } : values),
  );

  function placePin(point: Point | null) {
    setValue('lat', point?.lat ?? null);
    setValue('lng', point?.lng ?? null);
    if (point) clearErrors('address');
  }

  return (
    <Screen
      footer={
        <>
          <WriteError write={request} onRetry={submit} />
          <Button large label={t('road.tow.call')} busy={request.isPending} onPress={submit} />
        </>
      }
    >
      <LeaveQuestion unsaved={Boolean(problem) || Boolean(address.value)} />
      <Section title={t('road.tow.where')}>
        <TowPinField value={pin} onChange={placePin} />
        <TextField
          {...address}
          value={address.value ?? ''}
          label={t('road.tow.address')}
          hint={t(pin ? 'road.tow.addressOptional' : 'road.tow.addressNeeded')}
          error={addressState.error && t('road.tow.placeRequired')}
          maxLength={MAX_ADDRESS_LENGTH}
        />
      </Section>
      <Card>
        {!isOtherCar && <OwnedCarField value={car.value} onChange={car.onChange} />}
        {car.value ? (
          <Checkbox label={t('road.tow.otherCar')} value={isOtherCar} onChange={setIsOtherCar} />
        ) : null}
        <FormText
          control={control}
          name="problem"
          label={t('road.tow.problem')}
          hint={car.value && !isOtherCar ? undefined : t('road.tow.nameTheCar')}
          maxLength={MAX_PROBLEM_LENGTH}
          multiline
        />
      </Card>
      <Text variant="small" color="secondary">
        {t('road.tow.emergency')}
      </Text>
      {children}
    </Screen>
  );
}
