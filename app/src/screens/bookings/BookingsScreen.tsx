import { BookingCard } from '../../components/bookings/BookingCard';
import { EmptyState, Loaded, Screen } from '../../components/ui';
import { useBookings } from '../../hooks/bookings';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function BookingsScreen({ navigation }: ScreenProps<'Bookings'>) {
  const t = useT();
  const bookings = useBookings();
  return (
    <Screen onRefresh={bookings.refetch}>
      <Loaded query={bookings}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('bookings.empty')}
              text={t('bookings.emptyHint')}
              action={{
                label: t('bookings.bookService'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Service' }),
              }}
            />
          ) : (
            items.map(booking => <BookingCard key={booking.id} booking={booking} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
