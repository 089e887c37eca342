import type { VinReport } from '@car-marketplace/contract/history/records';
import { type ReactNode, type RefObject, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../../theme';
import { Card } from '../../ui';
import { TOPICS } from '../looks';
import { VerdictBanner } from '../VerdictBanner';
import { TimelineSection } from './TimelineSection';
import { TopicLinks } from './TopicLinks';
import { TopicSection } from './TopicSection';

interface FullReportProps {
  report: VinReport;
  /** Says which car it is. */
  heading: ReactNode;
  /** The scroll view that the report starts, and the topic at which it opens. */
  scrollRef: RefObject<ScrollView | null>;
  openAt?: string;
}

export function FullReport({ report, heading, scrollRef, openAt }: FullReportProps) {
  const page = useRef<View>(null);
  const sections = useRef(new Map<string, View | null>());
  const hasOpened = useRef(false);

  function jumpTo(topic: string, animated: boolean) {
    if (!page.current) return;
    sections.current
      .get(topic)
      ?.measureLayout(page.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated }));
  }

  function openOnce() {
    if (openAt && !hasOpened.current) jumpTo(openAt, false);
    hasOpened.current = true;
  }

  return (
    <View ref={page} style={styles.page} onLayout={openOnce}>
      <View style={styles.top}>
        {heading}
        <Card padded={false}>
          <VerdictBanner report={report} />
          <TopicLinks report={report} onOpen={topic => jumpTo(topic, true)} />
        </Card>
      </View>
      {TOPICS.map(topic => (
        <View key={topic} collapsable={false} ref={view => void sections.current.set(topic, view)}>
          <TopicSection topic={topic} report={report} />
        </View>
      ))}
      <TimelineSection report={report} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: space.xxl }, top: { gap: space.md } });
