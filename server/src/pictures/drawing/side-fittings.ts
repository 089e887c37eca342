import { type Bodywork, heightOf, waistOf } from './bodies';
import { CHROME, LAMP_RED, LAMP_WHITE, type Paint, PLASTIC, TRIM } from './paints';
import { type Corner, at, box, line, oval, shape, shifted } from './svg';

export function doors(car: Bodywork, paint: Paint): string[] {
  const waist = waistOf(car);
  const low = car.sill + 75;
  const hinge = Math.max(car.glass[0][0] - 90, car.axles[0] + car.tyreRadius + 130);
  const archEdge = car.axles[1] - car.tyreRadius - 130;
  const seam = (corners: Corner[]) => line(corners, TRIM, 6, 0.55);

  return [
    seam([
      [hinge + 50, waist],
      [hinge - 30, waist - 220, 220],
      [hinge, low, 70],
      [Math.min(archEdge, car.doors.at(-1) ?? archEdge) - 30, low],
    ]),
    ...car.doors.flatMap(end => {
      const foot = Math.min(end - 40, archEdge - 30);
      const handle: Corner = [end - 210, waist - 175 + (end - hinge) * 0.03];
      return [
        seam([
          [end + 20, car.panel ? heightOf(car) - 110 : waist + 70],
          [end + 20, waist],
          [end + 10, waist - 170, 140],
          [foot, car.tyreRadius + 230, 200],
          [foot, low],
        ]),
        at(
          handle,
          oval([0, -12], 62, 36, paint.shade, 0.45),
          shape(box(-100, -26, 100, 8, 18), paint.shade),
          shape(box(-100, -14, 100, 18, 18), paint.base),
          line(
            [
              [-84, 11],
              [84, 11],
            ],
            paint.lit,
            9,
          ),
        ),
      ];
    }),
    car.panel
      ? shape(car.panel, paint.shade, { fillOpacity: 0.12, stroke: paint.shade, strokeWidth: 9 })
      : '',
    shape(box(car.axles[1] + 290, waist - 150, car.axles[1] + 450, waist - 10, 45), 'none', {
      stroke: TRIM,
      strokeWidth: 5,
      opacity: 0.35,
    }),
  ];
}

export function lampsAndBumpers({
  length,
  nose,
  sill,
  tailLamp,
  axles,
  cladding,
}: Bodywork): string[] {
  const skirt = cladding ? 125 : 38;
  return [
    shape(
      [
        [-20, 0],
        [-20, sill + skirt + 20],
        [axles[0], sill + skirt],
        [axles[1], sill + skirt],
        [length + 20, sill + skirt + 165],
        [length + 20, 0],
      ],
      PLASTIC,
    ),
    shape(
      [
        [-20, nose - 110],
        [62, nose - 115, 20],
        [50, nose - 290, 30],
        [-20, nose - 310],
      ],
      TRIM,
    ),
    shape(
      [
        [110, sill + skirt + 60, 20],
        [150, sill + skirt + 200, 30],
        [290, sill + skirt + 225, 15],
        [260, sill + skirt + 65, 30],
      ],
      TRIM,
    ),
    at(
      [0, nose],
      shape(
        [
          [55, -25, 25],
          [330, 22, 150],
          [560, 28, 6],
          [380, -70, 80],
          [75, -112, 30],
        ],
        'url(#lens)',
        { stroke: TRIM, strokeWidth: 7 },
      ),
      line(
        [
          [90, -42],
          [330, -2, 120],
          [480, 8],
        ],
        LAMP_WHITE,
        14,
      ),
      ...[140, 215].map(x => oval([x, -82 + x * 0.1], 25, 15, LAMP_WHITE, 0.85)),
    ),
    at(
      [length, tailLamp],
      shape(
        [
          [-540, 45, 6],
          [0, 62],
          [0, -70],
          [-300, -48, 90],
        ],
        'url(#ruby)',
        { stroke: TRIM, strokeWidth: 5 },
      ),
      line(
        [
          [-430, 24],
          [-40, 30],
        ],
        LAMP_RED,
        15,
      ),
      line(
        [
          [-190, -420],
          [-60, -420],
        ],
        '#8f0d16',
        22,
      ),
    ),
  ];
}

export function mirror(car: Bodywork): string {
  const housing: Corner[] = [
    [0, 45, 45],
    [50, 150, 70],
    [195, 155, 30],
    [200, 35, 35],
  ];
  return at(
    [car.glass[0][0] + 130, waistOf(car)],
    shape(
      [
        [30, -15],
        [70, 60],
        [150, 60],
        [140, -15],
      ],
      TRIM,
    ),
    shape(housing, 'url(#paint)', { stroke: TRIM, strokeWidth: 4 }),
    line(
      [
        [30, 82],
        [150, 86],
      ],
      TRIM,
      9,
      0.8,
    ),
  );
}

export function roofRail(car: Bodywork): string {
  const [headX, headY] = car.windscreen[1];
  const [endX, endY] = car.roof.at(-1) ?? car.windscreen[1];
  const rail: Corner[] = [
    [headX + 280, headY],
    [headX + 420, heightOf(car) + 14, 120],
    [(headX + endX) / 2, heightOf(car) + 44, 700],
    [endX - 380, endY + 60, 120],
    [endX - 260, endY],
  ];
  return line(rail, PLASTIC, 30) + line(shifted(rail, 0, 8), CHROME, 12);
}
