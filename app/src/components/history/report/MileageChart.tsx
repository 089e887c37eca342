import { plotMileage } from '@car-marketplace/contract/history/mileagePlot';
import type { MileageReading } from '@car-marketplace/contract/history/records';
import { Path } from 'react-native-svg';

import { type ColorName, useColors } from '../../../theme';
import { useWording } from '../wording';
import { ChartFrame, ChartLabel } from './ChartFrame';

const HEIGHT = 184;
const INSET = { left: 56, top: 14, right: 14, bottom: 24 };

interface MileageChartProps {
  readings: readonly MileageReading[];
  doubtInk: ColorName;
}

function Plot({ readings, doubtInk, width }: MileageChartProps & { width: number }) {
  const { t, format } = useWording();
  const colors = useColors();
  const plot = plotMileage(readings, {
    left: INSET.left,
    top: INSET.top,
    width: width - INSET.left - INSET.right,
    height: HEIGHT - INSET.top - INSET.bottom,
  });
  if (!plot) return null;
  return (
    <>
      <Path d={plot.grid} stroke={colors.border} />
      <Path d={plot.fill} fill={colors.accent} fillOpacity={0.1} />
      <Path
        d={plot.line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={plot.dots} fill={colors.surface} stroke={colors.accent} strokeWidth={2} />
      <Path d={plot.doubts} fill={colors[doubtInk]} stroke={colors.surface} strokeWidth={1.5} />
      {plot.kmTicks.map(({ km, y }) => (
        <ChartLabel key={km} x={INSET.left - 8} y={y + 4} textAnchor="end">
          {km > 0
            ? t('history.mileage.thousands', { number: format.number(km / 1000) })
            : format.km(0)}
        </ChartLabel>
      ))}
      {plot.yearTicks.map(({ year, x }) => (
        <ChartLabel key={year} x={x} y={HEIGHT - 6}>
          {year}
        </ChartLabel>
      ))}
    </>
  );
}

/** Nothing for a single reading. Doubtful readings are diamonds, as in the list below it. */
export function MileageChart({ readings, doubtInk }: MileageChartProps) {
  const { t, format } = useWording();
  const [first] = readings;
  const last = readings.at(-1);
  if (!first || !last || first === last) return null;
  const label = t('history.mileage.chart', {
    first: format.km(first.mileageKm),
    from: format.date(first.date),
    last: format.km(last.mileageKm),
    to: format.date(last.date),
  });
  return (
    <ChartFrame label={label} height={HEIGHT}>
      {width => <Plot readings={readings} doubtInk={doubtInk} width={width} />}
    </ChartFrame>
  );
}
