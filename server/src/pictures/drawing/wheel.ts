import type { Bodywork } from './bodies';
import { CHROME, PLASTIC, TRIM } from './paints';
import { type Corner, box, disc, shape, steps, symmetric, tag } from './svg';

const ring = (radius: number, stroke: string, strokeWidth: number) =>
  disc([0, 0], radius, 'none', { stroke, strokeWidth });

const around = (count: number, part: string) =>
  steps(count)
    .map(index => tag('g', { transform: `rotate(${12 + (index * 360) / count})` }, part))
    .join('');

/** Few spokes are forked, as on real alloys, so that the wheel never looks empty. */
function spoke(count: number): string {
  const blade: Corner[] =
    count > 7
      ? [
          [6, 14],
          [3.4, 42, 20],
          [4.6, 97],
        ]
      : [
          [11, 12],
          [9, 40, 20],
          [19, 95],
          [11.5, 96],
          [0.5, 42, 4],
        ];
  const outline = symmetric(blade);
  return (
    shape(outline, PLASTIC, { stroke: PLASTIC, strokeWidth: 4.5 }) + shape(outline, 'url(#alloy)')
  );
}

/** Drawn around the origin. The rim is laid out at radius 100 and scaled to the tyre. */
export function wheel({ tyreRadius, spokes, cladding }: Bodywork): string {
  const rimRadius = tyreRadius * (cladding ? 0.68 : 0.74);
  return [
    disc([0, 0], tyreRadius, 'url(#rubber)'),
    ring(tyreRadius * 0.9, '#33373d', 2),
    tag(
      'g',
      { transform: `scale(${rimRadius / 100})` },
      disc([0, 0], 100, '#07080a'),
      disc([0, 0], 68, '#4b5058'),
      ...[48, 55, 62].map(radius => ring(radius, '#5d636c', 0.8)),
      disc([0, 0], 40, '#1a1d21'),
      shape(box(50, -28, 77, 32, 14), '#2c3037'),
      around(spokes, spoke(spokes)),
      ring(94, '#59606a', 3),
      ring(98, 'url(#alloy)', 5),
      disc([0, 0], 24, 'url(#alloy)'),
      around(5, disc([0, 17], 3.2, PLASTIC)),
      disc([0, 0], 10, TRIM),
      ring(7.5, CHROME, 1.2),
    ),
  ].join('');
}
