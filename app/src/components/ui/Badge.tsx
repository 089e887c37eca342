import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, space, type Tone, tones, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = { ...tones, overlay: { ink: 'onPrimary', ground: 'overlay' } } as const;

interface BadgeProps {
  label: string;
  tone?: Tone | 'overlay';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const colors = useColors();
  const { ink, ground } = LOOKS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }, style]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
