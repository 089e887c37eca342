import type { VinReport } from '@car-marketplace/contract/history/records';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../../theme';
import { Card, Section } from '../../ui';
import { type Topic, TOPIC_ICONS } from '../looks';
import { summarise } from '../summaries';
import { useWording } from '../wording';
import { AccidentFindings } from './AccidentFindings';
import { CheckResult } from './CheckResult';
import { LegalFindings } from './LegalFindings';
import { MileageFindings } from './MileageFindings';
import { OwnerFindings, UsageFindings } from './PeriodFindings';
import { ServiceFindings } from './ServiceFindings';

const FINDINGS: Record<Topic, ComponentType<{ report: VinReport }>> = {
  accidents: AccidentFindings,
  legal: LegalFindings,
  mileage: MileageFindings,
  owners: OwnerFindings,
  usage: UsageFindings,
  service: ServiceFindings,
};

export function TopicSection({ topic, report }: { topic: Topic; report: VinReport }) {
  const words = useWording();
  const Findings = FINDINGS[topic];
  return (
    <Section title={words.t(`history.topics.${topic}`)}>
      <Card padded={false} testID={`history-${topic}`} style={styles.card}>
        {topic !== 'legal' && (
          <CheckResult icon={TOPIC_ICONS[topic]} summary={summarise(topic, report, words)} />
        )}
        <Findings report={report} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
