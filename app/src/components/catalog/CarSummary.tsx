import type { Car } from '@car-marketplace/contract/catalog/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n';
import { radius } from '../../theme';
import { carTitle, factLine } from '../../utils/cars';
import { Row, Text } from '../ui';
import { CarPhoto } from './CarPhoto';

interface CarSummaryProps {
  car: Pick<Car, 'make' | 'model' | 'year' | 'mileageKm' | 'priceRub' | 'photos' | 'placeholder'>;
  /** Stands in place of the price. */
  children?: ReactNode;
}

/** A car in one row, for a card that is about something else: a loan, a lot, a booking. */
export function CarSummary({ car, children }: CarSummaryProps) {
  const format = useFormat();
  return (
    <Row gap="md">
      <CarPhoto car={car} style={styles.photo} />
      <View style={styles.words}>
        <Text variant="strong">{carTitle(car)}</Text>
        <Text variant="small" color="secondary">
          {factLine(car.year, format.km(car.mileageKm))}
        </Text>
        {children ?? (
          <Text variant="strong" color="accent">
            {format.rub(car.priceRub)}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 64, borderRadius: radius.field },
  words: { flex: 1 },
});
