import type { FinancedCar } from '@car-marketplace/contract/loans/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n';
import { imageSource } from '../../services/imageSources';
import { radius } from '../../theme';
import { carTitle, factLine } from '../../utils/cars';
import { Photo, Row, Stack, Text } from '../ui';

/** The car as the application recorded it, which may outlive its listing. */
export function FinancedCarRow({ car, children }: { car: FinancedCar; children?: ReactNode }) {
  const format = useFormat();
  return (
    <Row gap="md">
      <Photo source={imageSource(car.picture, 'thumb')} label="" style={styles.picture} />
      <Stack grow gap="xs">
        <Text variant="strong">{carTitle(car)}</Text>
        <Text variant="small" color="secondary">
          {factLine(car.year, format.rub(car.priceRub))}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: 96, height: 64, borderRadius: radius.field },
});
