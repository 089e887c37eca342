import { pictureAddresses } from '../pictures/addresses';
import type { CarRow } from './tables';

// Browsers read `//host` and `/\host` as another server.
const OWN_ADDRESS = /^(?:\/[\w-]+)+(?:\.\w+)?$/;

export function isOwnPhoto(address: string): boolean {
  return OWN_ADDRESS.test(address);
}

/** Whether the app may load a photo. Any other would tell a stranger who looks at which car. */
export function isShownPhoto(address: string, photoHosts: readonly string[]): boolean {
  if (isOwnPhoto(address)) return true;
  if (photoHosts.length === 0 || !/^https?:\/\/[^\\@/]+\//i.test(address)) return false;
  return URL.canParse(address) && photoHosts.includes(new URL(address).host);
}

export function drawingsOf({ body, colour }: Pick<CarRow, 'body' | 'colour'>): string[] {
  return pictureAddresses(body, colour ?? 'silver');
}

/** What stands for a car in a list: its first photo that may be shown, or a drawing. */
export function coverOf(car: CarRow, photoHosts: readonly string[]): string {
  return car.photos.find(address => isShownPhoto(address, photoHosts)) ?? placeholderOf(car);
}

export function placeholderOf(car: CarRow): string {
  return drawingsOf(car)[0] ?? '';
}
