import type { HistoryVerdict } from '@car-marketplace/contract/history/verdicts';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n';
import { radius, space, tones, useColors } from '../../theme';
import { Icon, Text } from '../ui';
import { VERDICT_LOOKS } from './looks';

/** One run of text rather than a `Badge`, because hundreds of cards carry it. */
export function HistoryBadge({ verdict }: { verdict: HistoryVerdict }) {
  const t = useT();
  const colors = useColors();
  const { icon, tone } = VERDICT_LOOKS[verdict];
  const { ink, ground } = tones[tone];
  return (
    <Text variant="caption" color={ink} style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={13} color={ink} /> {t(`history.verdicts.${verdict}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    fontWeight: '600',
  },
});
