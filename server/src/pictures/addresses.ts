import type { Body, Colour } from '@car-marketplace/contract/catalog/values';
import { fillPath } from '@car-marketplace/contract/endpoint';
import { pictureEndpoints, VIEWS } from '@car-marketplace/contract/pictures/endpoints';

const known = new Map<string, readonly string[]>();

/** Server-relative addresses of a car's drawn pictures, side view first. */
export function pictureAddresses(body: Body, colour: Colour): string[] {
  const key = `${body} ${colour}`;
  const addresses =
    known.get(key) ??
    VIEWS.map(view => fillPath(pictureEndpoints.read.path, { body, colour, view }));
  known.set(key, addresses);
  return [...addresses];
}
