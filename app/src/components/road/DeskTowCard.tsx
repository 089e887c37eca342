import type { StaffTow } from '@car-marketplace/contract/road/records';
import { nextStatus } from '@car-marketplace/contract/road/steps';
import { useState } from 'react';

import { useMoveTow } from '../../hooks/tows';
import { useFormat, useT } from '../../i18n';
import { pointOf } from '../../utils/places';
import { ClientRow } from '../staff/ClientRow';
import { Button, Buttons, Card, ConfirmButton, Row, Text } from '../ui';
import { CancelTowButton } from './CancelTowButton';
import { SpotMap } from './SpotMap';
import { TowBadge } from './TowBadge';
import { TowFacts } from './TowFacts';

export function DeskTowCard({ tow }: { tow: StaffTow }) {
  const t = useT();
  const format = useFormat();
  const advance = useMoveTow(tow.id);
  const cancel = useMoveTow(tow.id);
  // A phone cannot hold a map for every card of a long queue.
  const [showsMap, setShowsMap] = useState(false);
  const point = pointOf(tow);
  const next = nextStatus(tow.status);

  return (
    <Card testID={`tow-${tow.id}`}>
      <Row spread wrap>
        <Text role="heading" variant="subheading">
          {format.dateTime(tow.createdAt)}
        </Text>
        <TowBadge status={tow.status} />
      </Row>
      <TowFacts tow={tow} />
      {point &&
        (showsMap ? (
          <SpotMap point={point} title={t('road.tow.pin')} />
        ) : (
          <Button
            label={t('road.map.show')}
            icon="map-outline"
            variant="secondary"
            onPress={() => setShowsMap(true)}
          />
        ))}
      <ClientRow client={tow.client} />
      {next && (
        <Buttons>
          <ConfirmButton
            label={t(`road.desk.moves.${next}`)}
            busy={advance.isPending}
            question={{
              title: t(`road.desk.questions.${next}`),
              message: t('road.desk.clientIsTold'),
              confirmLabel: t('common.yes'),
            }}
            onPress={() => advance.run(next)}
          />
          <CancelTowButton
            message={t('road.desk.clientIsTold')}
            busy={cancel.isPending}
            onPress={() => cancel.run('cancelled')}
          />
        </Buttons>
      )}
    </Card>
  );
}
