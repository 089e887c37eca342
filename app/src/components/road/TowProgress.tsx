import type { Tow } from '@car-marketplace/contract/road/records';
import { TOW_COURSE } from '@car-marketplace/contract/road/steps';

import { useFormat, useT } from '../../i18n';
import { Card, Icon, IconDisc, Row, Stack, Text } from '../ui';
import { TOW_TONES } from './TowBadge';

export function TowProgress({ tow: { status, updatedAt } }: { tow: Tow }) {
  const t = useT();
  const format = useFormat();
  const reached = TOW_COURSE.findIndex(step => step === status);
  return (
    <Card>
      <Row gap="md">
        <IconDisc name="tow-truck" tone={TOW_TONES[status]} size={56} />
        <Stack grow gap="xs" aria-live="polite">
          <Text role="heading" variant="subheading">
            {t(`road.tow.headlines.${status}`)}
          </Text>
          <Text variant="small" color="secondary">
            {format.dateTime(updatedAt)}
          </Text>
        </Stack>
      </Row>
      <Text color="secondary">{t(`road.tow.advice.${status}`)}</Text>
      {status !== 'cancelled' && (
        <Stack aria-hidden gap="sm">
          {TOW_COURSE.map((step, position) => (
            <Row key={step}>
              <Icon
                name={position <= reached ? 'check-circle' : 'circle-medium'}
                color={position <= reached ? 'success' : 'outline'}
              />
              <Text variant={step === status ? 'label' : 'small'}>
                {t(`road.statuses.${step}`)}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
    </Card>
  );
}
