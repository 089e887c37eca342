import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { type ColorName, radius, type Tone, tones, useColors } from '../../theme';
import { Glyph } from './Glyph';
import type glyphs from './glyphs.json';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export const TONE_ICONS = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const satisfies Record<Tone, IconName>;

/** Decoration only: the text or the control around it carries the meaning. */
export function Icon({ name, size = 22, color = 'secondary', style }: IconProps) {
  const colors = useColors();
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = 'accent', size = 40 }: IconDiscProps) {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[ground] }]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
