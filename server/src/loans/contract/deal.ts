import type { Dealership } from '@car-marketplace/contract/dealerships/records';
import type { FinancedCar, ScheduleRow } from '@car-marketplace/contract/loans/records';

import type { VerifiedPerson } from '../../identity/person';
import type { StoredOffer } from '../tables';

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
