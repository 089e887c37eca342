import type { Car } from '@car-marketplace/contract/catalog/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreload } from '../../hooks/preload';
import { themed } from '../../theme';
import { loadedOnSight } from '../../utils/loadedOnSight';
import { CarPhoto } from './CarPhoto';

const PHOTO_RATIO = 3 / 2;

const CarCarousel = loadedOnSight(async () => (await import('./CarCarousel')).CarCarousel);

/** Opens on the card's own picture, so that a car does not wait for the animation libraries. */
export function CarGallery({ car }: { car: Car }) {
  const styles = useStyles();
  const hasCarousel = usePreload(CarCarousel);
  const [hasPicture, setHasPicture] = useState(false);
  return (
    <View style={styles.gallery}>
      {!hasPicture && <CarPhoto car={car} style={StyleSheet.absoluteFill} />}
      {hasCarousel && <CarCarousel car={car} onDisplay={() => setHasPicture(true)} />}
    </View>
  );
}

export function CarGallerySkeleton() {
  return <View style={useStyles().gallery} />;
}

const useStyles = themed(colors => ({
  gallery: { aspectRatio: PHOTO_RATIO, backgroundColor: colors.muted },
}));
