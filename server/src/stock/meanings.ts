import type {
  Body,
  CarStatus,
  Colour,
  Drive,
  Fuel,
  Transmission,
} from '@car-marketplace/contract/catalog/values';

/** Each value with the pattern that means it. The first that fits is taken. */
export type Meanings<T> = [T, RegExp][];

export function meaningOf<T>(meanings: Meanings<T>, text: string): T | undefined {
  return meanings.find(([, pattern]) => pattern.test(text))?.[0];
}

// These are matched against `nameKey`: lower case, with no spaces, and with е for ё and и for й.

export const BODY_WORDS: Meanings<Body> = [
  ['suv', /^suv|crossover|allroad|offroad|внедорожник|кроссовер|джип/],
  ['liftback', /liftback|fastback|лифтб[еэ]к|фастб[еэ]к/],
  ['hatchback', /hatch|х[еэ]т?чб[еэ]к/],
  ['sedan', /sedan|saloon|limousine|седан|лимузин/],
  ['wagon', /wagon|estate|universal|универсал/],
  ['convertible', /convertible|cabrio|roadster|targa|кабриолет|родстер|тарга|спидстер/],
  ['coupe', /coupe|купе/],
  ['minivan', /mini(van|bus)|compactvan|^mpv|(мини|компакт|микро)в[еэ]н|микроавтобус/],
  ['pickup', /pickup|пикап/],
  ['van', /van$|фургон/],
];

export const FUEL_WORDS: Meanings<Fuel> = [
  ['hybrid', /hybrid|гибрид/],
  ['electric', /electr|электр/],
  ['diesel', /diesel|дизел|^дт$/],
  ['gas', /^gas$|lpg|cng|газ|гбо|суг|метан|пропан/],
  ['petrol', /petrol|gasoline|бензин/],
];

export const TRANSMISSION_WORDS: Meanings<Transmission> = [
  ['robot', /robot|^amt$|^dsg|робот|^ркпп?$|^амт$/],
  ['cvt', /cvt|variator|вариатор/],
  ['automatic', /^auto|^at$|автомат|^акпп?$|^ат$/],
  ['manual', /manual|mechanic|^mt$|механи|^мкпп?$|^мт$/],
];

export const DRIVE_WORDS: Meanings<Drive> = [
  ['awd', /^[a4]wd|^4[xх]4|^all|^full|полн/],
  ['fwd', /^fwd|^front|^forward|передн/],
  ['rwd', /^rwd|^rear|задн/],
];

export const COLOUR_WORDS: Meanings<Colour> = [
  ['silver', /silver|серебр/],
  ['white', /white|бел/],
  ['black', /black|черн/],
  ['grey', /gr[ea]y|сер(ыи|ая)|графит/],
  ['blue', /blue|син|голуб/],
  ['red', /red$|красн|бордов|вишнев/],
  ['green', /green|зелен/],
  ['brown', /brown|коричнев/],
  ['beige', /beige|gold|бежев|золот/],
  ['orange', /orange|оранжев/],
  ['yellow', /yellow|желт/],
  ['purple', /purple|violet|фиолетов|пурпурн/],
];

export const STATUS_WORDS: Meanings<CarStatus> = [
  ['available', /^available|^instock|^вналичии|^впродаже|^доступ|^свобод/],
  ['reserved', /^reserved|^(в|за)?резерв|^(за)?брон/],
  ['sold', /^sold$|^продан/],
];
