import type { Car } from '@car-marketplace/contract/catalog/records';
import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useGate } from '../../hooks/gate';
import { useT } from '../../i18n';
import { Button } from '../ui';

export function BookViewingButton({ car, style }: { car: Car; style?: StyleProp<ViewStyle> }) {
  const t = useT();
  const gate = useGate();
  const navigation = useNavigation();
  return (
    <Button
      large
      variant="secondary"
      label={t('bookings.bookViewing')}
      disabled={car.status !== 'available'}
      onPress={() => gate(() => navigation.navigate('BookViewing', { carId: car.id }))}
      style={style}
    />
  );
}
