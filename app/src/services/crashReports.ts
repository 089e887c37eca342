import { captureException, type ErrorEvent, init } from '@sentry/react-native';

const PERSONAL_DATA = [
  /[^\s@]{1,64}@[^\s@]+/g, // e-mail addresses
  /\?\S+/g, // query strings
  /[\w.-]{32,}/g, // tokens
  /[А-ЯЁ][А-ЯЁ\d\s.,-]*/gi, // names, addresses, plates and whatever else was typed in Russian
  /\+?\w{0,17}\d(?:[\s().,-]{0,2}\d){2,}\w*/g, // phones, codes, passports, VINs, sums and places
];

function masked(text: string | undefined): string | undefined {
  return text && PERSONAL_DATA.reduce((rest, pattern) => rest.replace(pattern, '[…]'), text);
}

/** Keeps what locates the fault. A part that is not named here never leaves the phone. */
function scrubbed(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  const { os, app, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk },
    debug_meta: event.debug_meta,
    message: masked(event.message),
    contexts: {
      os: { name: os?.name, version: os?.version },
      app: { app_version: app?.app_version },
      device: { model: device?.model },
    },
    exception: {
      values: event.exception?.values?.map(thrown => ({ ...thrown, value: masked(thrown.value) })),
    },
  };
}

export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs quote addresses and labels, and a native crash does not pass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubbed,
  });
}

/** Does nothing unless crash reports were started. */
export function reportCrash(error: unknown): void {
  captureException(error);
}
