import { StockEditor } from '../../components/stock/StockEditor';
import { Loaded, Screen } from '../../components/ui';
import { useStockCar } from '../../hooks/stock';
import type { ScreenProps } from '../../navigation/types';

export function PublishCarScreen() {
  return <StockEditor />;
}

export function StockCarScreen({ route }: ScreenProps<'StockCar'>) {
  const car = useStockCar(route.params.carId);
  if (car.data) return <StockEditor key={car.data.id} car={car.data} />;
  return (
    <Screen>
      <Loaded query={car}>{() => null}</Loaded>
    </Screen>
  );
}
