import { isAwaited } from '@car-marketplace/contract/road/steps';
import { useEffect } from 'react';

import { TowEditor } from '../../components/road/TowEditor';
import { ListRow, RowGroup, Section } from '../../components/ui';
import { useOwnTows } from '../../hooks/tows';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function NewTowScreen({ navigation }: ScreenProps<'NewTow'>) {
  const t = useT();
  const format = useFormat();
  const { data: tows = [], isFetchedAfterMount } = useOwnTows();
  const awaitedId = tows.find(({ status }) => isAwaited(status))?.id;

  // A user who waits for a truck came here to see where it is. A stored list may be out of date.
  useEffect(() => {
    if (awaitedId && isFetchedAfterMount) navigation.replace('Tow', { towId: awaitedId });
  }, [awaitedId, isFetchedAfterMount, navigation]);

  return (
    <TowEditor onRequested={({ id }) => navigation.replace('Tow', { towId: id })}>
      {tows.length > 0 && (
        <Section title={t('road.tow.earlier')}>
          <RowGroup>
            {tows.map(({ id, status, createdAt }) => (
              <ListRow
                key={id}
                title={format.dateTime(createdAt)}
                subtitle={t(`road.statuses.${status}`)}
                onPress={() => navigation.navigate('Tow', { towId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </TowEditor>
  );
}
