import { wordsOf } from '../reference/words';

/** What each field is called in our CSV, in Auto.ru's XML and in Russian spreadsheets. */
const NAMES = {
  vin: 'vin, vin code, vin номер, vin код, номер vin, вин, вин номер, вин код, номер кузова',
  feedId: 'unique_id',
  make: 'make, brand, mark_id, марка, бренд, производитель',
  model: 'model, folder_id, модель',
  generation: 'generation, поколение',
  trim: 'trim, complectation_name, комплектация',
  modification: 'modification, modification_id, модификация',
  year: 'year, год, год выпуска, год производства',
  mileageKm: 'mileage, mileageKm, run, пробег',
  owners: 'owners_number',
  priceRub: 'price, priceRub, цена, стоимость, цена продажи',
  currency: 'currency, валюта',
  body: 'body, body_type, кузов, тип кузова',
  fuel: 'fuel, fuel type, engine_type, топливо, тип топлива, вид топлива, двигатель, тип двигателя',
  transmission:
    'transmission, gearbox, gearboxType, кпп, тип кпп, коробка, коробка передач, трансмиссия',
  drive: 'drive, drive_type, привод, тип привода',
  colour: 'colour, color, цвет, цвет кузова',
  city: 'city, город',
  status: 'status, статус',
  soldAt: 'soldAt, дата продажи',
};
export type Field = keyof typeof NAMES;

const UNITS = new Set(['км', 'km', 'руб', 'р', 'rub', '₽', 'авто', 'автомобиля']);

function keyOf(name: string): string {
  return wordsOf(name.replace(/[_.:*]/g, ' '))
    .filter(word => !UNITS.has(word))
    .join('');
}

const FIELDS = new Map(
  Object.entries(NAMES).flatMap(([field, names]) =>
    names.split(', ').map(name => [keyOf(name), field as Field] as const),
  ),
);

/** The field of a column header or an XML tag, such as `Пробег, км`. */
export function fieldNamed(name: string): Field | undefined {
  return FIELDS.get(keyOf(name));
}

/** One car of a file of either format, as text. */
export interface RawCar {
  line: number;
  values: Partial<Record<Field, string>>;
  photos: string[];
  /** Set where the row's shape already shows that it cannot be trusted. */
  flaw?: string;
}
