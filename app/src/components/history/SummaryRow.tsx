import { StyleSheet, View } from 'react-native';

import { type ColorName, space, useLargeText } from '../../theme';
import { factLine } from '../../utils/cars';
import { Icon, type IconName, Text, Touchable } from '../ui';
import type { Standing } from './looks';
import { StandingDisc } from './StandingDisc';
import { checkedLine, type Summary } from './summaries';
import { useWording } from './wording';

const INKS: Record<Standing, ColorName> = {
  good: 'text',
  plain: 'text',
  unknown: 'secondary',
  warning: 'warning',
  danger: 'error',
};

interface SummaryRowProps {
  icon: IconName;
  summary: Summary;
  /** Left out under a heading that already names the topic. */
  title?: string;
  withSources?: boolean;
  onPress?: () => void;
}

/** A state and the date on which it was checked. */
export function SummaryRow({ icon, summary, title, withSources, onPress }: SummaryRowProps) {
  const words = useWording();
  const largeText = useLargeText();
  const { standing, text, check } = summary;
  const note = factLine(
    checkedLine(check, words),
    withSources ? words.sourceNames(check.sources) : null,
  );
  const content = (
    <>
      {!largeText && <StandingDisc icon={icon} standing={standing} />}
      <View style={styles.texts}>
        {title ? (
          <Text variant="small" color="secondary">
            {title}
          </Text>
        ) : null}
        <Text variant="strong" color={INKS[standing]}>
          {text}
        </Text>
        {note ? (
          <Text variant="caption" color="secondary" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  texts: { flex: 1 },
  note: { fontWeight: '400' },
});
