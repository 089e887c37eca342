import { carWithYear } from '@car-marketplace/contract/garage/records';

import { Button, EmptyState, ListRow, Loaded, RowGroup, Screen } from '../../components/ui';
import { useOwnedCars } from '../../hooks/garage';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { factLine } from '../../utils/cars';

export function GarageScreen({ navigation }: ScreenProps<'Garage'>) {
  const t = useT();
  const format = useFormat();
  const cars = useOwnedCars();
  return (
    <Screen
      onRefresh={cars.refetch}
      footer={
        <Button
          large
          icon="plus"
          label={t('garage.add')}
          onPress={() => navigation.navigate('OwnedCar')}
        />
      }
    >
      <Loaded query={cars}>
        {owned =>
          owned.length === 0 ? (
            <EmptyState icon="car-outline" title={t('garage.empty')} text={t('garage.emptyHint')} />
          ) : (
            <RowGroup>
              {owned.map(car => (
                <ListRow
                  key={car.id}
                  title={carWithYear(car)}
                  subtitle={factLine(format.km(car.mileageKm), car.plate, car.vin)}
                  onPress={() => navigation.navigate('OwnedCar', { carId: car.id })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
