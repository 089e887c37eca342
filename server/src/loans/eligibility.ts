import type { LoanBlock } from '@car-marketplace/contract/catalog/records';
import type { VinReport } from '@car-marketplace/contract/history/records';
import type { ExpiryReason, FinancedCar } from '@car-marketplace/contract/loans/records';

import { loanBlockOf } from '../catalog/loanBlock';
import { coverOf } from '../catalog/photos';
import type { CarRow } from '../catalog/tables';
import type { Config } from '../platform/config';
import { found, LastingRefusal, Refusal } from '../platform/refusal';
import type { Step } from './steps';
import type { Loan } from './tables';
import { expire } from './transitions';

export function financedCarOf(car: CarRow, { photoHosts }: Config): FinancedCar {
  const { make, model, year, vin, priceRub } = car;
  return { make, model, year, vin: found(vin, 'VIN'), priceRub, picture: coverOf(car, photoHosts) };
}

export function blockOf(car: CarRow, { legalRisks }: VinReport): LoanBlock | null {
  return loanBlockOf(
    car,
    legalRisks.filter(({ active }) => active).map(({ type }) => type),
  );
}

export function carRefusal(block: LoanBlock, Kind = Refusal): Refusal {
  return new Kind('car_unavailable', `The car cannot be financed (${block})`, {
    details: { block },
  });
}

/**
 * Why a change to its car ends an open application. A new legal risk does not, until the buyer's next
 * step: they must be able to see what was found.
 */
export function expiryAfterChange(loan: Loan, car: CarRow): ExpiryReason | null {
  const { car: agreed, dealershipId } = loan;
  const isSameCar = car.vin === agreed.vin && car.year === agreed.year;
  // The contract names the dealership that the bank pays.
  const hasLeft = car.dealershipId !== dealershipId;
  if (!isSameCar || hasLeft || loanBlockOf(car, []) !== null) return 'car_unavailable';
  return car.priceRub === agreed.priceRub ? null : 'price_changed';
}

/** Ends the application if its car can no longer be financed. */
export async function requireEligible({ tx, now, loan, car }: Step, report: VinReport) {
  const block = blockOf(car, report);
  if (block === null) return;
  await expire(tx, loan, 'car_unavailable', now);
  throw carRefusal(block, LastingRefusal);
}
