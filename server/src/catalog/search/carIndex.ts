import type { StaffCarFilters } from '@car-marketplace/contract/catalog/records';
import type { CarSort } from '@car-marketplace/contract/catalog/values';
import { normaliseVin } from '@car-marketplace/contract/vin';
import { TypedFastBitSet } from 'typedfastbitset';

import type { Directory } from '../../reference/directory';
import type { Listing } from '../listing';
import { Facets } from './facets';
import { carLabels, textLabels, wantedLabels } from './labels';
import { Ordering, type Position } from './ordering';
import { Postings } from './postings';
import { Vocabulary } from './vocabulary';

type Measure = 'published' | 'price' | 'year' | 'mileage' | 'monthly';

const SORTS: Record<CarSort, [Measure, step: 1 | -1]> = {
  newest: ['published', -1],
  price_asc: ['price', 1],
  price_desc: ['price', -1],
  year_desc: ['year', -1],
  mileage_asc: ['mileage', 1],
};

/** A bound on the sorted number lets a first page skip the cars that lie before it. */
function boundOf(sort: CarSort, filters: StaffCarFilters): number | undefined {
  if (sort === 'price_asc') return filters.priceMin;
  if (sort === 'price_desc') return filters.priceMax;
  return sort === 'year_desc' ? filters.yearMax : undefined;
}

interface PageRequest {
  sort: CarSort;
  limit: number;
  after?: Position;
}

interface ListingPage {
  items: Listing[];
  total: number;
  next: Position | null;
}

/** Every car in memory, each in a numbered slot. This is the product's only filter logic. */
export class CarIndex {
  readonly facets = new Facets();
  private readonly listings: Listing[] = [];
  private readonly ids: string[] = [];
  private readonly slotById = new Map<string, number>();
  private readonly slotByVin = new Map<string, number>();
  private readonly everySlot = new TypedFastBitSet();
  private readonly listedSlots = new TypedFastBitSet();
  private readonly scratch = new TypedFastBitSet();
  private readonly postings = new Postings();
  private readonly vocabulary = new Vocabulary();
  private readonly orders: Record<Measure, Ordering<Listing>> = {
    published: new Ordering(this.ids, ({ car }) => car.publishedAt.getTime()),
    price: new Ordering(this.ids, ({ car }) => car.priceRub),
    year: new Ordering(this.ids, ({ car }) => car.year),
    mileage: new Ordering(this.ids, ({ car }) => car.mileageKm),
    monthly: new Ordering(this.ids, ({ fromMonthlyRub }) => fromMonthlyRub ?? Infinity),
  };

  constructor(readonly directory: Directory) {}

  all(): readonly Listing[] {
    return this.listings;
  }

  byId(id: string): Listing | undefined {
    return this.listings[this.slotById.get(id.toLowerCase()) ?? -1];
  }

  byVin(vin: string): Listing | undefined {
    return this.listings[this.slotByVin.get(vin) ?? -1];
  }

  /** Adds cars or replaces them, each at most once a call. Cars are unlisted, never removed. */
  put(listings: Listing[]): void {
    const placed = listings.map(listing => ({ slot: this.place(listing), item: listing }));
    for (const order of Object.values(this.orders)) order.update(placed);
    // Every query starts from a copy of it, and it grows by doubling.
    this.listedSlots.trim();
  }

  /** Some cars, for `page` to look among. */
  slots(scope: 'listed' | 'all'): TypedFastBitSet {
    return scope === 'all' ? this.everySlot : this.listedSlots;
  }

  slotsOnSale(ids: Iterable<string>): TypedFastBitSet {
    const slots = new TypedFastBitSet([...ids].flatMap(id => this.slotById.get(id) ?? []));
    return this.narrow(slots, { listed: true, status: 'available' });
  }

  page(filters: StaffCarFilters, request: PageRequest, among: TypedFastBitSet): ListingPage {
    const { sort, limit, after } = request;
    const matches = this.narrow(this.scratchCopyOf(among), filters);
    const total = matches.size();
    const [measure, step] = SORTS[sort];
    const order = this.orders[measure];
    const walk = after ? order.walkPast(after, step) : order.walkFrom(boundOf(sort, filters), step);
    const slots = total > 0 ? order.ranking().take(matches, total, walk, limit + 1) : [];
    const last = slots.length > limit ? slots[limit - 1] : undefined;
    return {
      items: slots
        .slice(0, limit)
        .map(slot => this.listings[slot])
        .filter(listing => listing !== undefined),
      total,
      next: last === undefined ? null : order.positionOf(last),
    };
  }

  /** Good until the next query. Allocating a bitset costs more than most queries do. */
  private scratchCopyOf({ words }: TypedFastBitSet): TypedFastBitSet {
    if (this.scratch.words.length === words.length) this.scratch.words.set(words);
    else this.scratch.words = words.slice();
    return this.scratch;
  }

  /** Removes from `matches` the cars that fail a filter. */
  private narrow(matches: TypedFastBitSet, filters: StaffCarFilters): TypedFastBitSet {
    for (const label of wantedLabels(filters, this.directory)) {
      matches.intersection(this.postings.bearing(label));
    }
    for (const found of filters.q ? this.finding(filters.q) : []) matches.intersection(found);
    this.orders.year.keepBetween(matches, filters.yearMin, filters.yearMax);
    this.orders.price.keepBetween(matches, filters.priceMin, filters.priceMax);
    this.orders.mileage.keepBetween(matches, undefined, filters.mileageMax);
    this.orders.monthly.keepBetween(matches, undefined, filters.monthlyMax);
    return matches;
  }

  /** A car is found if it is in all of these. */
  private finding(query: string): TypedFastBitSet[] {
    const slot = this.slotByVin.get(normaliseVin(query) ?? '');
    if (slot !== undefined) return [new TypedFastBitSet([slot])];
    const terms = this.vocabulary.termsOf(query);
    if (!terms) return [new TypedFastBitSet()];
    return terms.map(term =>
      this.postings.bearingAny(`q=${term}`, () => this.vocabulary.labelsOf(term)),
    );
  }

  private place(listing: Listing): number {
    const { id, vin } = listing.car;
    const slot = this.slotById.get(id) ?? this.listings.length;
    const previous = this.listings[slot];
    this.listings[slot] = listing;
    this.ids[slot] = id;
    this.slotById.set(id, slot);
    this.everySlot.add(slot);
    this.listedSlots[listing.car.listed ? 'add' : 'remove'](slot);

    const previousVin = previous?.car.vin;
    if (previousVin && this.slotByVin.get(previousVin) === slot) this.slotByVin.delete(previousVin);
    if (vin) this.slotByVin.set(vin, slot);

    this.learnWords(listing);
    this.postings.relabel(slot, previous ? this.labelsOf(previous) : [], this.labelsOf(listing));
    this.facets.replace(previous?.car, listing.car);
    return slot;
  }

  private learnWords(listing: Listing): void {
    const { make, model, trim, year } = listing.car;
    const labels = textLabels(listing);
    if (!this.postings.has(labels.name)) {
      for (const spelling of this.directory.carSpellings(make, model)) {
        this.vocabulary.add(spelling, labels.name);
      }
    }
    if (!this.postings.has(labels.trim)) this.vocabulary.add(trim, labels.trim, 1);
    if (!this.postings.has(labels.year)) this.vocabulary.add(String(year), labels.year);
  }

  private labelsOf(listing: Listing): string[] {
    return [...carLabels(listing, this.directory), ...Object.values(textLabels(listing))];
  }
}
