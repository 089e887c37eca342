import { i18n, type Language, texts, useLanguage } from './language';

type Group = 'errors' | 'fieldErrors';
type Domain = Partial<Record<Group, Record<string, string>>>;

/** Each domain words its own codes, under `errors` and `fieldErrors`. */
export function wordingOf(language: Language, group: Group, code: string): string | undefined {
  return Object.values<object>(texts[language])
    .flatMap((domain: Domain) => Object.entries(domain[group] ?? {}))
    .find(([worded]) => worded === code)?.[1];
}

function errorText(language: Language, error: unknown): string {
  const { code, details } = Object(error) as { code?: unknown; details?: object };
  const wording = wordingOf(language, 'errors', String(code));
  if (!wording) return texts[language].common.errors.unknown;
  return i18n.services.interpolator.interpolate(wording, details ?? {}, language, {});
}

/** Words whatever a call threw, by its `code`. A wording may quote the error's `details`. */
export function useErrorText(): (error: unknown) => string {
  const language = useLanguage();
  return error => errorText(language, error);
}

/** Words the code that a schema or the server gave a field. */
export function useFieldErrorText(): (code: string | undefined) => string | undefined {
  const language = useLanguage();
  return code =>
    code &&
    (wordingOf(language, 'fieldErrors', code) ?? texts[language].common.fieldErrors.invalid);
}
