export { type ColorName, shadows, type Tone, tones } from './palettes';
export { schemePreference, themed, useColors, useScheme } from './scheme';
export {
  radius,
  size,
  space,
  textRoom,
  type TextVariant,
  typography,
  useLargeText,
} from './tokens';
