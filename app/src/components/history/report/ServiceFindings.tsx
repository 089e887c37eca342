import type { VinReport } from '@car-marketplace/contract/history/records';

import { Row, Text } from '../../ui';
import { useWording } from '../wording';
import { Finding, Footnote } from './Finding';
import { NewestFirst } from './NewestFirst';

export function ServiceFindings({ report }: { report: VinReport }) {
  const words = useWording();
  return (
    <NewestFirst items={report.serviceRecords} atFirst={4}>
      {({ id, date, mileageKm, work, sources }) => (
        <Finding key={id}>
          <Row spread wrap>
            <Text variant="strong">{words.day(date)}</Text>
            {mileageKm !== null && <Text variant="label">{words.format.km(mileageKm)}</Text>}
          </Row>
          <Text variant="small">{work}</Text>
          <Footnote>{words.sources(sources)}</Footnote>
        </Finding>
      )}
    </NewestFirst>
  );
}
