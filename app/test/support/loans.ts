import axios from 'axios';

import { type Account, DEMO_CODE, type DemoServer } from './demoServer';

// The browser tests share this file.

/** Of the person whom the portal's stand-in verifies. */
export const PASSPORT_NUMBER = '738291';

const ANSWERS = {
  incomeRub: 180_000,
  employment: 'employed',
  employer: 'Northern Shipyard',
  downPaymentRub: 500_000,
  termMonths: 60,
  consents: ['personal_data', 'credit_bureau', 'e_signature'],
};

/** What the closing page posts to the app, after a choice on the stand-in's page. */
export async function portalMessage(url: string, choice = 'outcome=approve') {
  const { data: page } = await axios.get(`${url}&${choice}`, { adapter: 'http', proxy: false });
  const tags = [...page.matchAll(/<meta name="identity-(\w+)" content="([^"]*)">/g)];
  return Object.fromEntries(tags.map(([, name, value]) => [name, value]));
}

let carsPublished = 0;

/** A 2,000,000 car of its own for a test, with clear legal checks unless it is `unchecked`. */
export async function publishLoanCar(server: DemoServer, { unchecked = false } = {}) {
  const staff = await server.newStaff();
  const [dealership] = (await server.guest.get('/dealerships')).items;
  const car = await staff.post('/staff/cars', {
    make: 'Toyota',
    model: 'Camry',
    year: new Date().getFullYear() - 4,
    mileageKm: 60_000,
    priceRub: 2_000_000,
    body: 'sedan',
    fuel: 'petrol',
    transmission: 'automatic',
    colour: 'blue',
    dealershipId: dealership.id,
    vin: `XDML0ANCAR${String(++carsPublished).padStart(7, '0')}`,
    loanAvailable: true,
  });
  const check = async (answers: object) => {
    const { now: checkedAt } = await server.advanceClock(1);
    await staff.post(`/staff/history/${car.vin}`, { source: 'Registry', checkedAt, ...answers });
  };
  if (!unchecked) await check({ accidents: [], pledge: [], restriction: [], wanted: [] });
  return { car, staff, dealership, check };
}

const STAGES = ['started', 'verified', 'decided', 'selected', 'signed'] as const;

/** Takes an application as far as a stage through the API. */
export async function loanAt(
  stage: (typeof STAGES)[number],
  buyer: Account,
  carId: string,
  answers = {},
) {
  let loan = await buyer.post('/loans', { carId });
  const step = (path: string, body?: object) => buyer.post(`/loans/${loan.id}/${path}`, body);
  const steps = [
    async () => step('identity/complete', await portalMessage((await step('identity')).url)),
    () => step('submit', { ...ANSWERS, ...answers }),
    () => step('select', { offerId: loan.offers[0].id }),
    () => step('sign', { code: DEMO_CODE, contractSha256: loan.contract.sha256 }),
  ];
  for (const next of steps.slice(0, STAGES.indexOf(stage))) loan = await next();
  return loan;
}
