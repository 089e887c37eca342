import type { Point } from '@car-marketplace/contract/road/geography';

import { useT } from '../../i18n';
import { PinMap } from '../../services/device/PinMap';

/** Shows where one thing is. */
export function SpotMap({ point: { lat, lng }, title }: { point: Point; title: string }) {
  const t = useT();
  return (
    <PinMap
      label={t('road.map.of', { title })}
      centre={{ lat, lng }}
      radiusM={500}
      height={160}
      pins={[{ id: 'spot', kind: 'chosen', lat, lng, title }]}
    />
  );
}
