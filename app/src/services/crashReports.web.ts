// The browser build is the demo, which talks to no server but its own.

export const startCrashReports = (): void => undefined;

export const reportCrash = (): void => undefined;
