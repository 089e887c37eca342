import type { HistoryChange } from '@car-marketplace/contract/history/records';
import { View } from 'react-native';

import { useT } from '../../i18n';
import { Badge, Card } from '../ui';
import { EventRow } from './EventRow';

/** What differs between the report that the buyer saw and today's. */
export function HistoryChangeList({ changes }: { changes: readonly HistoryChange[] }) {
  const t = useT();
  return (
    <Card>
      <View>
        {changes.map(({ change, event }, position) => (
          <EventRow
            key={event.id}
            event={event}
            continues={position < changes.length - 1}
            badge={
              <Badge
                tone={change === 'removed' ? 'neutral' : 'accent'}
                label={t(`history.changes.${change}`)}
              />
            }
          />
        ))}
      </View>
    </Card>
  );
}
