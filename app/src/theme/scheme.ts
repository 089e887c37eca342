import { useSyncExternalStore } from 'react';
import { Appearance, Platform, StyleSheet } from 'react-native';

import { createPreference } from '../utils/preference';
import { createStore } from '../utils/store';
import { type Palette, palettes } from './palettes';

export type Scheme = keyof typeof palettes;

export const schemePreference = createPreference('appearance', ['system', 'light', 'dark']);

function chosenScheme(): Scheme {
  const choice = schemePreference.get();
  if (choice !== 'system') return choice;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

const scheme = createStore(chosenScheme());

Appearance.addChangeListener(() => scheme.set(chosenScheme()));
schemePreference.subscribe(() => {
  const choice = schemePreference.get();
  // Keyboards and system pickers follow the override too.
  if (Platform.OS !== 'web') {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }
  scheme.set(chosenScheme());
});

export function useScheme(): Scheme {
  return useSyncExternalStore(scheme.subscribe, scheme.get);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/**
 * A style sheet that follows the scheme, built once for each:
 * `const useStyles = themed(colors => ({ box: { backgroundColor: colors.surface } }))`.
 */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (name: Scheme) => (sheets[name] ??= StyleSheet.create(build(palettes[name])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
