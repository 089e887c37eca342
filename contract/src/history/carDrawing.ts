import { damagedPlaces, type DamagePlace } from './damage';

// A car from above, nose up, as SVG paths that both the app and the PDF draw.
export const CAR_DRAWING = { width: 120, height: 220 } as const;

/** The left twin of a path on the right. Paths hold absolute `x y` pairs only. */
function mirrored(d: string): string {
  return d.replace(
    /([\d.]+) ([\d.]+)/g,
    (_, x: string, y: string) => `${CAR_DRAWING.width - Number(x)} ${y}`,
  );
}

function onBothSides(d: string): string {
  return d + mirrored(d);
}

const NOSE = 'M60 6C84 6 99 11 102 32L103 44';
const TAIL = 'L102 192C100 209 86 214 60 214';
const OUTLINE = onBothSides(`${NOSE}L104 60L104 166L103 182${TAIL}`);

const FRONT_CORNER = `${NOSE}L60 44Z`;
const FRONT_SIDE = 'M86 44L103 44L104 60L104 118L84 118L90 72Z';
const REAR_SIDE = 'M84 118L104 118L104 166L103 182L86 182L88 174L84 150Z';
const REAR_CORNER = `M60 182L103 182${TAIL}Z`;

const PANELS: Partial<Record<DamagePlace, string>> = {
  front_right: FRONT_CORNER,
  front_side_right: FRONT_SIDE,
  rear_side_right: REAR_SIDE,
  rear_right: REAR_CORNER,
  rear_left: mirrored(REAR_CORNER),
  rear_side_left: mirrored(REAR_SIDE),
  front_side_left: mirrored(FRONT_SIDE),
  front_left: mirrored(FRONT_CORNER),
  roof: 'M37 95Q60 89 83 95L83 150Q60 154 37 150Z',
  fire: OUTLINE,
};

/** What lies under the panels is drawn over them, as lines. */
const STRUCTURE: Partial<Record<DamagePlace, string>> = {
  underbody: 'M44 104L76 142M76 104L44 142',
  body_deformed: OUTLINE,
  engine_displaced: 'M47 22L73 22L73 40L47 40Z',
  front_axle_displaced: 'M12 50L108 50',
  rear_axle_displaced: 'M12 170L108 170',
};

export interface CarLayer {
  role: 'tyres' | 'body' | 'damage' | 'glass' | 'seams' | 'structure';
  d: string;
}

/** The drawing from the bottom layer up, with the places that the codes name. */
export function carLayers(damageCodes: readonly string[]): CarLayer[] {
  const places = damagedPlaces(damageCodes);
  const marked = (role: CarLayer['role'], paths: typeof PANELS) =>
    places.flatMap(place => (paths[place] ? [{ role, d: paths[place] }] : []));
  return [
    {
      role: 'tyres',
      d: onBothSides(
        'M98 34L105 34Q108 34 108 37L108 61Q108 64 105 64L98 64Z' +
          'M98 155L105 155Q108 155 108 158L108 182Q108 185 105 185L98 185Z' +
          'M102 77L113 80Q116 82 114 86L102 84Z',
      ),
    },
    { role: 'body', d: OUTLINE },
    ...marked('damage', PANELS),
    {
      role: 'glass',
      d:
        'M30 72Q60 58 90 72L83 93Q60 87 37 93Z' +
        'M37 153Q60 157 83 153L87 174Q60 182 33 174Z' +
        onBothSides('M94 78L95 116L86 116L86 97ZM86 120L95 120L92 166L86 150Z'),
    },
    {
      role: 'seams',
      d:
        OUTLINE +
        onBothSides(
          'M78 13Q88 36 90 68M82 13Q94 17 98 30M95 118L104 118M88 178L86 204M80 208Q93 206 98 197',
        ),
    },
    ...marked('structure', STRUCTURE),
  ];
}
