import { BookingEditor } from '../../components/bookings/BookingEditor';
import { CarSummary } from '../../components/catalog/CarSummary';
import { Missing } from '../../components/shell/Missing';
import { Card } from '../../components/ui';
import { useCar } from '../../hooks/catalog';
import type { ScreenProps } from '../../navigation/types';

export function BookViewingScreen({ navigation, route }: ScreenProps<'BookViewing'>) {
  const query = useCar(route.params.carId);
  const car = query.data;
  if (!car) return <Missing query={query} />;
  return (
    <BookingEditor
      visit={{ kind: 'viewing', carRef: car.id, dealershipId: car.dealershipId }}
      onBooked={() => navigation.replace('Bookings')}
    >
      <Card>
        <CarSummary car={car} />
      </Card>
    </BookingEditor>
  );
}
