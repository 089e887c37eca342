import { degreesAcross, type Point } from '@car-marketplace/contract/road/geography';
import type { MouseEvent } from 'react';
import { View } from 'react-native';

import { useT } from '../../i18n';
import { useDistance } from '../../i18n/distance';
import { useColors } from '../../theme';
import { type Pin, PIN_COLORS, type PinMapProps, useMapFrame } from './pins';

const PIN_SHAPE = 'M0 0C-3-7-11-12-11-21a11 11 0 0 1 22 0C11-12 3-7 0 0Z';
const PIN_HEIGHT = 32;
const RINGS = [1, 2, 3, 4, 5, 6];
const BACK_TO_FRONT: Pin['kind'][] = ['place', 'chosen', 'user'];
const LONGEST_TITLE = 28;

/** The largest of 1, 2, 5, 10, 20… that is not above the figure. */
function roundBelow(figure: number): number {
  const power = 10 ** Math.floor(Math.log10(figure));
  return power * ([5, 2].find(step => step * power <= figure) ?? 1);
}

/** The browser loads no tiles, so pins stand on a chart of distance rings, with north up. */
export function PinMap(props: PinMapProps) {
  const { label, centre, radiusM, pins, height, onPinPress, onPointPress } = props;
  const t = useT();
  const distance = useDistance();
  const colors = useColors();
  const metresAPixel = radiusM / (height / 2 - PIN_HEIGHT / 2);
  const pixel = degreesAcross(metresAPixel, centre);
  const ringM = roundBelow(radiusM * 0.6);
  const ring = ringM / metresAPixel;
  const placeOf = ({ lat, lng }: Point) =>
    `translate(${(lng - centre.lng) / pixel.lng} ${(centre.lat - lat) / pixel.lat})`;

  function pressPoint({ clientX, clientY, currentTarget }: MouseEvent) {
    const box = currentTarget.getBoundingClientRect();
    onPointPress?.({
      lat: centre.lat - (clientY - box.top - box.height / 2) * pixel.lat,
      lng: centre.lng + (clientX - box.left - box.width / 2) * pixel.lng,
    });
  }

  return (
    <View style={[useMapFrame().frame, { height }]}>
      <svg
        role="img"
        aria-label={label}
        width="100%"
        height="100%"
        fontFamily='-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif'
        fontSize={12}
        cursor={onPointPress && 'crosshair'}
        onClick={pressPoint}
      >
        <svg x="50%" y="50%" overflow="visible">
          <g stroke={colors.outline} strokeOpacity={0.35} fill={colors.surface} fillOpacity={0.16}>
            {RINGS.map(count => (
              <circle key={count} r={count * ring} />
            ))}
            <path d="M-999 0H999M0-999V999" strokeDasharray="2 5" />
          </g>
          {[...pins]
            .sort((a, b) => BACK_TO_FRONT.indexOf(a.kind) - BACK_TO_FRONT.indexOf(b.kind))
            .map(pin => (
              <g
                key={pin.id}
                transform={placeOf(pin)}
                cursor={onPinPress && 'pointer'}
                onClick={() => onPinPress?.(pin.id)}
              >
                <Mark pin={pin} isNamed={pins.length === 1} />
              </g>
            ))}
        </svg>
        <svg x={12} y="100%" overflow="visible" fill={colors.onMuted}>
          <path d={`M0-16v5h${ring}v-5`} fill="none" stroke={colors.onMuted} />
          <text x={4} y={-17}>
            {distance(ringM)}
          </text>
        </svg>
        <text x="100%" y="100%" dx={-12} dy={-12} textAnchor="end" fill={colors.onMuted}>
          {t('road.map.schematic')}
        </text>
      </svg>
    </View>
  );
}

/** Among several pins, a name would cover the others. */
function Mark({ pin: { kind, title }, isNamed }: { pin: Pin; isNamed: boolean }) {
  const colors = useColors();
  const fill = colors[PIN_COLORS[kind]];
  return (
    <>
      <title>{title}</title>
      {kind === 'user' ? (
        <circle r={7} fill={fill} stroke={colors.surface} strokeWidth={3} />
      ) : (
        <>
          <path d={PIN_SHAPE} fill={fill} stroke={colors.surface} strokeWidth={1.5} />
          <circle cy={-21} r={4} fill={colors.surface} />
        </>
      )}
      {isNamed && (
        <text
          y={15}
          textAnchor="middle"
          fontWeight={600}
          fill={colors.text}
          stroke={colors.muted}
          strokeWidth={4}
          paintOrder="stroke"
        >
          {title.length > LONGEST_TITLE ? `${title.slice(0, LONGEST_TITLE)}…` : title}
        </text>
      )}
    </>
  );
}
