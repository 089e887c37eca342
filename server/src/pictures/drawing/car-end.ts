import { type Bodywork, heightOf, waistOf } from './bodies';
import { CHROME, GLINT, LEATHER, type Paint, TRIM } from './paints';
import { floorShadow } from './studio';
import {
  type Corner,
  at,
  blurred,
  bothSides,
  box,
  disc,
  line,
  shape,
  shifted,
  steps,
  symmetric,
  within,
} from './svg';

// In the front and rear views, x runs out from the centre line.

export function measure(car: Bodywork) {
  const half = car.width / 2;
  const top = heightOf(car);
  // Tall bodies have upright sides; low ones lean in towards the roof.
  return { half, top, waist: waistOf(car), roofHalf: half * (0.37 + top / 5000) };
}

function silhouette(car: Bodywork): Corner[] {
  const { half, top, waist, roofHalf } = measure(car);
  const roof: Corner[] = car.rearScreen
    ? [
        [roofHalf * 0.4, top + 8, 300],
        [roofHalf, top - 22, 110],
      ]
    : [[half * 0.5, waist + 70, 300]];
  return symmetric([
    ...roof,
    [half - 115, waist + 25, 30],
    [half - 15, waist - 110, 120],
    [half + 8, waist - 400, 200],
    [half - 12, car.sill + 15, 60],
    [half * 0.5, car.sill, 200],
  ]);
}

function seats(car: Bodywork, fill: string): string {
  const parts = [box(-220, -60, 220, 150, 90), box(-100, 140, 100, 275, 55)];
  return bothSides(at([car.width * 0.195, waistOf(car)], ...parts.map(part => shape(part, fill))));
}

function openCabin(car: Bodywork, paint: Paint): string {
  const { half, top, waist, roofHalf } = measure(car);
  const frame = symmetric([
    [roofHalf * 0.4, top, 300],
    [roofHalf + 20, top - 25, 80],
    [half - 150, waist],
  ]);
  return (
    seats(car, LEATHER) +
    shape(frame, '#56667866', { stroke: TRIM, strokeWidth: 58 }) +
    shape(shifted(frame, 0, 10), 'none', { stroke: paint.base, strokeWidth: 38 })
  );
}

export function screen(car: Bodywork, foot: number, inset: number): string {
  if (!car.rearScreen) return '';
  const { half, top, roofHalf } = measure(car);
  const glass = symmetric([
    [roofHalf * 0.4, top - 62 - inset / 2, 300],
    [roofHalf - 48 - inset / 2, top - 82 - inset / 2, 55],
    [half - 172 - inset, foot + 12, 45],
    [half * 0.4, foot - 8, 300],
  ]);
  return within(
    'screen-glass',
    glass,
    shape(glass, 'url(#screen)'),
    seats(car, '#0b0f15bf'),
    shape(box(-105, top - 205, 105, top - 150, 25), TRIM, { opacity: 0.8 }),
    shape(
      [
        [-half, foot],
        [-half, top],
        [60, top],
        [-330, foot],
      ],
      GLINT,
      { opacity: 0.1 },
    ),
    shape(glass, 'none', { stroke: TRIM, strokeWidth: 36 }),
  );
}

/** Everything that the two ends share; `face` is painted onto the body. */
export function carEnd(car: Bodywork, paint: Paint, face: string[]): string {
  const { half, waist } = measure(car);
  const outline = silhouette(car);
  const tread = (index: number) => half - 205 + index * 48;
  return [
    floorShadow(0, car.width + 140),
    shape(box(-half + 150, car.sill * 0.68, half - 150, car.sill + 60), '#07090d'),
    bothSides(
      shape(box(half - 258, -12, half - 8, car.tyreRadius * 2, 55), '#17191d'),
      ...steps(4).map(index =>
        line(
          [
            [tread(index), 0],
            [tread(index), car.sill + 60],
          ],
          '#050608',
          9,
        ),
      ),
      at(
        [half - 85, waist + 25],
        shape(
          [
            [-90, -20],
            [-70, 30],
            [60, 40],
            [50, 0],
          ],
          TRIM,
        ),
        shape(
          [
            [-15, 20, 25],
            [-5, 135, 45],
            [175, 125, 60],
            [185, 25, 50],
          ],
          'url(#paint)',
          { stroke: paint.shade, strokeWidth: 4 },
        ),
        line(
          [
            [70, 62],
            [170, 66],
          ],
          TRIM,
          10,
          0.8,
        ),
      ),
    ),
    car.rearScreen ? '' : openCabin(car, paint),
    shape(outline, 'url(#paint)'),
    within(
      'body',
      outline,
      shape(box(-half - 10, 0, half + 10, heightOf(car)), 'url(#ends)'),
      blurred(
        'soft',
        bothSides(
          line(
            [
              [half - 125, waist + 10],
              [half - 50, waist - 110, 100],
              [half - 40, waist - 260],
            ],
            paint.lit,
            55,
          ),
        ),
      ),
      ...face,
      shape(outline, 'none', { stroke: paint.shade, strokeWidth: 7, opacity: 0.6 }),
    ),
  ].join('');
}

export const badge = (y: number) =>
  disc([0, y], 40, TRIM, { stroke: CHROME, strokeWidth: 10 }) + disc([0, y], 14, CHROME);

export const plate = (y: number) =>
  at(
    [0, y],
    shape(box(-250, -52, 250, 52, 14), '#14171c', { stroke: '#6b7380', strokeWidth: 4 }),
    line(
      [
        [-120, 0],
        [120, 0],
      ],
      '#6b7380',
      8,
    ),
  );
