import { serviceReadings, type StaffBooking } from '@car-marketplace/contract/bookings/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { toast } from '../../context/toasts';
import { useFinishBooking } from '../../hooks/bookings';
import { fieldsOf } from '../../hooks/write';
import { useT } from '../../i18n';
import { MileageField, VinField } from '../garage/carFields';
import { WriteError } from '../shell/WriteError';
import { Button, Buttons, Notice } from '../ui';

interface ServiceReadingsFormProps {
  booking: StaffBooking;
  onBack: () => void;
}

/** The mileage starts empty: the client's figure may be years old, and would read as a rollback. */
export function ServiceReadingsForm({ booking, onBack }: ServiceReadingsFormProps) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(serviceReadings),
    defaultValues: { vin: booking.ownedCar?.vin ?? '' },
  });
  const finish = useFinishBooking(booking.id, {
    inline: true,
    fields: fieldsOf(form),
    onSuccess: () => toast(t('bookings.desk.recorded')),
  });
  const submit = form.handleSubmit(readings => finish.run(readings));

  return (
    <FormProvider {...form}>
      <Notice text={t('bookings.desk.readingsHint')} />
      <VinField hint={t('bookings.desk.vinHint')} />
      <MileageField />
      <WriteError write={finish} onRetry={submit} />
      <Buttons>
        <Button label={t('bookings.desk.record')} busy={finish.isPending} onPress={submit} />
        <Button label={t('common.back')} variant="neutral" onPress={onBack} />
      </Buttons>
    </FormProvider>
  );
}
