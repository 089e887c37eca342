import { LinkRows } from '../../components/shell/LinkRows';
import { QueueTile } from '../../components/staff/QueueTile';
import { Row, Screen } from '../../components/ui';
import { deskLinks, queues } from './desks';

export function StaffScreen() {
  return (
    <Screen>
      <Row wrap gap="md">
        {queues.map(queue => (
          <QueueTile key={queue.screen} queue={queue} />
        ))}
      </Row>
      <LinkRows links={deskLinks} />
    </Screen>
  );
}
