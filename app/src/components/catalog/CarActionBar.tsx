import type { Car } from '@car-marketplace/contract/catalog/records';

import { useFormat, useT } from '../../i18n';
import { Row, Stack, Text } from '../ui';

/** Pinned under the details: what the car costs, and what a buyer can do about it. */
export function CarActionBar({ car }: { car: Car }) {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text variant="subheading">{format.rub(car.priceRub)}</Text>
        {car.fromMonthlyRub !== null && (
          <Text variant="label" color="accent">
            {t('catalog.fromMonthly', { amount: format.rub(car.fromMonthlyRub) })}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
