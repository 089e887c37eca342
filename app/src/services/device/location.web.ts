import type { locate as onPhone } from './location';
import { askForPosition } from './position';

export const locate: typeof onPhone = () => askForPosition(navigator.geolocation, true);
