import { carWithYear } from '@car-marketplace/contract/garage/records';
import type { SellRequest, SellStatus } from '@car-marketplace/contract/selling/records';

import { useFormat, useT } from '../../i18n';
import type { Tone } from '../../theme';
import { factLine } from '../../utils/cars';
import { Badge, Row, Stack, Text } from '../ui';

const TONES: Record<SellStatus, Tone> = {
  estimated: 'accent',
  diagnostic_booked: 'accent',
  inspected: 'warning',
  offered: 'success',
  accepted: 'success',
  declined: 'neutral',
  closed: 'neutral',
};

export function SaleHeading({ request: { answers, status, createdAt } }: { request: SellRequest }) {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="xs">
      <Row>
        <Badge label={t(`selling.statuses.${status}`)} tone={TONES[status]} />
      </Row>
      <Text variant="subheading">{carWithYear(answers)}</Text>
      <Text variant="small" color="secondary">
        {factLine(answers.trim, format.km(answers.mileageKm), format.date(createdAt))}
      </Text>
    </Stack>
  );
}
