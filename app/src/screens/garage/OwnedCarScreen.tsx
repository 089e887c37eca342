import { OwnedCarEditor } from '../../components/garage/OwnedCarEditor';
import { Missing } from '../../components/shell/Missing';
import { useOwnedCars } from '../../hooks/garage';
import type { ScreenProps } from '../../navigation/types';

export function OwnedCarScreen({ route }: ScreenProps<'OwnedCar'>) {
  const cars = useOwnedCars();
  const carId = route.params?.carId;
  const car = cars.data?.find(owned => owned.id === carId);
  return carId && !car ? <Missing query={cars} /> : <OwnedCarEditor car={car} />;
}
