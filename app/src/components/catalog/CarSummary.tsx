import type { Car } from '@car-marketplace/contract/catalog/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n';
import { carTitle, factLine } from '../../utils/cars';
import { Text } from '../ui';
import { CarPhoto } from './CarPhoto';
import { CarRow } from './CarRow';

interface CarSummaryProps {
  car: Pick<Car, 'make' | 'model' | 'year' | 'mileageKm' | 'priceRub' | 'photos' | 'placeholder'>;
  /** Stands in place of the price. */
  children?: ReactNode;
}

/** A car in one row, for a card that is about something else: a loan, a lot, a booking. */
export function CarSummary({ car, children }: CarSummaryProps) {
  const format = useFormat();
  return (
    <CarRow
      photo={<CarPhoto car={car} style={StyleSheet.absoluteFill} />}
      title={carTitle(car)}
      facts={factLine(car.year, format.km(car.mileageKm))}
    >
      {children ?? (
        <Text variant="strong" color="accent">
          {format.rub(car.priceRub)}
        </Text>
      )}
    </CarRow>
  );
}
