import type { SaleOffer } from '@car-marketplace/contract/selling/records';
import type { ReactNode } from 'react';

import { useFormat, useT } from '../../i18n';
import { Badge, Divider, Row, Stack, Text } from '../ui';

export function SaleOfferRow({ offer, children }: { offer: SaleOffer; children?: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const { kind, amountRub, status, validUntil } = offer;
  const name = t(`selling.kinds.${kind}`);
  const stands = status === 'open' || status === 'accepted';
  return (
    <Stack role="group" aria-label={name}>
      <Divider />
      <Stack gap="xs">
        <Row spread wrap>
          <Text variant="strong">{name}</Text>
          {status === 'open' ? (
            <Badge
              tone="warning"
              icon="clock-outline"
              label={t('selling.validUntil', { moment: format.dateTime(validUntil) })}
            />
          ) : (
            <Badge
              tone={stands ? 'success' : 'neutral'}
              label={t(`selling.offerStatuses.${status}`)}
            />
          )}
        </Row>
        <Text variant={stands ? 'heading' : 'body'} color={stands ? 'text' : 'secondary'}>
          {format.rub(amountRub)}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}
