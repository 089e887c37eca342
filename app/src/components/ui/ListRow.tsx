import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, size, space, textRoom, type Tone, useLargeText } from '../../theme';
import { Icon, IconDisc, type IconName } from './Icon';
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
  selectable?: boolean;
}

const LETTER_WIDTH = 9;

/** React Native has no `min-content`, so the room for the longest word is reckoned. */
function narrowestWidth(words: string): number {
  return textRoom(LETTER_WIDTH * Math.max(...words.split(' ').map(word => word.length)));
}

/** The label wraps first, and then the value goes under it, so that no word or figure is broken. */
export function LabelValue({ label, value, strong, color, selectable }: LabelValueProps) {
  return (
    <View accessible style={styles.pair}>
      <Text
        variant="small"
        color="secondary"
        style={[styles.label, { flexBasis: narrowestWidth(label) }]}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'subheading' : 'label'}
        color={color}
        selectable={selectable}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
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
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
