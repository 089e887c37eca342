import { timeScale } from '@car-marketplace/contract/history/mileagePlot';
import type { VinReport } from '@car-marketplace/contract/history/records';
import { USAGE_KINDS } from '@car-marketplace/contract/history/values';
import { Fragment } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useT } from '../../../i18n';
import { type ColorName, tones, useColors } from '../../../theme';
import { USAGE_LOOKS } from '../looks';
import { ChartFrame, ChartLabel, translated } from './ChartFrame';

const BAR = 22;
const CAPTION = 20;
const LANE = CAPTION + BAR + 4;
const AXIS = 24;
const ROOM_FOR_NUMBER = 18;
const HALF_A_LABEL = 14;

interface Lane {
  title: string;
  fill: ColorName;
  isNumbered: boolean;
  periods: { id: string; from: string | null; to: string | null }[];
}

/** Owners and each kind of use, lane under lane on one axis of years. */
export function PeriodBar({ report: { owners, usage, asOf } }: { report: VinReport }) {
  const t = useT();
  const colors = useColors();
  const [start] = [...owners, ...usage].flatMap(({ from }) => from ?? []).sort();
  if (!start) return null;

  const time = timeScale(start, asOf);
  const allLanes: Lane[] = [
    { title: t('history.topics.owners'), fill: 'primary', isNumbered: true, periods: owners },
    ...USAGE_KINDS.map(kind => ({
      title: t(`history.usage.kinds.${kind}`),
      fill: tones[USAGE_LOOKS[kind].tone].ink,
      isNumbered: false,
      periods: usage.filter(period => period.kind === kind),
    })),
  ];
  const lanes = allLanes.filter(({ periods }) => periods.some(({ from }) => from));
  const height = lanes.length * LANE + AXIS;

  function drawLane({ title, fill, isNumbered, periods }: Lane, row: number, width: number) {
    return (
      <G key={title} transform={translated(0, row * LANE)}>
        <ChartLabel x={0} y={CAPTION - 6} textAnchor="start">
          {title}
        </ChartLabel>
        <Rect
          transform={translated(0, CAPTION)}
          width={width}
          height={BAR}
          rx={6}
          fill={colors.muted}
        />
        {periods.map(({ id, from, to }, position) => {
          if (!from) return null;
          const x = time.at(from) * width;
          const span = Math.max(3, time.at(to ?? asOf) * width - x - 2);
          return (
            <Fragment key={id}>
              <Rect
                transform={translated(Math.min(x, width - span), CAPTION)}
                width={span}
                height={BAR}
                rx={6}
                fill={colors[fill]}
              />
              {isNumbered && span >= ROOM_FOR_NUMBER && (
                <ChartLabel
                  x={x + span / 2}
                  y={CAPTION + 15}
                  fontWeight="700"
                  fill={colors.onPrimary}
                >
                  {position + 1}
                </ChartLabel>
              )}
            </Fragment>
          );
        })}
      </G>
    );
  }

  function drawYear(year: number, x: number, width: number) {
    return (
      <Fragment key={year}>
        <Path d={`M${x} ${height - AXIS}v4`} stroke={colors.outline} />
        <ChartLabel x={Math.min(Math.max(x, HALF_A_LABEL), width - HALF_A_LABEL)} y={height - 8}>
          {year}
        </ChartLabel>
      </Fragment>
    );
  }

  return (
    <ChartFrame label={t('history.owners.bar')} height={height}>
      {width => [
        lanes.map((lane, row) => drawLane(lane, row, width)),
        time.years.map(({ year, at }) => drawYear(year, at * width, width)),
      ]}
    </ChartFrame>
  );
}
