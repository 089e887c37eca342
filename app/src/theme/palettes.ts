const day = {
  transparent: 'transparent',
  page: '#F8FAFC',
  surface: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  /** The edge of a control, which needs 3:1 against the surface. */
  outline: '#8492A6',
  text: '#0F172A',
  secondary: '#475569',
  /** Secondary text on `muted`. */
  onMuted: '#475569',
  placeholder: '#64748B',
  /** Indigo as a fill, under `onPrimary`. */
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  /** Indigo as text. */
  accent: '#4F46E5',
  success: '#047857',
  warning: '#B45309',
  error: '#B91C1C',
  accentTint: '#EEF0FF',
  successTint: '#E7F8F0',
  warningTint: '#FFF7E6',
  errorTint: '#FEEFEF',
  /** Behind a sheet or a dialog. */
  scrim: 'rgba(2, 6, 23, 0.55)',
  /** A dark plate on a photo, under `onPrimary`. */
  overlay: 'rgba(15, 23, 42, 0.72)',
};

export type Palette = typeof day;
export type ColorName = keyof Palette;

const night: Palette = {
  ...day,
  page: '#0F172A',
  surface: '#1E293B',
  muted: '#334155',
  border: '#334155',
  outline: '#6B7B93',
  text: '#F1F5F9',
  secondary: '#94A3B8',
  onMuted: '#CBD5E1',
  placeholder: '#94A3B8',
  accent: '#818CF8',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#F87171',
  accentTint: '#242A5A',
  successTint: '#12332F',
  warningTint: '#372D18',
  errorTint: '#3B1F29',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

export const palettes = { light: day, dark: night };

/** What a badge, a notice or an icon means, as the colour of its ink and of its ground. */
export const tones = {
  neutral: { ink: 'onMuted', ground: 'muted' },
  accent: { ink: 'accent', ground: 'accentTint' },
  success: { ink: 'success', ground: 'successTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  error: { ink: 'error', ground: 'errorTint' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.18)',
};
