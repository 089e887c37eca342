import { publishLoanCar } from './support/cars';
import { expect, expectAccessible, signInWith, test } from './support/fixtures';

test('a guest saves a search, gets its banner, and manages it in Profile', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ path: 'catalog?make=Toyota&priceMax=2000000&sort=price_asc' });
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await button('Save search').click();
  await signInWith(page, server.newPhone());
  await expect(page.getByText(/^Search saved/)).toBeVisible();
  await button('Remove filter: Toyota').click();

  const { car } = await publishLoanCar(server);
  await button(/New in your saved search/).click();
  await expect(page).toHaveURL(new RegExp(`/cars/${car.id}$`));
  await button('Back').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button('Saved searches').click();
  await button('Show cars').click();
  await expect(button('Remove filter: Toyota')).toBeVisible();
  await expect(button('Sort: Price: low to high')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button('Saved searches').click();
  const alerts = page.getByRole('switch', { name: 'Alerts' });
  await alerts.click();
  await expect(alerts).not.toBeChecked();
  await page.reload();
  await expect(alerts).not.toBeChecked();
  await expectAccessible(page);

  await button('Delete').click();
  await button('Delete search').click();
  await expect(page.getByText('No saved searches')).toBeVisible();
});
