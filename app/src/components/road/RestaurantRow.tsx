import type { Restaurant } from '@car-marketplace/contract/road/records';

import { usePlaceName } from '../../hooks/places';
import { useT } from '../../i18n';
import { useDistance } from '../../i18n/distance';
import { factLine } from '../../utils/cars';
import { coordinatesOf } from '../../utils/places';
import { type IconName, ListRow } from '../ui';

const ICONS: Record<Restaurant['kind'], IconName> = {
  restaurant: 'silverware-fork-knife',
  cafe: 'coffee-outline',
  fast_food: 'food-outline',
};

interface RestaurantRowProps {
  restaurant: Restaurant;
  /** Left out for the chosen one, which says where it is instead. */
  onPress?: () => void;
}

export function RestaurantRow({ restaurant, onPress }: RestaurantRowProps) {
  const t = useT();
  const distance = useDistance();
  const placeName = usePlaceName();
  const { kind, nearestParkingM, distanceM, address } = restaurant;
  const lines = [
    factLine(distance(distanceM), t(`road.restaurants.kinds.${kind}`)),
    nearestParkingM !== null &&
      t('road.restaurants.parking', { distance: distance(nearestParkingM) }),
    !onPress && (address ?? coordinatesOf(restaurant)),
  ];
  return (
    <ListRow
      icon={ICONS[kind]}
      tone={onPress ? 'accent' : 'error'}
      title={placeName(restaurant)}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
