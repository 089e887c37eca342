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

/** Up to this many matches, sorting them beats walking a presorted order. */
const FEW_MATCHES = 128;

/** A bound on the sorted number lets a first page skip the cars that lie before it. */
function startOf(sort: CarSort, { priceMin, priceMax, yearMax }: StaffCarFilters) {
  if (sort === 'price_asc' && priceMin !== undefined) return { value: priceMin, id: '' };
  if (sort === 'price_desc' && priceMax !== undefined) return { value: priceMax + 1, id: '' };
  if (sort === 'year_desc' && yearMax !== undefined) return { value: yearMax + 1, id: '' };
  return undefined;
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
    return this.matching({ listed: true, status: 'available' }, slots);
  }

  page(filters: StaffCarFilters, request: PageRequest, among: TypedFastBitSet): ListingPage {
    const matches = this.matching(filters, among);
    const total = matches.size();
    const [measure, step] = SORTS[request.sort];
    const order = this.orders[measure];
    const take = total <= FEW_MATCHES ? 'takeFew' : 'take';
    const after = request.after ?? startOf(request.sort, filters);
    const slots = order[take](matches, step, after, request.limit + 1);
    const last = slots.length > request.limit ? slots[request.limit - 1] : undefined;
    return {
      items: slots
        .slice(0, request.limit)
        .map(slot => this.listings[slot])
        .filter(listing => listing !== undefined),
      total,
      next: last === undefined ? null : order.positionOf(last),
    };
  }

  private matching(filters: StaffCarFilters, among: TypedFastBitSet): TypedFastBitSet {
    const matches = among.clone();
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
