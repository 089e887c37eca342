import type { Colour } from '@car-marketplace/contract/catalog/values';

/** One paint as it looks facing the studio's lights, facing the camera and facing the floor. */
export interface Paint {
  lit: string;
  base: string;
  shade: string;
}

export const PAINTS: Record<Colour, Paint> = {
  white: { lit: '#ffffff', base: '#e9ecf0', shade: '#8d96a3' },
  black: { lit: '#707a89', base: '#1a1d23', shade: '#040506' },
  silver: { lit: '#f4f6f9', base: '#b0b7c0', shade: '#535b67' },
  grey: { lit: '#b4bcc7', base: '#5b636e', shade: '#1f2329' },
  blue: { lit: '#6ea8f5', base: '#17489f', shade: '#071a42' },
  red: { lit: '#ff6f68', base: '#b8121f', shade: '#46040b' },
  green: { lit: '#6fb398', base: '#1c5743', shade: '#071f17' },
  brown: { lit: '#ba9273', base: '#5f3f2c', shade: '#21130b' },
  beige: { lit: '#f8efdc', base: '#c6b394', shade: '#695a43' },
  orange: { lit: '#ffb66e', base: '#e36414', shade: '#6f2604' },
  yellow: { lit: '#fff2a1', base: '#efbd13', shade: '#835a03' },
  purple: { lit: '#b08be0', base: '#502a85', shade: '#1b0b33' },
};

export const TRIM = '#0d0f13';
export const PLASTIC = '#23272e';
export const LEATHER = '#4a2f22';
export const CHROME = '#d9dee6';
export const GLINT = '#ffffff';
export const LAMP_WHITE = '#eef7ff';
export const LAMP_RED = '#ff4a44';
