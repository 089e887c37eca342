import {
  CAR_DRAWING,
  type CarLayer,
  carLayers,
} from '@car-marketplace/contract/history/carDrawing';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { useT } from '../../../i18n';
import { type ColorName, useColors } from '../../../theme';
import { Footnote } from './Finding';

const SCALE = 0.8;

interface DamageDrawingProps {
  damageCodes: readonly string[];
  ink: ColorName;
  label: string;
}

export function DamageDrawing({ damageCodes, ink, label }: DamageDrawingProps) {
  const t = useT();
  const colors = useColors();
  const { width, height } = CAR_DRAWING;
  const paint: Record<CarLayer['role'], PathProps> = {
    tyres: { fill: colors.outline },
    body: { fill: colors.muted },
    damage: { fill: colors[ink], fillOpacity: 0.85, stroke: colors.surface },
    glass: { fill: colors.outline, fillOpacity: 0.55 },
    seams: { fill: 'none', stroke: colors.outline, strokeWidth: 1.4 },
    structure: { fill: 'none', stroke: colors.text, strokeWidth: 4 },
  };
  return (
    <View accessible role="img" aria-label={label} style={styles.drawing}>
      <Footnote>{t('history.accidents.front')}</Footnote>
      <Svg width={width * SCALE} height={height * SCALE} viewBox={`0 0 ${width} ${height}`}>
        {carLayers(damageCodes).map(({ role, d }) => (
          <Path
            key={role + d}
            d={d}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...paint[role]}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { alignItems: 'center' } });
