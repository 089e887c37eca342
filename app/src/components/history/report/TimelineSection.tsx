import type { VinReport } from '@car-marketplace/contract/history/records';

import { useT } from '../../../i18n';
import { Card, Section } from '../../ui';
import { EventRow } from '../EventRow';
import { NewestFirst } from './NewestFirst';

export function TimelineSection({ report: { timeline } }: { report: VinReport }) {
  const t = useT();
  if (timeline.length === 0) return null;
  return (
    <Section title={t('history.timeline.title')}>
      <Card testID="history-timeline">
        <NewestFirst items={timeline} atFirst={8}>
          {(event, isLast) => <EventRow key={event.id} event={event} continues={!isLast} />}
        </NewestFirst>
      </Card>
    </Section>
  );
}
