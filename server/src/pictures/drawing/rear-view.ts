import { type Bodywork, heightOf } from './bodies';
import { badge, carEnd, measure, plate, screen } from './car-end';
import { CHROME, LAMP_RED, LAMP_WHITE, type Paint, PLASTIC, TRIM } from './paints';
import {
  type Corner,
  at,
  blurred,
  bothSides,
  box,
  line,
  oval,
  shape,
  shifted,
  symmetric,
} from './svg';

export function rearView(car: Bodywork, paint: Paint): string {
  const { half, waist } = measure(car);
  const { sill, tailLamp } = car;
  const deck = car.rearScreen?.[1][1] ?? waist + 70;
  const bumper = sill + (tailLamp - sill) * 0.5;
  const ledge = (y: number): Corner[] => [
    [-half, y + 12],
    [0, y - 12, 700],
    [half, y + 12],
  ];
  const relief = (y: number, depth: number) =>
    shape([...ledge(y), ...shifted(ledge(y), 0, -depth).reverse()], 'url(#undercut)') +
    line(shifted(ledge(y), 0, 14), paint.lit, 26, 0.9);

  return carEnd(car, paint, [
    blurred(
      'soft',
      line(ledge(deck + 10), paint.lit, 90, 0.7),
      line(ledge(bumper + 40), paint.lit, 80, 0.5),
    ),
    blurred('slight', relief(deck - 45, 90), relief(bumper, 110)),
    blurred(
      'soft',
      shape(box(-350, bumper + 90, 350, tailLamp - 90, 60), paint.shade, { opacity: 0.45 }),
    ),
    line(
      [
        [-half * 0.74, deck],
        [-half * 0.68, bumper + 45, 80],
        [half * 0.68, bumper + 45, 80],
        [half * 0.74, deck],
      ],
      TRIM,
      5,
      0.5,
    ),
    screen(car, deck, 55),
    shape(
      symmetric([
        [half * 0.6, sill + 190, 60],
        [half * 0.76, sill + 105, 50],
        [half, sill + 95],
        [half, 0],
      ]),
      PLASTIC,
    ),
    shape(box(-half * 0.5, tailLamp + 2, half * 0.5, tailLamp + 38), 'url(#ruby)'),
    bothSides(
      at(
        [half, tailLamp],
        shape(
          [
            [-half * 0.58, 42, 10],
            [-25, 62, 25],
            [-12, -62, 40],
            [-half * 0.48, -48, 50],
          ],
          'url(#ruby)',
          { stroke: TRIM, strokeWidth: 6 },
        ),
        line(
          [
            [-half, 20],
            [-58, 32, 24],
            [-52, -30, 24],
            [-230, -26],
          ],
          LAMP_RED,
          13,
        ),
        line(
          [
            [-half * 0.44, -20],
            [-280, -24],
          ],
          LAMP_WHITE,
          12,
          0.75,
        ),
      ),
      line(
        [
          [half * 0.7, sill + 225],
          [half - 85, sill + 232],
        ],
        '#8f0d16',
        22,
      ),
      shape(box(half * 0.5, sill + 42, half * 0.7, sill + 100, 28), '#050608', {
        stroke: CHROME,
        strokeWidth: 9,
      }),
    ),
    oval([0, car.rearScreen ? heightOf(car) - 62 : deck - 25], 150, 9, '#a50d18'),
    badge(tailLamp + 20),
    plate((bumper + tailLamp) / 2 - 15),
  ]);
}
