// Asking Intl would load the locale's data before the first screen.
export const deviceLocale = (): string => navigator.language;
