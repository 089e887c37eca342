import type { Car, LoanBlock, StaffCar } from '@car-marketplace/contract/catalog/records';
import type { HistoryVerdict } from '@car-marketplace/contract/history/verdicts';

import { verdictOf, type HistoryDigest } from '../history/digest';
import type { JsonBytes } from '../platform/http/replies';
import { loanBlockOf } from './loanBlock';
import { isShownPhoto, placeholderOf } from './photos';
import type { CarRow } from './tables';

/** A car with what its history, the lenders and the time make of it. Replaced, never changed. */
export interface Listing {
  readonly car: CarRow;
  readonly history: HistoryDigest;
  readonly historyVerdict: HistoryVerdict;
  readonly loanBlock: LoanBlock | null;
  readonly fromMonthlyRub: number | null;
  /** Its card, kept from its first showing. */
  cardJson: JsonBytes | undefined;
}

export type MonthlyPayment = (car: CarRow) => number | null;

export function listingOf(
  { car, history }: Pick<Listing, 'car' | 'history'>,
  monthlyPayment: MonthlyPayment,
  now: Date,
): Listing {
  const loanBlock = loanBlockOf(car, history.activeRisks);
  return {
    car,
    history,
    historyVerdict: verdictOf(history, car.mileageKm, now),
    loanBlock,
    fromMonthlyRub: loanBlock === null ? monthlyPayment(car) : null,
    cardJson: undefined,
  };
}

/** The last moment at which the listing's verdict holds, in milliseconds. */
export function verdictHoldsUntil({ history, historyVerdict }: Listing): number {
  return (historyVerdict === 'clean' ? history.legalFreshUntil?.getTime() : null) ?? Infinity;
}

export function cardOf(listing: Listing, photoHosts: readonly string[]): Car {
  const { car } = listing;
  return {
    id: car.id,
    make: car.make,
    model: car.model,
    trim: car.trim,
    year: car.year,
    mileageKm: car.mileageKm,
    priceRub: car.priceRub,
    body: car.body,
    fuel: car.fuel,
    transmission: car.transmission,
    drive: car.drive,
    colour: car.colour,
    city: car.city,
    dealershipId: car.dealershipId,
    photos: car.photos.filter(address => isShownPhoto(address, photoHosts)),
    placeholder: placeholderOf(car),
    vin: car.vin,
    loanAvailable: car.loanAvailable,
    status: car.status,
    publishedAt: car.publishedAt.toISOString(),
    historyVerdict: listing.historyVerdict,
    loanBlock: listing.loanBlock,
    fromMonthlyRub: listing.fromMonthlyRub,
    lotId: car.holdKind === 'lot' ? car.holdId : null,
  };
}

export function staffCardOf(listing: Listing, photoHosts: readonly string[]): StaffCar {
  const card = cardOf(listing, photoHosts);
  const { listed, holdKind, photos } = listing.car;
  return { ...card, listed, hold: holdKind, hiddenPhotoCount: photos.length - card.photos.length };
}
