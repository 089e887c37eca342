import type { Point } from '@car-marketplace/contract/road/geography';

import { type ColorName, radius, themed } from '../../theme';

export const PIN_COLORS = {
  place: 'accent',
  chosen: 'error',
  user: 'success',
} as const satisfies Record<string, ColorName>;

export interface Pin extends Point {
  id: string;
  title: string;
  kind: keyof typeof PIN_COLORS;
}

export interface PinMapProps {
  /** For a screen reader. Whatever the map shows or sets needs a text equivalent beside it. */
  label: string;
  centre: Point;
  /** Everything this near to the centre is in view. */
  radiusM: number;
  pins: readonly Pin[];
  height: number;
  onPinPress?: (id: string) => void;
  onPointPress?: (point: Point) => void;
}

export const useMapFrame = themed(colors => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
}));
