import { type OwnedCar, ownedCarForm } from '@car-marketplace/contract/garage/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { toast } from '../../context/toasts';
import { useRemoveOwnedCar, useSaveOwnedCar } from '../../hooks/garage';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import { LeaveQuestion } from '../shell/LeaveQuestion';
import { WriteError } from '../shell/WriteError';
import { Button, Card, ConfirmButton, FormText, Screen, Stack } from '../ui';
import { MakeAndModelFields, MileageField, VinField, YearField } from './carFields';

/** Without a car, it adds one. It goes back to wherever it was opened from. */
export function OwnedCarEditor({ car }: { car?: OwnedCar }) {
  const t = useT();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(ownedCarForm),
    defaultValues: { make: '', model: '', ...car, vin: car?.vin ?? '', plate: car?.plate ?? '' },
  });
  // Leaving waits for a render, by which time the form no longer guards the way back.
  const [finished, setFinished] = useState(false);
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function finish(message: string) {
    toast(message);
    setFinished(true);
  }

  const save = useSaveOwnedCar(car?.id, {
    inline: true,
    fields: fieldsOf(form),
    onSuccess: () => finish(t('common.saved')),
  });
  const submit = form.handleSubmit(values => save.run(values));

  return (
    <Screen
      footer={
        <>
          <WriteError write={save} onRetry={submit} />
          <Button large label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <Card>
        <FormProvider {...form}>
          <Stack gap="lg">
            <MakeAndModelFields />
            <YearField />
            <MileageField />
            <VinField hint={t('garage.optional')} />
            <FormText
              control={form.control}
              name="plate"
              label={t('garage.plate')}
              hint={t('garage.optional')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Stack>
        </FormProvider>
      </Card>
      {car && <RemoveButton id={car.id} onRemoved={() => finish(t('garage.removed'))} />}
      <LeaveQuestion unsaved={form.formState.isDirty && !finished} />
    </Screen>
  );
}

function RemoveButton({ id, onRemoved }: { id: string; onRemoved: () => void }) {
  const t = useT();
  const remove = useRemoveOwnedCar(id, { onSuccess: onRemoved });
  return (
    <ConfirmButton
      label={t('garage.remove')}
      icon="trash-can-outline"
      variant="danger"
      busy={remove.isPending}
      question={{
        title: t('garage.removeQuestion'),
        message: t('garage.removeHint'),
        confirmLabel: t('common.delete'),
        destructive: true,
      }}
      onPress={remove.run}
    />
  );
}
