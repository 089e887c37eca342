export { useErrorText, useFieldErrorText } from './errorText';
export { useFormat } from './format';
export { languagePreference, useLanguage, useT } from './language';
