import type { CarFacets } from '@car-marketplace/contract/catalog/records';

import { byName } from '../../reference/words';
import type { CarRow } from '../tables';

type Counts = Map<string, number>;

/** Counts the listed cars of each model and city, to say which are in stock. */
export class Facets {
  private readonly models = new Map<string, Counts>();
  private readonly cities: Counts = new Map();
  private sorted: CarFacets | undefined;

  replace(before: CarRow | undefined, after: CarRow): void {
    if (after.listed) this.count(after, 1);
    if (before?.listed) this.count(before, -1);
  }

  inStock(): CarFacets {
    return (this.sorted ??= {
      makes: [...this.models]
        .map(([name, models]) => ({ name, models: [...models.keys()].sort(byName) }))
        .filter(({ models }) => models.length > 0)
        .sort((a, b) => byName(a.name, b.name)),
      cities: [...this.cities.keys()].sort(byName),
    });
  }

  private count({ make, model, city }: CarRow, change: number): void {
    const models = this.models.get(make) ?? new Map<string, number>();
    this.models.set(make, models);
    this.countName(models, model, change);
    this.countName(this.cities, city, change);
  }

  private countName(counts: Counts, name: string, change: number): void {
    const before = counts.get(name) ?? 0;
    if (before + change === 0) counts.delete(name);
    else counts.set(name, before + change);
    if (before === 0 || !counts.has(name)) this.sorted = undefined;
  }
}
