import type { StaffCarFilters } from '@car-marketplace/contract/catalog/records';

import type { Directory } from '../../reference/directory';
import { nameKey } from '../../reference/words';
import type { Listing } from '../listing';

const EXACT_FILTERS = ['body', 'fuel', 'transmission', 'drive', 'status', 'listed'] as const;
const NO_ACCIDENTS = 'noAccidents';

type Described = Pick<StaffCarFilters, 'make' | 'model' | 'city' | 'dealershipId'> &
  Partial<Record<(typeof EXACT_FILTERS)[number], string | boolean | null>>;

/** A car and a filter are labelled alike, so they meet whatever their spelling. */
function labelsOf(described: Described, directory: Directory): string[] {
  const { make, model, city, dealershipId } = described;
  const labels: string[] = [];
  for (const filter of EXACT_FILTERS) {
    if (described[filter] != null) labels.push(`${filter}=${described[filter]}`);
  }
  if (make) labels.push(`make=${nameKey(directory.spellMake(make))}`);
  if (model) labels.push(`model=${nameKey(directory.spellModel(make ?? '', model))}`);
  if (city) labels.push(`city=${nameKey(directory.spellCity(city))}`);
  if (dealershipId) labels.push(`dealership=${dealershipId.toLowerCase()}`);
  return labels;
}

const loanLabel = (isAvailable: boolean) => `loan=${isAvailable}`;

export function carLabels({ car, history, loanBlock }: Listing, directory: Directory): string[] {
  const labels = labelsOf(car, directory);
  // A car that is offered on loan but pledged, reserved or sold passes neither loan filter.
  if (!car.loanAvailable || loanBlock === null) labels.push(loanLabel(car.loanAvailable));
  if (history.accidentsClear) labels.push(NO_ACCIDENTS);
  return labels;
}

/** The labels that a car must all bear to pass the filters. */
export function wantedLabels(filters: StaffCarFilters, directory: Directory): string[] {
  const labels = labelsOf(filters, directory);
  if (filters.loanAvailable !== undefined) labels.push(loanLabel(filters.loanAvailable));
  if (filters.noAccidents) labels.push(NO_ACCIDENTS);
  return labels;
}

/** What the text search finds a car by. */
export function textLabels({ car }: Listing) {
  return {
    name: `name=${car.make}\n${car.model}`,
    trim: `trim=${car.trim}`,
    year: `year=${car.year}`,
  };
}
