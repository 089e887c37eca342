import type {
  Car,
  CarFacets,
  CarFilters,
  StaffCar,
  StaffCarFilters,
} from '@car-marketplace/contract/catalog/records';
import type { CarSort } from '@car-marketplace/contract/catalog/values';

import { type JsonBytes, jsonBytes } from '../platform/http/replies';
import type { Platform } from '../platform/platform';
import { invalidField } from '../platform/refusal';
import { cardOf, staffCardOf, type Listing } from './listing';
import { ReadModel } from './readModel';
import { cursorAt, positionIn } from './search/cursor';
import { Speller } from './speller';

interface Paging {
  sort: CarSort;
  limit: number;
  cursor?: string;
}

/** The cars as this node holds them in memory. For showing only: decisions read the locked row. */
export class Catalog {
  private constructor(
    private readonly model: ReadModel,
    private readonly photoHosts: readonly string[],
  ) {}

  static async open(platform: Platform): Promise<Catalog> {
    return new Catalog(await ReadModel.open(platform), platform.config.photoHosts);
  }

  /** A car that anyone may see. */
  listed(carId: string): Listing | undefined {
    const listing = this.model.current().byId(carId);
    return listing?.car.listed ? listing : undefined;
  }

  /** Listed or not, for a record that refers to the car. */
  card(carId: string): Car | undefined {
    const listing = this.model.current().byId(carId);
    return listing && cardOf(listing, this.photoHosts);
  }

  staffCard(carId: string): StaffCar | undefined {
    const listing = this.model.current().byId(carId);
    return listing && staffCardOf(listing, this.photoHosts);
  }

  /** Reads cars from the database now, for a caller who knows of them before their event is here. */
  async reload(carIds: string[]): Promise<void> {
    if (carIds.length > 0) await this.model.refresh(carIds);
  }

  cardJson(listing: Listing): JsonBytes {
    return (listing.cardJson ??= jsonBytes(cardOf(listing, this.photoHosts)));
  }

  pageJson(query: CarFilters & Paging): JsonBytes {
    const { items, total, nextCursor } = this.page(query, 'listed');
    // Unlike `join`, adding copies nothing until the page is sent.
    let cards = '';
    for (const listing of items) cards += (cards && ',') + this.cardJson(listing);
    return `{"items":[${cards}],"total":${total},"nextCursor":${JSON.stringify(nextCursor)}}` as JsonBytes;
  }

  staffPage(query: StaffCarFilters & Paging) {
    const page = this.page(query, 'all');
    return { ...page, items: page.items.map(listing => staffCardOf(listing, this.photoHosts)) };
  }

  facets(): CarFacets {
    return this.model.current().facets.inStock();
  }

  speller(): Speller {
    return new Speller(this.model.current().directory, this.facets());
  }

  /**
   * For saved searches: which of some cars are on sale and pass a set of filters, newest first.
   * Prepared once for the cars, each search then takes microseconds.
   */
  matcher(carIds: Iterable<string>) {
    const index = this.model.current();
    const among = index.slotsOnSale(carIds);
    return (filters: CarFilters, limit = 1): { total: number; carIds: string[] } => {
      const { items, total } = index.page(filters, { sort: 'newest', limit }, among);
      return { total, carIds: items.map(({ car }) => car.id) };
    };
  }

  private page(query: StaffCarFilters & Paging, scope: 'listed' | 'all') {
    const { sort, limit, cursor } = query;
    const after = cursor ? positionIn(cursor, sort) : undefined;
    if (after === null) throw invalidField('cursor', 'invalid', 'Not a cursor of this sort order');
    const index = this.model.current();
    const { items, total, next } = index.page(query, { sort, limit, after }, index.slots(scope));
    return { items, total, nextCursor: next && cursorAt(sort, next) };
  }
}
