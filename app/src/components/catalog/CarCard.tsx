import type { Car } from '@car-marketplace/contract/catalog/records';
import { View } from 'react-native';

import { useCityName } from '../../hooks/reference';
import { useFormat, useT } from '../../i18n';
import { radius, space, textRoom, themed } from '../../theme';
import { carTitle, factLine } from '../../utils/cars';
import { HistoryBadge } from '../history/HistoryBadge';
import { Card, Icon, Row, Skeleton, Stack, Text } from '../ui';
import { CarPhoto } from './CarPhoto';
import { StatusBadge } from './StatusBadge';

const PHOTO_RATIO = 16 / 9;

interface CarCardProps {
  car: Car;
  onOpen: (car: Car) => void;
}

/** Hundreds of these scroll past, so it stays within 24 host views. */
export function CarCard({ car, onOpen }: CarCardProps) {
  const t = useT();
  const format = useFormat();
  const cityName = useCityName();
  const styles = useStyles();
  return (
    <Card testID="car-card" padded={false} onPress={() => onOpen(car)} style={styles.card}>
      <CarPhoto car={car} style={[styles.photo, car.status === 'sold' && styles.faded]} />
      <View style={styles.body}>
        <Row top wrap>
          <Text variant="subheading" numberOfLines={2} style={styles.title}>
            {carTitle(car)}
          </Text>
          <Text variant="subheading" color="accent" style={styles.price}>
            {format.rub(car.priceRub)}
          </Text>
        </Row>
        <Row top>
          <Text variant="small" color="secondary" numberOfLines={3} style={styles.version}>
            {factLine(car.year, car.trim)}
          </Text>
          {car.fromMonthlyRub !== null && (
            <Text variant="caption" color="secondary" style={styles.monthly}>
              {t('catalog.fromMonthly', { amount: format.rub(car.fromMonthlyRub) })}
            </Text>
          )}
        </Row>
        <Text variant="small" color="onMuted" style={styles.strip}>
          {factLine(
            format.km(car.mileageKm),
            t(`catalog.fuel.${car.fuel}`),
            t(`catalog.transmission.${car.transmission}`),
          )}
        </Text>
        <Row spread wrap>
          <Text variant="small" color="secondary">
            <Icon name="map-marker-outline" size={15} /> {cityName(car.city)}
          </Text>
          <HistoryBadge verdict={car.historyVerdict} />
        </Row>
      </View>
      <StatusBadge car={car} style={styles.status} />
      {car.photos.length > 1 && (
        <Text aria-hidden variant="caption" color="onPrimary" style={styles.photoCount}>
          <Icon name="camera-outline" size={13} color="onPrimary" /> {car.photos.length}
        </Text>
      )}
    </Card>
  );
}

export function BlankCarCard() {
  const styles = useStyles();
  return (
    <Card padded={false}>
      <View style={[styles.photo, styles.blank]} />
      <Stack style={styles.blankBody}>
        <Row spread>
          <Skeleton width="45%" height={20} />
          <Skeleton width="30%" height={20} />
        </Row>
        <Skeleton height={36} />
        <Skeleton width="35%" />
      </Stack>
    </Card>
  );
}

const useStyles = themed(colors => ({
  card: { marginBottom: space.lg },
  photo: { aspectRatio: PHOTO_RATIO },
  faded: { opacity: 0.55 },
  blank: { backgroundColor: colors.border },
  blankBody: { padding: space.lg },
  body: { gap: 2, padding: space.md },
  title: { flexGrow: 1, flexBasis: textRoom(110) },
  price: { fontWeight: '800' },
  version: { flex: 1 },
  monthly: { maxWidth: '55%', lineHeight: 20, textAlign: 'right' },
  strip: {
    overflow: 'hidden',
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.muted,
    fontWeight: '500',
  },
  status: { position: 'absolute', top: space.md, left: space.md },
  photoCount: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.overlay,
  },
}));
