import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { createPreference } from '../utils/preference';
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

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: chosenLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: { ...texts.en } }, ru: { translation: { ...texts.ru } } },
  initAsync: false,
  // React never reads a text as markup.
  interpolation: { escapeValue: false },
});

languagePreference.subscribe(() => void i18n.changeLanguage(chosenLanguage()));

export function useT() {
  return useTranslation(undefined, { i18n }).t;
}

export function useLanguage(): Language {
  return useTranslation(undefined, { i18n }).i18n.language === 'ru' ? 'ru' : 'en';
}
