export { type ColorName, type Palette, shadows, type Tone, tones } from './palettes';
export { type Scheme, schemePreference, themed, useColors, useScheme } from './scheme';
export {
  radius,
  size,
  space,
  textRoom,
  type TextVariant,
  typography,
  useLargeText,
} from './tokens';
