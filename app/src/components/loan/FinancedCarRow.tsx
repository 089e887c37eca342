import type { FinancedCar } from '@car-marketplace/contract/loans/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n';
import { imageSource } from '../../services/imageSources';
import { carTitle, factLine } from '../../utils/cars';
import { CarRow } from '../catalog/CarRow';
import { Photo } from '../ui';

/** The car as the application recorded it, which may outlive its listing. */
export function FinancedCarRow({ car, children }: { car: FinancedCar; children?: ReactNode }) {
  const format = useFormat();
  return (
    <CarRow
      photo={
        <Photo
          source={imageSource(car.picture, 'thumb')}
          label=""
          style={StyleSheet.absoluteFill}
        />
      }
      title={carTitle(car)}
      facts={factLine(car.year, format.rub(car.priceRub))}
    >
      {children}
    </CarRow>
  );
}
