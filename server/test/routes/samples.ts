import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';

import { lotForm } from '../auctions/lots';
import { avtocodReport } from '../history/avtocodReport';
import { CODE, FORM } from '../loans/flow';
import { carForm, MOSCOW_DEALERSHIP, newVin } from '../support/cars';
import { newPhone } from '../support/client';
import { newPicture, placesFile, RESTAURANT, visitForm } from '../support/everything';
import { ANSWERS, RIO } from '../support/owner';

const PICTURE = await newPicture();
const DATE = '2024-05-01';
const POINT = { lat: 55.7, lng: 37.6 };
const LEGAL = [{ active: false, date: DATE }];

export const nameOf = ({ method, path }) => `${method} ${path}`;

/** Real values for a path's parameters, by the segment that comes before the first. */
const PARAMS = {
  bookings: ({ booking }) => ({ id: booking.id }),
  cars: ({ car }) => ({ id: car.id }),
  dealerships: () => ({ id: MOSCOW_DEALERSHIP }),
  garage: ({ ownedCar }) => ({ id: ownedCar.id }),
  handovers: ({ handover }) => ({ id: handover.id }),
  history: ({ car, check }) => ({ vin: car.vin, id: check.id }),
  imports: () => ({ id: randomUUID() }),
  loans: ({ openLoan }) => ({ id: openLoan.id, offerId: openLoan.offers[0].id }),
  lots: ({ lot }) => ({ id: lot.id }),
  photos: ({ photo }) => ({ id: photo.id }),
  pictures: () => ({ body: 'sedan', colour: 'red', view: 'side' }),
  programmes: () => ({ slug: randomUUID() }),
  'saved-searches': ({ search }) => ({ id: search.id }),
  'sell-requests': ({ sellRequest: { id, offers } }) => ({ id, offerId: offers[0].id }),
  threads: ({ thread }) => ({ id: thread.id }),
  tows: ({ tow }) => ({ id: tow.id }),
};

