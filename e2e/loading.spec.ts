import type { Page } from '@playwright/test';

import { expect, hasAllCode, LATER_CODE, test } from './support/fixtures';

// A server of its own, where no other file's car without photos comes first.
test.use({ serverOptions: { cars: 30 } });

const firstCard = (page: Page) => page.getByTestId('car-card').first();
const retry = (page: Page) => page.getByRole('button', { name: 'Retry' });
const carHistory = (page: Page) => page.getByRole('heading', { name: 'History', exact: true });

/** Starts the app again, and gives it only the first screen's code. */
async function withholdLaterCode(page: Page) {
  await page.route(LATER_CODE, route => route.abort());
  await page.reload();
  await expect(firstCard(page)).toBeVisible();
}

test('screens and sheets that are first opened offline still open', async ({ openApp }) => {
  const page = await openApp();
  await hasAllCode(page);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByLabel('Year from')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await firstCard(page).click();
  await expect(page.getByRole('button', { name: 'Next photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText('Ask our experts about')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
});

test('a screen whose code did not arrive opens on a retry', async ({ openApp }) => {
  const page = await openApp();
  await withholdLaterCode(page);
  await page.context().setOffline(true);
  await page.unroute(LATER_CODE);
  await firstCard(page).click();
  await retry(page).click();
  await expect(retry(page)).toBeVisible();

  await page.context().setOffline(false);
  await retry(page).click();
  await expect(carHistory(page)).toBeVisible();
});

test('a tap on a screen whose code the server no longer has reloads into it', async ({
  openApp,
}) => {
  const page = await openApp();
  await withholdLaterCode(page);
  // Only a fresh page knows where a new build keeps its code.
  await page.route(/\/app\/cars\//, async route => {
    if (route.request().isNavigationRequest()) await page.unroute(LATER_CODE);
    await route.continue();
  });

  await firstCard(page).click();
  await expect(carHistory(page)).toBeVisible();
});
