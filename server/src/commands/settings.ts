import { z } from 'zod';

import { SetupError } from '../platform/setupError';

const count = z.coerce.number().int().min(1);
export const port = z.coerce.number().int().min(0).max(65535);

export const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//, 'must begin with postgres://');

const commaList = z
  .string()
  .transform(list => list.split(',').map(item => item.trim().toLowerCase()))
  .default([]);

export const dataDirSetting = { DATA_DIR: z.string().default('.data') };

/** Settings that the demo and production share. */
export const commonSettings = z.object({
  PORT: port.default(3000),
  PHOTO_HOSTS: commaList,
  TRUSTED_PROXIES: commaList,
  REQUESTS_PER_MINUTE_PER_ADDRESS: count.default(3000),
  SMS_PER_HOUR_PER_ADDRESS: count.default(60),
  SMS_PER_MINUTE_OVERALL: count.default(300),
});

export function commonConfig(settings: z.output<typeof commonSettings>) {
  return {
    photoHosts: settings.PHOTO_HOSTS,
    trustedProxies: settings.TRUSTED_PROXIES,
    requestsPerMinutePerAddress: settings.REQUESTS_PER_MINUTE_PER_ADDRESS,
    smsPerHourPerAddress: settings.SMS_PER_HOUR_PER_ADDRESS,
    smsPerMinuteOverall: settings.SMS_PER_MINUTE_OVERALL,
  };
}

export function logLevel(fallback: 'info' | 'warn') {
  return z.enum(['debug', 'info', 'warn', 'error', 'silent']).default(fallback);
}

/** Reads the environment, and names every setting that is missing or wrong. */
export function readSettings<S extends z.ZodType>(schema: S): z.output<S> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in given ? message : 'missing'}`;
  });
  throw new SetupError(['These settings need attention:', ...problems].join('\n'));
}
