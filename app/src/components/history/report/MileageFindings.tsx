import type { VinReport } from '@car-marketplace/contract/history/records';
import { StyleSheet } from 'react-native';

import { space } from '../../../theme';
import { factLine } from '../../../utils/cars';
import { Badge, Row, Stack, Text } from '../../ui';
import { useWording } from '../wording';
import { Finding, Footnote } from './Finding';
import { MileageChart } from './MileageChart';
import { NewestFirst } from './NewestFirst';

const MAX_PINNED = 6;

export function MileageFindings({ report: { mileage } }: { report: VinReport }) {
  const { t, format, sourceNames } = useWording();
  const { readings, verdict } = mileage;
  const tone = verdict === 'rollback' ? 'error' : 'warning';
  // A doubtful reading makes sense only beside the one before it.
  const pinned = readings
    .filter((reading, position) => reading.doubtful || readings[position + 1]?.doubtful)
    .slice(0, MAX_PINNED);
  if (readings.length === 0) return null;
  return (
    <>
      <Stack gap="sm" style={styles.chart}>
        <Text variant="small">{t(`history.mileage.explanations.${verdict}`)}</Text>
        <MileageChart readings={readings} doubtInk={tone} />
      </Stack>
      <NewestFirst items={readings} atFirst={3} pinned={pinned}>
        {({ id, date, mileageKm, doubtful, sources }) => (
          <Finding key={id}>
            <Row spread wrap>
              <Text variant="strong">{format.km(mileageKm)}</Text>
              {doubtful && (
                <Badge tone={tone} icon="rhombus" label={t('history.mileage.doubtful')} />
              )}
            </Row>
            <Footnote>{factLine(format.date(date), sourceNames(sources))}</Footnote>
          </Finding>
        )}
      </NewestFirst>
    </>
  );
}

const styles = StyleSheet.create({ chart: { paddingBottom: space.md } });
