import { moscowDate } from '../loans/schedule';

/** Whole years, by the day in Moscow. */
export function ageOf(birthDate: string, now: Date): number {
  const asNumber = (date: string) => Number(date.replace(/-/g, ''));
  // Between two dates written as YYYYMMDD, a full year is 10,000.
  return Math.floor((asNumber(moscowDate(now)) - asNumber(birthDate)) / 10_000);
}
