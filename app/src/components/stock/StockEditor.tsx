import type { CarForm, StaffCar } from '@car-marketplace/contract/catalog/records';
import { SALE_SETTLES_DAYS } from '@car-marketplace/contract/catalog/values';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { toast } from '../../context/toasts';
import { useSaveStockCar } from '../../hooks/stock';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import { failedWith } from '../../services/failure';
import { stockForm, type StockFormValues, stockFormValues } from '../../utils/stockForm';
import { LeaveQuestion } from '../shell/LeaveQuestion';
import { WriteError } from '../shell/WriteError';
import { Button, Notice, Screen } from '../ui';
import { CarFields, SaleFields, StockPhotos } from './StockFields';

/** Edits `car`, or publishes a new one without it. */
export function StockEditor({ car }: { car?: StaffCar }) {
  const t = useT();
  const navigation = useNavigation();
  // Changes count from what the form showed, even if the car is fetched again meanwhile.
  const [original] = useState(car);
  const [photosPending, setPhotosPending] = useState(false);
  const form = useForm<StockFormValues, unknown, CarForm>({
    resolver: zodResolver(stockForm),
    defaultValues: stockFormValues(car),
  });
  const save = useSaveStockCar(original, {
    inline: true,
    fields: fieldsOf(form),
    onSuccess() {
      toast(t(car ? 'common.saved' : 'stock.published'));
      navigation.dispatch(StackActions.popTo('Stock'));
    },
  });
  const submit = form.handleSubmit(
    values => save.run(values),
    () => toast(t('stock.checkFields'), 'warning'),
  );
  const otherCarId = failedWith(save.error, 'vin_taken') ? save.error.details.carId : undefined;

  function relist() {
    form.setValue('status', 'available');
    form.setValue('listed', true);
    return submit();
  }

  const fields = { control: form.control, car };
  const isOffSale = car && !car.hold && (!car.listed || car.status !== 'available');

  return (
    <Screen
      footer={
        <>
          <WriteError write={save} onRetry={submit} />
          {otherCarId !== undefined && (
            <Button
              variant="secondary"
              label={t('stock.openOther')}
              onPress={() =>
                navigation.dispatch(StackActions.push('StockCar', { carId: otherCarId }))
              }
            />
          )}
          <Button
            large
            label={t(car ? 'common.save' : 'stock.publish')}
            busy={save.isPending}
            disabled={photosPending}
            onPress={submit}
          />
        </>
      }
    >
      {car?.hold && (
        <Notice tone="warning" title={t(`stock.hold.${car.hold}`)} text={t('stock.held')} />
      )}
      {isOffSale && (
        <Notice
          text={t(car.status === 'sold' ? 'stock.sold' : 'stock.offSale', {
            days: SALE_SETTLES_DAYS,
          })}
        >
          <Button label={t('stock.relist')} disabled={photosPending} onPress={relist} />
        </Notice>
      )}
      {car && !car.hold && !isOffSale && (
        <Button
          variant="secondary"
          icon="gavel"
          disabled={form.formState.isDirty}
          label={t('auctions.open.title')}
          onPress={() => navigation.dispatch(StackActions.replace('OpenLot', { carId: car.id }))}
        />
      )}
      <CarFields {...fields} />
      <SaleFields {...fields} />
      <StockPhotos {...fields} onPendingChange={setPhotosPending} />
      <LeaveQuestion unsaved={form.formState.isDirty} />
    </Screen>
  );
}
