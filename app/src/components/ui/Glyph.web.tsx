import { StyleSheet, Text, type TextProps } from 'react-native';

import glyphs from './glyphs.json';

interface GlyphProps extends TextProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

/** The icon library's own component would bring every part of react-native-web with it. */
export function Glyph({ name, size, color, style, ...rest }: GlyphProps) {
  return (
    <Text {...rest} style={[{ fontSize: size, color }, style, styles.glyph]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'MaterialDesignIcons', fontWeight: '400', userSelect: 'none' },
});
