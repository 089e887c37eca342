import { type Bodywork, heightOf, waistOf } from './bodies';
import { CHROME, GLINT, TRIM } from './paints';
import { at, line, shape, within } from './svg';

export function headrests(car: Bodywork, fill: string): string[] {
  const seats = car.doors.length > 1 ? car.doors : car.doors.map(end => end - 120);
  return seats.map(end =>
    at(
      [end - 170, waistOf(car)],
      shape(
        [
          [-150, -40],
          [-90, 125, 60],
          [60, 125, 50],
          [40, -40],
        ],
        fill,
      ),
      shape(
        [
          [-50, 115, 35],
          [-20, 275, 55],
          [95, 265, 45],
          [65, 110, 35],
        ],
        fill,
      ),
    ),
  );
}

export function glazing(car: Bodywork): string[] {
  const waist = waistOf(car);
  const top = heightOf(car);
  const [[footX, footY], [headX, headY]] = car.windscreen;
  const streak = (x: number, width: number, opacity: number) =>
    shape(
      [
        [x, waist],
        [x + 420, top],
        [x + 420 + width, top],
        [x + width, waist],
      ],
      GLINT,
      { opacity },
    );
  const screens = [
    shape(
      [
        [footX + 10, footY + 40],
        [headX - 130, headY],
        [headX - 60, headY - 75, 20],
        [footX + 215, footY - 5, 40],
      ],
      'url(#screen)',
    ),
  ];
  if (!car.rearScreen) return screens;

  const [[rearHeadX, rearHeadY], [rearFootX, rearFootY]] = car.rearScreen;
  return [
    ...screens,
    shape(
      [
        [rearHeadX + 60, rearHeadY],
        [rearFootX + 40, rearFootY + 40],
        [rearFootX - 20, rearFootY + 5],
        [rearFootX - 135, rearFootY + 10, 40],
        [rearHeadX + (rearFootX - rearHeadX) * 0.2 - 70, rearHeadY - 72, 20],
      ],
      'url(#screen)',
    ),
    shape(car.glass, 'url(#glass)'),
    within(
      'side-glass',
      car.glass,
      ...headrests(car, '#0b0f15'),
      streak(headX - 130, 330, 0.1),
      streak(headX + 250, 70, 0.07),
      streak(headX + 900, 420, 0.06),
      ...car.doors.map(end =>
        line(
          [
            [end + 10, waist],
            [end + 70, top],
          ],
          TRIM,
          end === car.doors[0] ? 115 : 55,
        ),
      ),
      shape(car.glass, 'none', { stroke: TRIM, strokeWidth: 44 }),
    ),
    shape(car.glass, 'none', { stroke: CHROME, strokeWidth: 11 }),
  ];
}
