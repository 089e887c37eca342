import { z } from 'zod';

import { id, latitude, longitude, text } from '../values';

export const DEALERSHIP_SERVICES = ['viewing', 'diagnostic', 'service'] as const;

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const fields = z.object({
  name: text(100),
  city: text(100),
  address: text(200),
  phone: text(40),
  lat: latitude,
  lng: longitude,
  timeZone: text(60).refine(isTimeZone, 'invalid'),
  /** Whole hours of its own time zone, every day. */
  opensHour: z.int().min(0).max(23),
  closesHour: z.int().min(1).max(24),
  services: z.array(z.enum(DEALERSHIP_SERVICES)).max(DEALERSHIP_SERVICES.length),
});

export const dealershipDetails = fields.refine(
  ({ opensHour, closesHour }) => opensHour < closesHour,
  { path: ['closesHour'], error: 'too_small' },
);

export const dealership = fields.extend({ id, timeZone: z.string() });
export type Dealership = z.infer<typeof dealership>;
