import type { Paint } from './paints';
import { across, blurred, box, downward, outward, oval, shape, tag } from './svg';

/** What the camera sees: a 3:2 frame of this width in millimetres around a point. */
export interface Frame {
  centreX: number;
  centreY: number;
  width: number;
}

const BLURS = { slight: 7, soft: 26, wide: 75 };
const HORIZON = 330;

function materials({ lit, base, shade }: Paint): string[] {
  return [
    downward('paint', [0, lit], [0.1, base], [0.62, base], [1, shade]),
    downward('sheen', [0, lit, 0.95], [1, lit, 0]),
    downward('undercut', [0, shade, 0.62], [1, shade, 0]),
    across('ends', [0, shade, 0.6], [0.09, shade, 0], [0.9, shade, 0], [1, shade, 0.65]),
    downward('glass', [0, '#566678'], [0.45, '#222c38'], [1, '#0c1118']),
    downward('screen', [0, '#8fa3b8'], [0.5, '#364454'], [1, '#121922']),
    downward('alloy', [0, '#ffffff'], [0.5, '#c3c9d2'], [1, '#858d99']),
    downward('lens', [0, '#0c1016'], [1, '#4a586a']),
    downward('ruby', [0, '#4d040a'], [0.5, '#a50d18'], [1, '#560309']),
    outward('rubber', [0.7, '#0b0c0e'], [0.8, '#2b2e33'], [0.93, '#1c1e22'], [1, '#0a0b0d']),
    outward('spotlight', [0, '#f4f6f9', 0.9], [1, '#f4f6f9', 0]),
    downward('wall', [0, '#8793a4'], [1, '#b5bdc9']),
    downward('floor', [0, '#b5bdc9', 0], [0.12, '#c3cad4', 0.75], [1, '#7f8a9b']),
  ];
}

/** A mid-grey cove, so that the picture neither glares on a dark page nor fades into a light one. */
export function inStudio(frame: Frame, paint: Paint, pixelWidth: number, car: string): string {
  const { centreX, centreY, width } = frame;
  const height = width / 1.5;
  const [left, low] = [centreX - width / 2, centreY - height / 2];
  const [right, high] = [left + width, low + height];
  const filters = Object.entries(BLURS).map(([id, stdDeviation]) =>
    tag(
      'filter',
      { id, filterUnits: 'userSpaceOnUse', x: left, y: low, width, height },
      tag('feGaussianBlur', { stdDeviation, 'color-interpolation-filters': 'sRGB' }),
    ),
  );

  return tag(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: pixelWidth,
      height: pixelWidth / 1.5,
      viewBox: `${left} ${-high} ${width} ${height}`,
    },
    tag('defs', {}, ...materials(paint), ...filters),
    tag(
      'g',
      { transform: 'scale(1 -1)' },
      shape(box(left, low, right, high), 'url(#wall)'),
      oval([centreX, centreY], width * 0.62, height * 0.62, 'url(#spotlight)'),
      shape(box(left, low, right, HORIZON), 'url(#floor)'),
      car,
    ),
  );
}

export function floorShadow(centreX: number, span: number): string {
  return (
    blurred(
      'wide',
      oval([centreX, 25], span * 0.56, 135, '#10151d', 0.62),
      oval([centreX, 150], span * 0.42, 190, '#10151d', 0.85),
    ) + blurred('soft', oval([centreX, 22], span * 0.49, 56, '#07090d', 0.8))
  );
}
