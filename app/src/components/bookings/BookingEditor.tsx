import { type BookingForm, bookingForm } from '@car-marketplace/contract/bookings/records';
import { CANCELLATION_NOTICE_HOURS } from '@car-marketplace/contract/bookings/rules';
import type { Dealership } from '@car-marketplace/contract/dealerships/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useUser } from '../../context/session';
import { toast } from '../../context/toasts';
import { useBook } from '../../hooks/bookings';
import { useDealerships } from '../../hooks/dealerships';
import { useCityName } from '../../hooks/reference';
import { useT } from '../../i18n';
import { failedWith } from '../../services/failure';
import { OwnedCarField } from '../garage/OwnedCarField';
import { WriteError } from '../shell/WriteError';
import { Button, Card, EmptyState, Loaded, Screen, Stack, Text } from '../ui';
import { DealershipField } from './DealershipField';
import { SlotField } from './SlotField';

interface BookingEditorProps {
  /** What is settled already. The user is asked for a car or a dealership that it leaves out. */
  visit: Pick<BookingForm, 'kind'> & {
    carRef?: string;
    dealershipId?: string;
    serviceJobId?: string;
  };
  /** Says what is being booked. */
  children: ReactNode;
  onBooked: () => void;
}

export function BookingEditor(props: BookingEditorProps) {
  const t = useT();
  const { kind, dealershipId } = props.visit;
  const dealerships = useDealerships();
  const able = dealerships.data?.filter(
    ({ id, services }) => services.includes(kind) && (!dealershipId || id === dealershipId),
  );
  if (able?.length) return <Form {...props} dealerships={able} />;
  return (
    <Screen>
      <Loaded query={dealerships}>
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('bookings.notOffered')}
            text={t('bookings.notOfferedHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Form(props: BookingEditorProps & { dealerships: Dealership[] }) {
  const { visit, dealerships, children, onBooked } = props;
  const t = useT();
  const cityName = useCityName();
  const home = useUser()?.city;
  const likely = dealerships.find(
    ({ city }) => dealerships.length === 1 || home === city || home === cityName(city),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bookingForm),
    defaultValues: { dealershipId: likely?.id, slotStart: '', ...visit },
  });
  const car = useController({ control, name: 'carRef' });
  const place = useController({ control, name: 'dealershipId' });
  const slot = useController({ control, name: 'slotStart' });
  const dealership = dealerships.find(({ id }) => id === place.field.value);

  const book = useBook({
    inline: true,
    onSuccess() {
      toast(t('bookings.booked'));
      onBooked();
    },
    onError(error) {
      if (failedWith(error, 'slot_taken', 'slot_passed')) slot.field.onChange('');
    },
  });
  const submit = handleSubmit(values => book.run(values));

  return (
    <Screen
      footer={
        <>
          <WriteError write={book} onRetry={submit} />
          <Button large label={t('bookings.confirm')} busy={book.isPending} onPress={submit} />
        </>
      }
    >
      {children}
      <Card>
        <Stack gap="lg">
          {!visit.carRef && (
            <OwnedCarField
              value={car.field.value}
              onChange={car.field.onChange}
              error={car.fieldState.error && t('bookings.pickCar')}
            />
          )}
          <DealershipField
            dealerships={dealerships}
            value={dealership}
            error={place.fieldState.error && t('bookings.pickDealership')}
            onChange={id => {
              place.field.onChange(id);
              slot.field.onChange('');
            }}
          />
          {dealership && (
            <SlotField
              dealership={dealership}
              kind={visit.kind}
              serviceJobId={visit.serviceJobId}
              value={slot.field.value}
              onChange={slot.field.onChange}
              error={slot.fieldState.error && t('bookings.pickSlot')}
            />
          )}
        </Stack>
      </Card>
      <Text variant="small" color="secondary">
        {t('bookings.cancellationRule', { hours: CANCELLATION_NOTICE_HOURS })}
      </Text>
    </Screen>
  );
}
