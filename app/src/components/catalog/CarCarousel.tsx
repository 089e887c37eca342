import type { Car } from '@car-marketplace/contract/catalog/records';
import { useRef, useState } from 'react';
import { Dimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { useT } from '../../i18n';
import { imageSource } from '../../services/imageSources';
import { radius, size, space, themed } from '../../theme';
import { carTitle, picturesOf } from '../../utils/cars';
import { Badge, IconButton, Photo, Row } from '../ui';

const MAX_DOTS = 8;
/** A swipe must be this far sideways, so that the page can still scroll under a thumb. */
const SWIPE_SLOP = 10;

interface CarCarouselProps {
  car: Car;
  /** Called when the first picture shows. Until then its slide is see-through. */
  onDisplay: () => void;
}

export function CarCarousel({ car, onDisplay }: CarCarouselProps) {
  const t = useT();
  const styles = useStyles();
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  // The carousel waits for a width, so it starts with the likely one.
  const [width, setWidth] = useState(() => Math.min(Dimensions.get('window').width, size.column));
  const pictures = picturesOf(car);
  const total = pictures.length;

  return (
    <GestureHandlerRootView
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => setWidth(known => layout.width || known)}
    >
      <Carousel
        ref={carousel}
        data={pictures}
        itemSize={width}
        loop={false}
        scrollEnabled={total > 1}
        renderWindowSize={3}
        onSnapToItem={setShown}
        onConfigurePanGesture={pan => {
          pan.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP]);
          pan.config.touchAction = 'pan-y';
        }}
        style={styles.fill}
        renderItem={({ item, index }) => (
          <Photo
            label={t('catalog.photo', { car: carTitle(car), number: index + 1, total })}
            source={imageSource(item)}
            fallback={imageSource(car.placeholder)}
            onDisplay={index === 0 ? onDisplay : undefined}
            style={[styles.fill, index === 0 && styles.clear]}
          />
        )}
      />
      {total > 1 && (
        <Row spread style={styles.controls}>
          <IconButton
            icon="chevron-left"
            variant="overlay"
            label={t('catalog.previousPhoto')}
            disabled={shown === 0}
            onPress={() => carousel.current?.prev()}
          />
          {total > MAX_DOTS ? (
            <Badge tone="overlay" label={`${shown + 1} / ${total}`} style={styles.counter} />
          ) : (
            <Row gap="xs" style={styles.dots}>
              {[...pictures.keys()].map(position => (
                <View key={position} style={[styles.dot, position === shown && styles.shownDot]} />
              ))}
            </Row>
          )}
          <IconButton
            icon="chevron-right"
            variant="overlay"
            label={t('catalog.nextPhoto')}
            disabled={shown === total - 1}
            onPress={() => carousel.current?.next()}
          />
        </Row>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = themed(colors => ({
  fill: { width: '100%', height: '100%' },
  clear: { backgroundColor: 'transparent' },
  controls: {
    position: 'absolute',
    right: space.md,
    bottom: space.sm,
    left: space.md,
    pointerEvents: 'box-none',
  },
  counter: { alignSelf: 'center' },
  dots: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.overlay },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
    opacity: 0.5,
  },
  shownDot: { width: 16, opacity: 1 },
}));
