export { useErrorText, useFieldErrorText } from './errorText';
export { type Format, useFormat } from './format';
export { i18n, type Language, languagePreference, useLanguage, useT } from './language';
