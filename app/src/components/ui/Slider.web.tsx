import { size, useColors, useScheme } from '../../theme';
import type { SliderProps } from './Slider';

/** The browser's own slider, which a keyboard can move. */
export function Slider({ label, valueText, onChange, ...range }: SliderProps) {
  const colors = useColors();
  const colorScheme = useScheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={{ ...track, colorScheme, accentColor: colors.accent }}
    />
  );
}

const track = { width: '100%', height: size.target, margin: 0 };
