import { dayIn } from '@car-marketplace/contract/bookings/rules';
import { useState } from 'react';

import { DeskBookingCard } from '../../components/bookings/DeskBookingCard';
import { ChipGroup, DateField, EmptyState, Loaded, Screen, Select } from '../../components/ui';
import { type DeskView, useDeskBookings } from '../../hooks/bookings';
import { useDealerships } from '../../hooks/dealerships';
import { useNow } from '../../hooks/time';
import { useT } from '../../i18n';

const VIEWS: DeskView[] = ['day', 'unconfirmed'];

export function BookingDeskScreen() {
  const t = useT();
  const dealerships = useDealerships().data ?? [];
  const [view, setView] = useState<DeskView>('day');
  const [dealershipId, setDealershipId] = useState<string>();
  // Until a day is picked, each dealership shows its own today.
  const [date, setDate] = useState<string>();
  const bookings = useDeskBookings(view, { dealershipId, date });
  const timeZone = dealerships.find(({ id }) => id === dealershipId)?.timeZone;
  const today = dayIn(timeZone, useNow(60_000));

  return (
    <Screen onRefresh={bookings.refetch}>
      <ChipGroup
        label={t('bookings.desk.title')}
        options={VIEWS.map(value => ({ value, label: t(`bookings.desk.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <Select
        label={t('bookings.dealership')}
        options={[
          { value: undefined, label: t('bookings.desk.everywhere') },
          ...dealerships.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={dealershipId}
        onChange={setDealershipId}
      />
      {view === 'day' && (
        <DateField
          label={t('bookings.date')}
          hint={date || dealershipId ? undefined : t('bookings.desk.ownToday')}
          value={date ?? today}
          onChange={setDate}
        />
      )}
      <Loaded query={bookings}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title={t(`bookings.desk.empty.${view}`)}
              text={t('bookings.desk.emptyHint')}
            />
          ) : (
            items.map(booking => <DeskBookingCard key={booking.id} booking={booking} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
