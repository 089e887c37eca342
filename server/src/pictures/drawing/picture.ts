import type { Body, Colour } from '@car-marketplace/contract/catalog/values';
import type { View } from '@car-marketplace/contract/pictures/endpoints';

import { BODYWORK, type Bodywork, heightOf } from './bodies';
import { frontView } from './front-view';
import { type Paint, PAINTS } from './paints';
import { rearView } from './rear-view';
import { sideView } from './side-view';
import { type Frame, inStudio } from './studio';

interface Shot {
  draw: (car: Bodywork, paint: Paint) => string;
  frame: (car: Bodywork) => Frame;
}

// The app crops a picture to anything from 13:10 to 2:1, which keeps 86% of its width and 75% of
// its height. A whole car stays inside both.
const wholeSide = (car: Bodywork): Frame => ({
  centreX: car.length / 2,
  centreY: heightOf(car) * 0.47,
  width: car.length / 0.8,
});

const wholeEnd = (car: Bodywork): Frame => ({
  centreX: 0,
  centreY: heightOf(car) * 0.48,
  width: (heightOf(car) / 0.64) * 1.5,
});

const frontWheel = (car: Bodywork): Frame => ({
  centreX: car.axles[0] - 60,
  centreY: car.tyreRadius * 1.55,
  width: car.tyreRadius * 6.4,
});

const SHOTS: Record<View, Shot> = {
  side: { draw: sideView, frame: wholeSide },
  front: { draw: frontView, frame: wholeEnd },
  rear: { draw: rearView, frame: wholeEnd },
  wheel: { draw: sideView, frame: frontWheel },
};

export function drawPicture(body: Body, colour: Colour, view: View, pixelWidth: number): string {
  const { draw, frame } = SHOTS[view];
  const [car, paint] = [BODYWORK[body], PAINTS[colour]];
  return inStudio(frame(car), paint, pixelWidth, draw(car, paint));
}
