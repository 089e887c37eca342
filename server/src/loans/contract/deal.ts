import type { Dealership } from '@car-marketplace/contract/dealerships/records';
import type { FinancedCar, ScheduleRow } from '@car-marketplace/contract/loans/records';
import { moscowDate, scheduleOf } from '@car-marketplace/contract/loans/schedule';

import type { VerifiedPerson } from '../../identity/person';
import { found } from '../../platform/refusal';
import type { StoredOffer } from '../tables';
import { lapseFrom } from '../transitions';

/** Everything that a contract says, apart from the car's history. */
export interface Deal {
  number: string;
  madeAt: Date;
  /** The day in Moscow. */
  date: string;
  acceptBy: string;
  borrower: VerifiedPerson;
  phone: string;
  offer: StoredOffer;
  schedule: ScheduleRow[];
  firstPayment: ScheduleRow;
  lastPayment: ScheduleRow;
  car: FinancedCar;
  dealership: Dealership;
}

type Dated = 'date' | 'acceptBy' | 'schedule' | 'firstPayment' | 'lastPayment';

export function dealOf(agreed: Omit<Deal, Dated>): Deal {
  const date = moscowDate(agreed.madeAt);
  const schedule = scheduleOf(agreed.offer, date);
  return {
    ...agreed,
    date,
    acceptBy: moscowDate(lapseFrom(agreed.madeAt)),
    schedule,
    firstPayment: found(schedule[0], 'payment'),
    lastPayment: found(schedule.at(-1), 'payment'),
  };
}
