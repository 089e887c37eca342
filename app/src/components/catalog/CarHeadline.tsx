import type { Car } from '@car-marketplace/contract/catalog/records';
import { View } from 'react-native';

import { useSignedLoan } from '../../hooks/loans';
import { useCityName } from '../../hooks/reference';
import { useFormat, useT } from '../../i18n';
import { carTitle, factLine } from '../../utils/cars';
import { Notice, Row, Stack, Text } from '../ui';
import { StatusBadge } from './StatusBadge';

export function CarHeadline({ car }: { car: Car }) {
  const t = useT();
  const format = useFormat();
  const cityName = useCityName();
  const isOwn = useSignedLoan()?.carId === car.id && car.status === 'reserved';
  return (
    <Stack gap="sm">
      <View>
        <Text role="heading" aria-level={1} variant="title">
          {carTitle(car)}
        </Text>
        <Text color="secondary">{factLine(car.year, car.trim, cityName(car.city))}</Text>
      </View>
      <Row spread wrap>
        <Text variant="display" color="accent">
          {format.rub(car.priceRub)}
        </Text>
        <View>
          <StatusBadge car={car} />
        </View>
      </Row>
      {car.status !== 'available' && !car.lotId && (
        <Notice
          tone={isOwn ? 'success' : 'neutral'}
          text={t(isOwn ? 'loan.receipt.text' : `catalog.unavailable.${car.status}`)}
        />
      )}
    </Stack>
  );
}
