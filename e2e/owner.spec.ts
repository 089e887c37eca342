import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

const {
  advanceToAnHourBefore,
  bookSoon,
  RIO,
  sellFive,
}: typeof import('../app/test/support/owner') = createRequire(import.meta.url)(
  '../app/test/support/owner',
);

// These journeys move the clock, so they keep a server to themselves.
test.use({ serverOptions: { cars: 40 } });

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const pick = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const see = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();

async function choose(page: Page, field: string, option: string | RegExp) {
  await press(page, new RegExp(`^${field}:`));
  await pick(page, option);
}

/** Returns the day. */
async function bookNoonNextWeek(page: Page) {
  const date = page.getByLabel('Date').filter({ visible: true });
  const nextWeek = Date.parse(await date.inputValue()) + 7 * 24 * 60 * 60 * 1000;
  const day = new Date(nextWeek).toISOString().slice(0, 10);
  await date.fill(day);
  await expect(page.getByRole('radio', { name: '09:00' })).toBeVisible();
  await pick(page, '12:00');
  await expectAccessible(page);
  await press(page, 'Confirm booking');
  return day;
}

test('a car is valued, inspected, offered for and sold', async ({ openApp, server }) => {
  const year = new Date().getUTCFullYear() - 5;
  await sellFive(server, { ...RIO, model: 'Unlisted', year });
  const seller = await openApp({ as: await server.newUser(), path: 'sell' });
  await choose(seller, 'Make', 'Kia');
  await press(seller, /^Model:/);
  await seller.getByRole('dialog').getByLabel('Search').fill('Unlisted');
  await pick(seller, 'Use “Unlisted”');
  await fill(seller, 'Year', String(year));
  await expectAccessible(seller);
  await press(seller, 'Continue');

  await fill(seller, 'Mileage', '100000');
  await fill(seller, 'Number of owners', '2');
  await pick(seller, '4');
  await pick(seller, 'Yes');
  await expectAccessible(seller);
  await press(seller, 'Continue');

  const chooser = seller.waitForEvent('filechooser');
  await press(seller, 'Choose photos');
  const buffer = await seller.screenshot();
  await (await chooser).setFiles({ name: 'car.png', mimeType: 'image/png', buffer });
  await expect(seller.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await press(seller, 'Get estimate');
  await see(seller, '771,900 – 888,100 ₽');
  await expectAccessible(seller);

  await press(seller, 'Book diagnostic');
  await choose(seller, 'Dealership', /Москва Юг/);
  await bookNoonNextWeek(seller);
  await see(seller, 'Diagnostic booked');

  const staff = await openApp({ as: await server.newStaff(), path: 'staff' });
  await press(staff, /Awaiting an offer/);
  await pick(staff, 'Diagnostic booked');
  await expectAccessible(staff);
  await press(staff, /Kia Unlisted/);
  await expect(staff.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await press(staff, 'Mark inspected');
  await press(staff, 'Yes, inspected');
  for (const kind of ['Buyout', 'Trade-in']) {
    await pick(staff, kind);
    await fill(staff, 'Amount', '800000');
    await press(staff, 'Send offer');
    await expect(staff.getByRole('group', { name: kind })).toContainText('800,000');
  }
  await expectAccessible(staff);

  const buyout = seller.getByRole('group', { name: 'Buyout' });
  const tradeIn = seller.getByRole('group', { name: 'Trade-in' });
  await expect(tradeIn).toBeVisible();
  await expectAccessible(seller);
  await tradeIn.getByRole('button', { name: 'Accept' }).click();
  await press(seller, 'Yes, accept');
  await expect(buyout).toContainText('Declined');
  await see(seller, 'What happens next');
  await press(seller, 'Browse cars');
  await expect(seller).toHaveURL(/catalog/);

  await staff.reload();
  await press(staff, 'Close request');
  await press(staff, 'Yes, close it');
  await see(staff, 'Closed');
});

test('a service is booked for a new car, and enters its history', async ({ openApp, server }) => {
  const vin = 'WVGZZZ5NZJM131395';
  const owner = await openApp({ as: await server.newUser(), path: 'service' });
  await expectAccessible(owner);
  await press(owner, /Suspension repair/);
  await press(owner, 'Add a car');
  await choose(owner, 'Make', 'Kia');
  await choose(owner, 'Model', 'Rio');
  await fill(owner, 'Year', '2019');
  await fill(owner, 'Mileage', '84000');
  await fill(owner, 'VIN', vin);
  await expectAccessible(owner);
  await press(owner, 'Save');
  await see(owner, 'Kia Rio, 2019');
  await choose(owner, 'Dealership', /Владивосток/);
  const day = await bookNoonNextWeek(owner);
  await see(owner, /12:00–15:00/);
  await expectAccessible(owner);

  const manager = await server.newStaff();
  const staff = await openApp({ as: manager, path: 'staff/bookings' });
  await choose(staff, 'Dealership', /Владивосток/);
  await staff.getByLabel('Date').fill(day);
  await press(staff, 'Confirm');
  await see(owner, 'Confirmed');
  await press(staff, 'Mark done');
  await fill(staff, 'Mileage', '85500');
  await expectAccessible(staff);
  await press(staff, 'Add to history');
  await see(staff, 'Done');
  const { report } = await manager.get(`/staff/history/${vin}`);
  expect(report.serviceRecords).toMatchObject([{ mileageKm: 85_500, work: 'Ремонт подвески' }]);
});

test('a viewing is booked and cancelled; a reserved car has none', async ({ openApp, server }) => {
  const { items } = await server.guest.get('/cars');
  const car = items.find(({ status, lotId }) => status === 'available' && !lotId);
  const buyer = await openApp({ as: await server.newUser(), path: `cars/${car.id}` });
  await press(buyer, 'Book viewing');
  await bookNoonNextWeek(buyer);
  await press(buyer, 'Cancel booking');
  await press(buyer, 'Yes, cancel it');
  await see(buyer, 'Cancelled');

  await (await server.newStaff()).patch(`/staff/cars/${car.id}`, { status: 'reserved' });
  const guest = await openApp({ path: `cars/${car.id}` });
  await expect(guest.getByRole('button', { name: 'Book viewing' })).toBeDisabled();
});

test('a close booking holds its car until staff cancel it', async ({ openApp, server }) => {
  const as = await server.newUser();
  const car = await as.post('/garage', RIO);
  const { slotStart } = await bookSoon(server, as, { kind: 'service', carRef: car.id });
  await advanceToAnHourBefore(server, slotStart);
  const owner = await openApp({ as, path: 'profile' });
  await press(owner, 'My bookings');
  await press(owner, 'Cancel booking');
  await see(owner, /too late to cancel/);
  await expectAccessible(owner);

  await owner.goBack();
  await press(owner, 'My cars');
  await press(owner, /Kia Rio/);
  await press(owner, 'Delete car');
  await press(owner, 'Delete');
  await see(owner, /has an active booking/);

  const staff = await openApp({ as: await server.newStaff(), path: 'staff' });
  await press(staff, /Bookings today/);
  await press(staff, 'Cancel');
  await press(staff, 'Yes, cancel it');
  await see(staff, 'Cancelled');

  await press(owner, 'Delete car');
  await press(owner, 'Delete');
  await see(owner, 'No cars yet');
  await expectAccessible(owner);
});
