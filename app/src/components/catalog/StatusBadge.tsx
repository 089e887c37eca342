import type { Car } from '@car-marketplace/contract/catalog/records';
import type { StyleProp, ViewStyle } from 'react-native';

import { useT } from '../../i18n';
import { Badge } from '../ui';

interface StatusBadgeProps {
  car: Pick<Car, 'status' | 'lotId'>;
  style?: StyleProp<ViewStyle>;
}

/** Why a car cannot simply be bought; nothing for one that can. */
export function StatusBadge({ car: { status, lotId }, style }: StatusBadgeProps) {
  const t = useT();
  if (lotId) return <Badge label={t('catalog.inAuction')} tone="accent" style={style} />;
  if (status === 'available') return null;
  const tone = status === 'sold' ? 'error' : 'warning';
  return <Badge label={t(`catalog.status.${status}`)} tone={tone} style={style} />;
}
