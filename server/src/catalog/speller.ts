import type { CarFacets } from '@car-marketplace/contract/catalog/records';

import type { Directory } from '../reference/directory';
import { nameKey } from '../reference/words';

/**
 * Gives a make, model or city its one stored spelling: the reference table's, else that of the cars
 * in stock, else the first that it meets.
 */
export class Speller {
  private readonly firstSpellings = new Map<string, string>();

  constructor(
    private readonly directory: Directory,
    inStock: CarFacets,
  ) {
    for (const { name, models } of inStock.makes) {
      for (const model of models) this.spellCar({ make: name, model });
    }
    for (const city of inStock.cities) this.spellCity(city);
  }

  spellCar(typed: { make: string; model: string }): { make: string; model: string } {
    const make = this.first('make', this.directory.spellMake(typed.make));
    return {
      make,
      model: this.first(`${make} model`, this.directory.spellModel(make, typed.model)),
    };
  }

  spellCity(city: string): string {
    return this.first('city', this.directory.spellCity(city));
  }

  private first(kind: string, name: string): string {
    const key = `${kind}=${nameKey(name)}`;
    const spelling = this.firstSpellings.get(key) ?? name;
    this.firstSpellings.set(key, spelling);
    return spelling;
  }
}
