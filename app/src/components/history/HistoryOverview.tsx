import type { VinReport } from '@car-marketplace/contract/history/records';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Card, Divider } from '../ui';
import { type Topic, TOPIC_ICONS, TOPICS } from './looks';
import { summarise } from './summaries';
import { SummaryRow } from './SummaryRow';
import { VerdictBanner } from './VerdictBanner';
import { useWording } from './wording';

interface HistoryOverviewProps {
  report: VinReport;
  onOpen?: (topic: Topic) => void;
  /** Under the rows, such as a button. */
  children?: ReactNode;
}

/** The verdict, then a row for each topic. */
export function HistoryOverview({ report, onOpen, children }: HistoryOverviewProps) {
  const words = useWording();
  return (
    <Card padded={false} testID="history-overview">
      <VerdictBanner report={report} />
      <View style={styles.rows}>
        {TOPICS.map((topic, position) => (
          <Fragment key={topic}>
            {position > 0 && <Divider />}
            <SummaryRow
              icon={TOPIC_ICONS[topic]}
              title={words.t(`history.topics.${topic}`)}
              summary={summarise(topic, report, words)}
              onPress={onOpen && (() => onOpen(topic))}
            />
          </Fragment>
        ))}
      </View>
      {children ? <View style={styles.foot}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  foot: { padding: space.lg, paddingTop: 0 },
});
