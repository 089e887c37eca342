import type { TowStatus } from '@car-marketplace/contract/road/steps';

import { useT } from '../../i18n';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

export const TOW_TONES: Record<TowStatus, Tone> = {
  new: 'warning',
  assigned: 'accent',
  arrived: 'success',
  done: 'success',
  cancelled: 'neutral',
};

export function TowBadge({ status }: { status: TowStatus }) {
  const t = useT();
  return <Badge label={t(`road.statuses.${status}`)} tone={TOW_TONES[status]} />;
}
