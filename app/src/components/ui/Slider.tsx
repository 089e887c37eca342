import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { size, useColors } from '../../theme';

export interface SliderProps {
  /** For a screen reader; show the label and the value beside the slider. */
  label: string;
  value: number;
  /** The value in words, such as "60 months". */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, min, max, step, onChange }: SliderProps) {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.target } });
