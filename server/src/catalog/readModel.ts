import { setImmediate as letOthersRun } from 'node:timers/promises';

import { advertisedPayments } from '@car-marketplace/contract/lenders/quote';
import type { Programme } from '@car-marketplace/contract/lenders/records';
import { moscowYear } from '@car-marketplace/contract/loans/schedule';

import { historyChanged } from '../history/events';
import { loadProgrammes, programmesChanged } from '../lenders/programmes';
import { cacheUpdates, type InTurn } from '../platform/cacheUpdates';
import { inBatches } from '../platform/database/queries';
import type { Platform } from '../platform/platform';
import { Directory } from '../reference/directory';
import { loadDirectory, referenceChanged } from '../reference/reference';
import { carsChanged } from './events';
import { listingOf, verdictHoldsUntil, type MonthlyPayment } from './listing';
import { LOAD_BATCH, loadCars, loadEveryCar, type StoredCar } from './loading';
import { CarIndex } from './search/carIndex';

/** Keeps this node's index of the cars true to the database and to the clock. */
export class ReadModel {
  private index = new CarIndex(new Directory([]));
  private programmes: Programme[] = [];
  private monthlyPayment: MonthlyPayment = () => null;
  private pricedInYear = 0;
  private verdictsHoldUntil = Infinity;
  private readonly inTurn: InTurn;

  private constructor(private readonly platform: Platform) {
    this.inTurn = cacheUpdates(platform, 'catalog', () => this.rebuild());
  }

  static async open(platform: Platform): Promise<ReadModel> {
    const model = new ReadModel(platform);
    const { events } = platform;
    const rebuild = () => model.inTurn(() => model.rebuild());
    events.after(carsChanged, ({ carIds }) => model.refresh(carIds));
    events.after(historyChanged, ({ vins }) => model.inTurn(() => model.reloadByVin(vins)));
    events.after(programmesChanged, () => model.inTurn(() => model.reprice()));
    events.after(referenceChanged, rebuild);
    await rebuild();
    return model;
  }

  /** The index as of now. Legal checks go stale and cars grow a year older without any event. */
  current(): CarIndex {
    const now = this.platform.clock.now();
    if (moscowYear(now) !== this.pricedInYear) {
      this.usePrices(this.programmes);
      this.put(this.index, this.index.all());
    }
    if (now.getTime() > this.verdictsHoldUntil) {
      this.verdictsHoldUntil = Infinity;
      const stale = this.index.all().filter(listing => {
        const until = verdictHoldsUntil(listing);
        if (until >= now.getTime()) this.recheckAfter(until);
        return until < now.getTime();
      });
      this.put(this.index, stale);
    }
    return this.index;
  }

  refresh(carIds: string[]): Promise<void> {
    return this.inTurn(() => this.reload(carIds));
  }

  /** The old index answers until the new one is whole. */
  private async rebuild(): Promise<void> {
    const { db } = this.platform;
    this.usePrices(await loadProgrammes(db));
    const index = new CarIndex(await loadDirectory(db));
    for await (const batch of loadEveryCar(db)) {
      this.put(index, batch);
      await letOthersRun();
    }
    this.index = index;
    this.recheckAfter(0);
  }

  private async reload(carIds: string[]): Promise<void> {
    for (const batch of inBatches(carIds, LOAD_BATCH)) {
      this.put(this.index, await loadCars(this.platform.db, batch));
    }
  }

  private reloadByVin(vins: string[]): Promise<void> {
    return this.reload(vins.flatMap(vin => this.index.byVin(vin)?.car.id ?? []));
  }

  private async reprice(): Promise<void> {
    this.usePrices(await loadProgrammes(this.platform.db));
    for (const batch of inBatches(this.index.all(), LOAD_BATCH)) {
      const repriced = batch.filter(
        ({ car, loanBlock, fromMonthlyRub }) =>
          loanBlock === null && this.monthlyPayment(car) !== fromMonthlyRub,
      );
      this.put(this.index, repriced);
      await letOthersRun();
    }
  }

  private usePrices(programmes: Programme[]): void {
    const now = this.platform.clock.now();
    this.programmes = programmes;
    this.monthlyPayment = advertisedPayments(programmes, now);
    this.pricedInYear = moscowYear(now);
  }

  private put(index: CarIndex, stored: readonly StoredCar[]): void {
    const now = this.platform.clock.now();
    const listings = stored.map(car => listingOf(car, this.monthlyPayment, now));
    index.put(listings);
    for (const listing of listings) this.recheckAfter(verdictHoldsUntil(listing));
  }

  private recheckAfter(moment: number): void {
    this.verdictsHoldUntil = Math.min(this.verdictsHoldUntil, moment);
  }
}
