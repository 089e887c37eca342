import type { Page } from '@playwright/test';

import { publishLoanCar } from './support/cars';
import { expect, expectAccessible, signInWith, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function placeBid(page: Page) {
  await button(page, 'Place bid').click();
  await button(page, 'Confirm bid').click();
  await expect(page.getByText('Your bid is the highest')).toBeVisible();
}

test('staff open a lot, two bidders see each other’s bids, and the winner collects', async ({
  openApp,
  server,
}) => {
  const { car } = await publishLoanCar(server);
  const desk = await openApp({ as: await server.newStaff(), path: `staff/stock/${car.id}` });
  await button(desk, 'Put up for auction').click();
  await desk.getByRole('textbox', { name: 'Starting price' }).fill('1230000');
  await desk.getByRole('radio', { name: /^5\smin/ }).click();
  await expectAccessible(desk);
  await button(desk, 'Open the lot').click();
  await expect(desk.getByText('The lot is open')).toBeVisible();

  const first = await openApp({ as: await server.newUser(), theme: 'dark' });
  await button(first, 'Auctions').click();
  await expectAccessible(first);
  await button(first, /1,230,000/).click();

  const phone = server.newPhone();
  const second = await openApp({ path: `cars/${car.id}` });
  await button(second, 'Go to auction').click();
  await signInWith(second, phone);
  await expect(second.getByText('At least 1,240,000 ₽')).toBeVisible();

  await placeBid(first);
  await expect(second.getByText('At least 1,250,000 ₽')).toBeVisible();
  await placeBid(second);
  await expect(first.getByText('Someone has topped your bid of 1,240,000 ₽')).toBeVisible();
  await expectAccessible(first);
  await expectAccessible(second);

  await server.advanceClock(360);
  await expect(second.getByText('You won this car')).toBeVisible();
  await expect(first.getByText('Another bidder won this car.')).toBeVisible();

  await expect(button(desk, new RegExp(`${phone.slice(-2)}.*Client`))).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Mark collected').click();
  await button(desk, 'Yes, it is sold').click();
  await expect(second.getByText('You bought this car')).toBeVisible();
});
