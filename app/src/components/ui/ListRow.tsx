import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, size, space, type Tone, useLargeText } from '../../theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Before the chevron. A row with `onPress` must hold no button here. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: ListRowProps) {
  const largeText = useLargeText();
  const content = (
    <>
      {icon ? !largeText && <IconDisc name={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" color={tone === 'error' && onPress ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface LabelValueProps {
  label: string;
  value: string;
  /** For a total or the figure that matters most. */
  strong?: boolean;
  color?: ColorName;
}

export function LabelValue({ label, value, strong, color }: LabelValueProps) {
  const stacked = useLargeText();
  const Frame = stacked ? View : Row;
  return (
    <Frame accessible>
      <Text variant="small" color="secondary" style={!stacked && styles.label}>
        {label}
      </Text>
      <Text
        variant={strong ? 'subheading' : 'label'}
        color={color}
        style={!stacked && styles.value}
      >
        {value}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.largeButton,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
  label: { flex: 1, marginRight: space.sm },
  value: { maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
