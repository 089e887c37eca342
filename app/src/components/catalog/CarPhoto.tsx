import type { Car } from '@car-marketplace/contract/catalog/records';
import type { ImageProps } from 'expo-image';

import { imageSource } from '../../services/imageSources';
import { Photo } from '../ui';

interface CarPhotoProps extends Pick<ImageProps, 'style'> {
  car: Pick<Car, 'photos' | 'placeholder'>;
}

/** A car's cover as a thumbnail. The words beside it name the car. */
export function CarPhoto({ car, style }: CarPhotoProps) {
  return (
    <Photo
      label=""
      source={imageSource(car.photos[0] ?? car.placeholder, 'thumb')}
      fallback={imageSource(car.placeholder, 'thumb')}
      style={style}
    />
  );
}
