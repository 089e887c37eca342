import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';

import { createPreference } from '../utils/preference';
import { createStore } from '../utils/store';
import * as en from './en';
import * as ru from './ru';
import type { Russian } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const texts = { en, ru: ru satisfies Russian<typeof en> };

export type Language = keyof typeof texts;

export const languagePreference = createPreference('language', ['system', 'en', 'ru']);

function chosenLanguage(): Language {
  const choice = languagePreference.get();
  if (choice !== 'system') return choice;
  // Any formatter knows the device's locale, and this one loads no time zones at start.
  return new Intl.NumberFormat().resolvedOptions().locale.startsWith('ru') ? 'ru' : 'en';
}

const language = createStore(chosenLanguage());

languagePreference.subscribe(() => language.set(chosenLanguage()));

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: { ...texts.en } }, ru: { translation: { ...texts.ru } } },
  initAsync: false,
  // React never reads a text as markup.
  interpolation: { escapeValue: false },
});

// Shared, because a screen asks for its words in hundreds of components.
const translators = { en: i18n.getFixedT('en'), ru: i18n.getFixedT('ru') };

export function useLanguage(): Language {
  return useSyncExternalStore(language.subscribe, language.get);
}

export function useT() {
  return translators[useLanguage()];
}
