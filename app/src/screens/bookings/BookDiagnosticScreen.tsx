import { carWithYear } from '@car-marketplace/contract/garage/records';

import { BookingEditor } from '../../components/bookings/BookingEditor';
import { Missing } from '../../components/shell/Missing';
import { ListRow, RowGroup } from '../../components/ui';
import { useOwnedCars } from '../../hooks/garage';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function BookDiagnosticScreen({ navigation, route }: ScreenProps<'BookDiagnostic'>) {
  const t = useT();
  const cars = useOwnedCars();
  const car = cars.data?.find(({ id }) => id === route.params.carId);
  if (!car) return <Missing query={cars} />;
  return (
    <BookingEditor
      visit={{ kind: 'diagnostic', carRef: car.id }}
      onBooked={() => navigation.goBack()}
    >
      <RowGroup>
        <ListRow
          icon="car-search-outline"
          title={carWithYear(car)}
          subtitle={t('bookings.diagnosticHint')}
        />
      </RowGroup>
    </BookingEditor>
  );
}
