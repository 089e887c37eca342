import type { Tow } from '@car-marketplace/contract/road/records';

import { useT } from '../../i18n';
import { factLine } from '../../utils/cars';
import { coordinatesOf, pointOf } from '../../utils/places';
import { Stack, Text } from '../ui';

export function TowFacts({ tow }: { tow: Tow }) {
  const t = useT();
  const point = pointOf(tow);
  const facts = [
    { label: t('road.tow.problem'), text: tow.problem },
    { label: t('garage.car'), text: tow.carTitle && factLine(tow.carTitle, tow.plate) },
    { label: t('road.tow.address'), text: tow.address },
    { label: t('road.tow.coordinates'), text: point && coordinatesOf(point) },
  ];
  return facts
    .filter(({ text }) => text)
    .map(({ label, text }) => (
      <Stack key={label} gap="xs">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Stack>
    ));
}
