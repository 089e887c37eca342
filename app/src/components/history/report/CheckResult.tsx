import { LEGAL_FRESH_DAYS } from '@car-marketplace/contract/history/values';
import { StyleSheet } from 'react-native';

import { space } from '../../../theme';
import { type IconName, Text } from '../../ui';
import { doubtOf, type Summary } from '../summaries';
import { SummaryRow } from '../SummaryRow';
import { useWording } from '../wording';

interface CheckResultProps {
  icon: IconName;
  summary: Summary;
  title?: string;
}

/** A state with its date and sources, and why it cannot be relied on, if so. */
export function CheckResult({ icon, summary, title }: CheckResultProps) {
  const { t, format } = useWording();
  const { check } = summary;
  const doubt = doubtOf(check);
  const caveat = [
    doubt && t(`history.stateHints.${doubt}`, { days: LEGAL_FRESH_DAYS }),
    check.failedAt && t('history.failedOn', { date: format.date(check.failedAt) }),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      <SummaryRow withSources icon={icon} summary={summary} title={title} />
      {caveat ? (
        <Text variant="small" color="secondary" style={styles.caveat}>
          {caveat}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ caveat: { paddingBottom: space.md } });
