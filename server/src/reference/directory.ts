import type {
  CarMake,
  CarModel,
  City,
  ReferenceData,
} from '@car-marketplace/contract/reference/records';

import { CITY_NICKNAMES } from './cities';
import { byName, nameKey, wordsOf } from './words';

interface Spelled {
  name: string;
  spellings: string[];
}

/** Things that can be found by any spelling of their name. */
class Names<T extends Spelled> {
  private readonly byKey = new Map<string, T>();

  find(typed: string): T | undefined {
    return this.byKey.get(nameKey(typed));
  }

  /** The first spelling of a name stays its stored one, and a spelling keeps its first meaning. */
  add({ name, spellings }: Spelled, create: () => T): T {
    const entry = this.find(name) ?? create();
    for (const spelling of [name, ...spellings]) {
      if (this.find(spelling)) continue;
      this.byKey.set(nameKey(spelling), entry);
      entry.spellings.push(spelling);
    }
    return entry;
  }

  all(): T[] {
    return [...new Set(this.byKey.values())];
  }

  sortedNames(): string[] {
    return this.all()
      .map(({ name }) => name)
      .sort(byName);
  }
}

type KnownMake = Spelled & { models: Names<CarModel> };

/** Makes, models, trims and cities, each with one stored spelling. Later sources add to earlier. */
export class Directory {
  private readonly makes = new Names<KnownMake>();
  private readonly cities = new Names<Spelled & { city: City }>();

  constructor(sources: ReferenceData[]) {
    for (const { makes, cities } of sources) {
      for (const make of makes) this.addMake(make);
      for (const city of cities) this.addCity(city);
    }
  }

  makeNames(): string[] {
    return this.makes.sortedNames();
  }

  modelNames(make: string): string[] {
    return this.makes.find(make)?.models.sortedNames() ?? [];
  }

  trims(make: string, model: string): string[] {
    return this.findModel(make, model)?.trims ?? [];
  }

  /** The stored spelling, or what was typed if it is unknown. So too for models and cities. */
  spellMake(make: string): string {
    return this.makes.find(make)?.name ?? tidy(make);
  }

  spellModel(make: string, model: string): string {
    return this.findModel(make, model)?.name ?? tidy(model);
  }

  spellCity(city: string): string {
    return this.findCity(city)?.name ?? tidy(city);
  }

  findCity(name: string): City | undefined {
    return this.cities.find(name.replace(/^г(?:ород\s|\.|\s)/i, ''))?.city;
  }

  searchCities(query: string): City[] {
    const start = nameKey(query);
    const startsWord = (spelling: string) =>
      wordsOf(spelling).some((_, from, words) => words.slice(from).join('').startsWith(start));
    return this.cities
      .all()
      .filter(({ spellings }) => spellings.some(startsWord))
      .map(({ city }) => city);
  }

  /** Every way to write a make and its model, for search. A Corolla Fielder is a Corolla too. */
  carSpellings(make: string, model: string): string[] {
    const families = wordsOf(model).map((_, last, words) => words.slice(0, last + 1).join(' '));
    return [
      make,
      model,
      ...(this.makes.find(make)?.spellings ?? []),
      ...families.flatMap(family => this.findModel(make, family)?.spellings ?? []),
    ];
  }

  private findModel(make: string, model: string): CarModel | undefined {
    return this.makes.find(make)?.models.find(model);
  }

  private addMake(make: CarMake): void {
    const { models } = this.makes.add(make, () => ({
      name: make.name,
      spellings: [],
      models: new Names(),
    }));
    for (const model of make.models) {
      const known = models.add(model, () => ({ name: model.name, spellings: [], trims: [] }));
      known.trims = [...new Set([...known.trims, ...model.trims])];
    }
  }

  private addCity(city: City): void {
    const spellings = [city.englishName, ...(CITY_NICKNAMES.get(city.name) ?? [])];
    const known = this.cities.add({ name: city.name, spellings }, () => ({
      name: city.name,
      spellings: [],
      city,
    }));
    known.city = { ...city, name: known.name };
  }
}

function tidy(typed: string): string {
  return typed.normalize().trim().replace(/\s+/g, ' ');
}
