import { type Bodywork, heightOf, waistOf } from './bodies';
import { GLINT, LEATHER, type Paint, PLASTIC } from './paints';
import { doors, lampsAndBumpers, mirror, roofRail } from './side-fittings';
import { glazing, headrests } from './side-glazing';
import { floorShadow } from './studio';
import { type Corner, at, blurred, box, disc, line, oval, shape, shifted, within } from './svg';
import { wheel } from './wheel';

const ARCH_GAP = 42;

/** From the bonnet's leading edge over the roof to the tail. */
function topLine(car: Bodywork): Corner[] {
  const [cowlX, cowlY] = car.windscreen[0];
  return [
    [45, car.nose, 150],
    [cowlX * 0.52, cowlY - (cowlY - car.nose) * 0.24, 480],
    ...car.windscreen,
    ...car.roof,
    ...(car.rearScreen ?? []),
    ...car.deck,
  ];
}

function silhouette(car: Bodywork): Corner[] {
  const { length, sill, nose, tailLamp, axles } = car;
  return [
    [axles[0], sill],
    [25, sill + 25, 50],
    [40, sill + 120, 50],
    [-10, nose - 210, 130],
    ...topLine(car),
    [length - 40, tailLamp - 170, 70],
    [length + 10, tailLamp - 300, 70],
    [length - 40, sill + 115, 130],
    [axles[1] + 300, sill + 35, 100],
    [axles[1], sill],
  ];
}

const hubs = (car: Bodywork) => car.axles.map((x): Corner => [x, car.tyreRadius]);

/** Light and shade that give the flat outline its shoulders, hollows and wheel arches. */
function reflections(car: Bodywork, paint: Paint): string[] {
  const { length, sill, nose, tailLamp, tyreRadius } = car;
  const [front, rear] = car.axles;
  const waist = waistOf(car);
  const crease: Corner[] = [
    [300, nose - 30],
    [front + 300, waist - 135, 700],
    [rear, waist - 55, 900],
    [length, tailLamp + 20],
  ];
  const underCrease = shifted(crease, 0, -190).reverse();
  const blade: Corner[] = [
    [front + 430, sill + 150],
    [rear - 950, sill + 175, 500],
    [rear - 380, sill + 320],
  ];
  const arches = (stroke: string, gap: number, strokeWidth: number, opacity: number) =>
    hubs(car).map(hub => disc(hub, tyreRadius + gap, 'none', { stroke, strokeWidth, opacity }));

  return [
    blurred(
      'wide',
      oval([(front + rear) / 2, sill + 270], (rear - front) * 0.36, 95, paint.shade, 0.6),
      oval([(front + rear) / 2 - 200, waist - 330], 800, 60, paint.lit, 0.45),
      ...hubs(car).map(([x]) => oval([x, tyreRadius * 2 + 90], 430, 85, paint.lit, 0.7)),
    ),
    blurred(
      'soft',
      line(shifted(topLine(car), 0, -20), paint.lit, 70, 0.85),
      line(shifted(crease, 0, 48), paint.lit, 70, 0.85),
      ...arches(paint.shade, 150, 36, 0.28),
    ),
    blurred(
      'slight',
      shape([...crease, ...underCrease], 'url(#undercut)', { opacity: 0.75 }),
      line(shifted(crease, 0, 12), GLINT, 11, 0.6),
      shape([...blade, [rear - 380, sill + 90], [front + 430, sill + 80]], 'url(#sheen)', {
        opacity: 0.6,
      }),
      line(shifted(topLine(car), 0, -26), GLINT, 9, 0.55),
      shape(
        [
          [front + 380, waist - 92],
          [(front + rear) / 2, waist - 28, 600],
          [rear + 200, waist + 2],
          [(front + rear) / 2, waist - 72, 600],
        ],
        GLINT,
        { opacity: 0.42 },
      ),
      ...arches(paint.lit, 80, 12, 0.55),
    ),
    shape(box(-10, 0, length + 10, heightOf(car)), 'url(#ends)'),
  ];
}

export function sideView(car: Bodywork, paint: Paint): string {
  const outline = silhouette(car);
  const archRadius = car.tyreRadius + ARCH_GAP;
  return [
    floorShadow(car.length / 2, car.length),
    shape(box(car.axles[0], car.sill * 0.68, car.axles[1], car.sill + 60, 60), '#07090d'),
    ...hubs(car).map(([x]) => oval([x, 2], car.tyreRadius * 0.75, 16, '#050608', 0.8)),
    car.roofRails ? roofRail(car) : '',
    ...(car.rearScreen
      ? []
      : [shape(car.glass, '#7f93a8', { opacity: 0.35 }), ...headrests(car, LEATHER)]),
    shape(outline, 'url(#paint)'),
    within(
      'body',
      outline,
      ...reflections(car, paint),
      ...doors(car, paint),
      ...glazing(car),
      ...lampsAndBumpers(car),
      ...hubs(car).map(hub => (car.cladding ? disc(hub, archRadius + 58, PLASTIC) : '')),
      ...hubs(car).map(hub => disc(hub, archRadius, '#050608')),
      shape(outline, 'none', { stroke: paint.shade, strokeWidth: 9, opacity: 0.6 }),
    ),
    mirror(car),
    ...hubs(car).map(hub => at(hub, wheel(car))),
  ].join('');
}
