import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, type TextVariant, typography, useColors } from '../../theme';

/** Headings start large, so they grow less than body text, as the system's own do. */
const MAX_GROWTH: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5, heading: 1.8 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      {...rest}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
