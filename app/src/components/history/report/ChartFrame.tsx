import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';

import { useColors } from '../../../theme';

interface ChartFrameProps {
  /** Says in words what the chart shows. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** A drawing as wide as its place. */
export function ChartFrame({ label, height, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

// A browser would draw the text of an SVG in its serif font.
const FONT_FAMILY = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Arial, sans-serif',
});

export function translated(x: number, y: number): string {
  return `translate(${x} ${y})`;
}

interface ChartLabelProps extends Pick<
  TextProps,
  'children' | 'textAnchor' | 'fontWeight' | 'fill'
> {
  x: number;
  y: number;
}

export function ChartLabel({ x, y, ...props }: ChartLabelProps) {
  const colors = useColors();
  return (
    <SvgText
      transform={translated(x, y)}
      fontFamily={FONT_FAMILY}
      fontSize={11}
      textAnchor="middle"
      fill={colors.secondary}
      {...props}
    />
  );
}
