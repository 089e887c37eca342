import type { SellStatus } from './records';

export type StaffStep = 'inspect' | 'offer' | 'close';

const ALLOWED_FROM: Record<StaffStep, SellStatus[]> = {
  inspect: ['diagnostic_booked'],
  offer: ['inspected', 'offered', 'declined'],
  // After inspection too, for a car that the company will not buy.
  close: ['inspected', 'accepted', 'declined'],
};

export function staffMay(step: StaffStep, status: SellStatus): boolean {
  return ALLOWED_FROM[step].includes(status);
}
