import type { Bodywork } from './bodies';
import { badge, carEnd, measure, plate, screen } from './car-end';
import { CHROME, GLINT, LAMP_WHITE, type Paint, PLASTIC, TRIM } from './paints';
import {
  type Corner,
  at,
  blurred,
  bothSides,
  box,
  disc,
  line,
  shape,
  steps,
  symmetric,
  within,
} from './svg';

function mesh(id: string, outline: Corner[], low: number, high: number, bar: string): string {
  const bars = steps(Math.ceil((high - low) / 38)).map(index => low + index * 38);
  return within(
    id,
    outline,
    shape(outline, '#060709'),
    ...bars.map(y =>
      line(
        [
          [-900, y + 14],
          [0, y - 8, 800],
          [900, y + 14],
        ],
        bar,
        9,
      ),
    ),
  );
}

export function frontView(car: Bodywork, paint: Paint): string {
  const { half } = measure(car);
  const { nose, sill } = car;
  const cowl = car.windscreen[0][1];
  const grilleFoot = nose - (nose - sill) * 0.42;
  const intakeTop = grilleFoot - 95;
  const grille = symmetric([
    [half * 0.47, nose - 35, 45],
    [half * 0.5, nose - 120, 40],
    [half * 0.4, grilleFoot, 60],
  ]);
  const intake = symmetric([
    [half * 0.46, intakeTop, 45],
    [half * 0.58, sill + 60, 30],
  ]);
  const bonnet = symmetric([
    [half - 165, cowl],
    [half - 120, nose + 65, 90],
    [half * 0.45, nose + 5, 250],
  ]);

  return carEnd(car, paint, [
    shape(bonnet, 'url(#sheen)'),
    blurred(
      'soft',
      line(
        [
          [-half, grilleFoot - 5],
          [0, grilleFoot - 50, 700],
          [half, grilleFoot - 5],
        ],
        paint.lit,
        46,
        0.8,
      ),
      bothSides(
        line(
          [
            [half * 0.56, cowl - 20],
            [half * 0.42, nose + 50],
          ],
          paint.shade,
          44,
          0.45,
        ),
        line(
          [
            [half * 0.55, nose - 165],
            [half, nose - 130],
          ],
          paint.shade,
          60,
          0.55,
        ),
      ),
    ),
    blurred(
      'slight',
      bothSides(
        line(
          [
            [half * 0.5, cowl - 20],
            [half * 0.44, (cowl + nose) / 2 + 30, 80],
            [half * 0.33, nose + 35],
          ],
          GLINT,
          9,
          0.65,
        ),
      ),
    ),
    shape(bonnet, 'none', { stroke: TRIM, strokeWidth: 4, opacity: 0.45 }),
    screen(car, cowl, 0),
    shape(box(-half, 0, half, sill + (car.cladding ? 120 : 38)), PLASTIC),
    mesh('grille', grille, grilleFoot, nose, '#7b838f'),
    shape(grille, 'none', { stroke: 'url(#alloy)', strokeWidth: 13 }),
    mesh('intake', intake, sill, intakeTop, PLASTIC),
    bothSides(
      shape(
        [
          [half * 0.66, sill + 95, 20],
          [half * 0.68, intakeTop - 50, 40],
          [half - 65, intakeTop + 45, 20],
          [half - 75, sill + 105, 35],
        ],
        TRIM,
      ),
      line(
        [
          [half * 0.72, sill + 140],
          [half - 110, sill + 148],
        ],
        LAMP_WHITE,
        13,
        0.85,
      ),
      at(
        [half, nose],
        shape(
          [
            [-half * 0.5, -38, 12],
            [-170, 12, 120],
            [-32, 52, 14],
            [-48, -72, 50],
            [-half * 0.44, -122, 30],
          ],
          'url(#lens)',
          { stroke: TRIM, strokeWidth: 8 },
        ),
        line(
          [
            [-half * 0.45, -52],
            [-170, -10, 100],
            [-62, 20, 14],
            [-72, -48],
          ],
          LAMP_WHITE,
          13,
        ),
        ...[-270, -170].map(x =>
          disc([x, -34 + x * 0.15], 21, LAMP_WHITE, { stroke: '#7f93a8', strokeWidth: 9 }),
        ),
      ),
    ),
    line(
      [
        [-half * 0.5, sill + 36],
        [half * 0.5, sill + 36],
      ],
      CHROME,
      car.cladding ? 40 : 9,
      0.8,
    ),
    badge((nose - 35 + grilleFoot) / 2),
    plate(intakeTop - 10),
  ]);
}
