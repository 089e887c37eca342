import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

const IN_KAZAN = {
  permissions: ['geolocation'],
  geolocation: { latitude: 55.79, longitude: 49.11 },
};

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('a driver calls a tow truck, and follows it as staff move it on', async ({
  openApp,
  server,
}) => {
  const account = await server.newUser();
  await account.patch('/me', { name: 'Stranded' });
  await account.post('/garage', { make: 'Kia', model: 'Rio', year: 2019, mileageKm: 84_000 });
  const driver = await openApp({ as: account, path: 'service', ...IN_KAZAN });
  await button(driver, 'Tow truck').click();
  await expect(driver.getByText('Pin at 55.79000, 49.11000')).toBeVisible();
  await driver.getByRole('textbox', { name: 'What happened' }).fill('Smoke under the bonnet');
  await expectAccessible(driver);
  await button(driver, 'Call a tow truck').click();
  await expect(heading(driver, 'We are finding a truck')).toBeVisible();
  await expectAccessible(driver);

  const staff = await openApp({ as: await server.newStaff(), path: 'staff', theme: 'dark' });
  await button(staff, /Tow requests/).click();
  const [{ id }] = (await account.get('/tows')).items;
  const card = staff.getByTestId(`tow-${id}`);
  await expect(card).toContainText('Kia Rio, 2019');
  await expect(card.getByRole('button', { name: /\+7 .*Stranded/ })).toBeVisible();
  await card.getByRole('button', { name: 'Show on map' }).click();
  await expectAccessible(staff);

  for (const [step, news] of [
    ['Assign a truck', 'The truck is on its way'],
    ['Mark arrived', 'The truck is here'],
    ['Mark done', 'Your car has been towed'],
  ]) {
    await card.getByRole('button', { name: step }).click();
    await button(staff, 'Yes').click();
    await expect(heading(driver, news)).toBeVisible();
  }
});

test('without a location, a driver places a pin, comes back to the request and cancels', async ({
  openApp,
  server,
}) => {
  const account = await server.newUser();
  await account.patch('/me', { city: 'Самара' });
  const page = await openApp({ as: account, path: 'service' });
  await button(page, 'Tow truck').click();
  await expect(page.getByText('No access to your location')).toBeVisible();
  await page.getByRole('textbox', { name: 'What happened' }).fill('Flat battery');
  await button(page, 'Call a tow truck').click();
  await expect(page.getByText('Place a pin or type the address')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('img', { name: 'Map for placing the pin' }).click();
  await button(page, 'Call a tow truck').click();
  await expect(heading(page, 'We are finding a truck')).toBeVisible();
  const [{ lat, lng }] = (await account.get('/tows')).items;
  expect([lat, lng]).toEqual([expect.closeTo(53.2, 2), expect.closeTo(50.11, 2)]);

  await button(page, 'Back').click();
  await button(page, 'Tow truck').click();
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(heading(page, 'The request is cancelled')).toBeVisible();
  await button(page, 'New request').click();
  await expect(button(page, /Cancelled/)).toBeVisible();
});

test('a guest finds restaurants nearby and in another city', async ({ openApp }) => {
  const page = await openApp({ path: 'service', ...IN_KAZAN });
  await button(page, 'Restaurants with parking').click();
  await expect(heading(page, 'Near you')).toBeVisible();
  const nearest = button(page, /Parking \d+\sm away/).first();
  await nearest.click();
  await expect(page.getByText(/Казань, /)).toBeVisible();
  await expect(page.getByText(/Fictional places/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('новосиб');
  await button(page, 'Novosibirsk').click();
  await nearest.click();
  await expect(page.getByText(/Новосибирск, /)).toBeVisible();
  await button(page, 'Near me').click();
  await expect(heading(page, 'Near you')).toBeVisible();
});

test("without a location, restaurants centre on the user's city", async ({ openApp, server }) => {
  const account = await server.newUser();
  await account.patch('/me', { city: 'Омск' });
  const page = await openApp({ as: account, path: 'road/restaurants', language: 'ru' });
  await expect(heading(page, 'Омск')).toBeVisible();
  await button(page, /Парковка в/)
    .first()
    .click();
  await expect(page.getByText(/Омск, /)).toBeVisible();
  await expectAccessible(page);
});

test('a guest reads the FAQ from Profile', async ({ openApp }) => {
  const page = await openApp({ path: 'profile' });
  await button(page, 'Services and FAQ').click();
  await button(page, 'How do I call a tow truck?').click();
  await expect(page.getByText(/you can cancel until the truck arrives/)).toBeVisible();
  await expectAccessible(page);
});