/** The rest of a valid request. A `file` goes through `encode` before it is sent. */
const CONTENTS = {
  'POST /auth/sms/request': () => ({ body: { phone: newPhone() } }),
  'POST /auth/sms/verify': () => ({ body: { phone: newPhone(), code: CODE } }),
  'POST /auth/refresh': () => ({ body: { refreshToken: 'unknown' } }),
  'POST /auth/sign-out': () => ({ body: { refreshToken: 'unknown' } }),
  'POST /photos': () => ({ file: PICTURE }),
  'POST /notifications/shown': () => ({ body: { ids: [randomUUID()] } }),
  'GET /reference/models': () => ({ query: { make: 'Kia' } }),
  'GET /reference/trims': () => ({ query: { make: 'Kia', model: 'Rio' } }),

  'POST /loans': ({ car }) => ({ body: { carId: car.id } }),
  'GET /loans/:id/evidence': ({ signedLoan }) => ({ params: { id: signedLoan.id } }),
  'POST /loans/:id/identity/complete': () => ({ body: { proof: 'unknown' } }),
  'POST /loans/:id/submit': () => ({ body: { ...FORM, consentVersions: {} } }),
  'POST /loans/:id/select': ({ openLoan }) => ({ body: { offerId: openLoan.offers[0].id } }),
  'POST /loans/:id/sign': ({ openLoan }) => ({
    body: { code: CODE, contractSha256: openLoan.contract.sha256 },
  }),

  'POST /garage': () => ({ body: RIO }),
  'POST /sell-requests': ({ ownedCar }) => ({ body: { ...ANSWERS, ownedCarId: ownedCar.id } }),
  'GET /dealerships/:id/slots': (_, server) => ({
    query: { date: visitForm(server).slotStart.slice(0, 10), kind: 'service' },
  }),
  'POST /bookings': ({ ownedCar }, server) => ({ body: visitForm(server, 'service', ownedCar.id) }),
  'POST /tows': ({ ownedCar }) => ({ body: { ...POINT, carId: ownedCar.id, problem: 'Не едет' } }),
  'GET /places/restaurants': () => ({ query: POINT }),
  'POST /chat/messages': ({ thread }) => ({
    body: { threadId: thread.id, clientId: randomUUID(), text: 'Стучит' },
  }),
  'POST /lots/:id/bids': () => ({ body: { amountRub: 900_000 } }),
  'POST /saved-searches': () => ({ body: { filters: { make: 'Kia' } } }),
  'PATCH /saved-searches/:id': () => ({ body: { alertsOn: true } }),

  'POST /staff/cars': () => ({ body: carForm({ photos: ['https://photos.example/1.jpg'] }) }),
  'POST /staff/stock': () => ({
    query: { dealershipId: MOSCOW_DEALERSHIP },
    file: carForm({ trim: 'Luxe', city: 'Москва', status: 'sold', soldAt: DATE }),
    encode: row => Papa.unparse([row]),
  }),
  'POST /staff/history/:vin': () => ({
    params: { vin: newVin() },
    body: {
      source: 'traffic_police',
      checkedAt: '2025-01-01T00:00:00Z',
      accidents: [{ date: DATE, damageCodes: ['04'] }],
      pledge: LEGAL,
      service: [{ date: DATE, work: 'ТО' }],
      mileage: [{ date: DATE, mileageKm: 1000 }],
      owners: [{ kind: 'person', from: DATE }],
    },
  }),
  'POST /staff/history/:vin/avtocod': () => ({
    params: { vin: newVin() },
    file: avtocodReport(),
    encode: JSON.stringify,
  }),
  'PUT /staff/programmes/:slug': () => ({ body: { bank: 'Банк', ratePct: 15 } }),
  'POST /staff/bookings/:id/done': () => ({ body: { vin: newVin(), mileageKm: 90_000 } }),
  'POST /staff/sell-requests/:id/offers': () => ({ body: { kind: 'tradein', amountRub: 950_000 } }),
  'POST /staff/chat/threads/:id/close': () => ({ body: { lastSeen: 1000 } }),
  'POST /staff/lots': ({ car }, server) => ({ body: lotForm(server, car) }),
  'POST /staff/places': () => ({ file: RESTAURANT, encode: placesFile }),
  'PUT /staff/faq': () => ({ body: { items: [{ title: 'Кредит', body: 'Онлайн' }] } }),
  'PUT /staff/service-jobs': () => ({
    body: { items: [{ name: 'Мойка', fromPriceRub: 500, durationMin: 30 }] },
  }),
  'POST /staff/reference': () => ({
    body: {
      makes: [{ name: 'Aurus', spellings: ['аурус'], models: [{ name: 'Senat', trims: ['S'] }] }],
      cities: [{ name: 'Елабуга', englishName: 'Yelabuga', ...POINT }],
    },
  }),
  'PUT /staff/dealerships': () => {
    const place = { name: randomUUID(), city: 'Тверь', address: 'Шоссе, 1', phone: '+7', ...POINT };
    const hours = { timeZone: 'Europe/Moscow', opensHour: 9, closesHour: 21 };
    return { body: { items: [{ ...place, ...hours, services: ['service'] }] } };
  },

  'GET /demo/sms': () => ({ query: { phone: newPhone() } }),
  'POST /demo/staff': () => ({ body: { phone: newPhone() } }),
  'POST /demo/clock': () => ({ body: { advanceSeconds: 0 } }),
  'POST /demo/portal': () => ({ body: { mode: 'up' } }),
};

/** A valid request to an endpoint, about the records of `makeEverything`. */
export function sampleFor(endpoint, records, server) {
  const [, segment] = /([^/]+)\/:/.exec(endpoint.path) ?? [];
  const names = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const known = PARAMS[segment]?.(records) ?? {};
  const sample = {
    params: Object.fromEntries(names.map(name => [name, known[name]])),
    query: {},
    ...(endpoint.body && { body: {} }),
    ...CONTENTS[nameOf(endpoint)]?.(records, server),
  };
  const isValid =
    names.every(name => sample.params[name]) &&
    Boolean(endpoint.upload) === 'file' in sample &&
    ['params', 'query', 'body'].every(
      part => endpoint[part]?.safeParse(sample[part]).success ?? true,
    );
  if (!isValid) throw new Error(`Add a valid request for ${nameOf(endpoint)} to samples.ts`);
  return sample;
}

/** JSON cannot be built this deep, so a value holds this mark until it has been serialised. */
export const DEEP = '<deeply nested>';
const DEPTH = 10_000;

export const toJson = value =>
  JSON.stringify(value)?.replace(`"${DEEP}"`, '['.repeat(DEPTH) + ']'.repeat(DEPTH));

const inUrl = value =>
  encodeURIComponent((typeof value === 'string' ? value : String(toJson(value))).toWellFormed());

export function addressOf({ path }, { params, query }) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map(one => `${name}=${inUrl(one)}`),
  );
  return `${path.replace(/:(\w+)/g, (_, name) => inUrl(params[name]))}?${pairs.join('&')}`;
}

export function send(caller, endpoint, request) {
  const { body, file, encode = bytes => bytes, headers } = request;
  const content = endpoint.body ? toJson(body) : file && encode(file);
  return caller.request(endpoint.method, addressOf(endpoint, request), content, {
    ...(endpoint.body && { 'content-type': 'application/json' }),
    ...headers,
  });
}
