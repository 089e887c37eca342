// Any formatter knows the device's locale, and this one loads no time zones at start.
export const deviceLocale = (): string => new Intl.NumberFormat().resolvedOptions().locale;
