import { expect, expectAccessible, hasAllCode, signInWith, test } from './support/fixtures';

test('a guest signs in, gives a name, reloads and signs out', async ({ openApp, server }) => {
  const page = await openApp({ path: 'profile' });
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expectAccessible(page);
  await signInWith(page, server.newPhone());

  await page.getByRole('button', { name: 'Add your name' }).click();
  await expect(page).toHaveURL(/\/app\/profile\/edit$/);
  await page.reload();
  await page.getByRole('textbox', { name: 'Name' }).fill('Анна');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Анна' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('language and theme follow the device until the user chooses', async ({ openApp, server }) => {
  const as = await server.newStaff();
  const page = await openApp({ as, path: 'profile', language: 'ru', theme: 'dark' });
  await expect(page.getByRole('button', { name: 'Режим сотрудника' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Язык' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.reload();
  await page.getByRole('button', { name: 'Staff mode' }).click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  await expectAccessible(page);
});

test('offline, a save keeps what was typed and waits for a retry', async ({ openApp, server }) => {
  const user = await server.newUser();
  const page = await openApp({ as: user, path: 'profile' });
  await expect(page.getByRole('button', { name: 'Add your name' })).toBeVisible();
  await hasAllCode(page);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Анна');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  expect(await user.get('/me')).toMatchObject({ name: null });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Анна' })).toBeVisible();
});

test('the last catalog page is there when the app starts offline', async ({ openApp }) => {
  const page = await openApp();
  const firstCard = page.getByTestId('car-card').first();
  await expect(firstCard).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('offline-cache')?.includes('priceRub'));
  const price = await firstCard.getByText(/^[\d,]+\s₽$/).innerText();

  // A phone has the app installed. A browser must still fetch it, so only the app is told.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(/\/cars\?/, route => route.abort());
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(firstCard).toContainText(price);
  await expectAccessible(page);
});

test("a guest's action goes on after Sign-in, even at the second try", async ({
  openApp,
  server,
}) => {
  const { items } = await server.guest.get('/cars?loanAvailable=true');
  const car = items.find(({ loanBlock }) => loanBlock === null);
  const page = await openApp({ path: `cars/${car.id}` });
  await page.getByRole('button', { name: 'Apply for loan' }).click();
  await expect(page).toHaveURL(/\/sign-in$/);
  await page.goBack();
  await page.getByRole('button', { name: 'Apply for loan' }).click();
  await signInWith(page, server.newPhone());
  await expect(page).toHaveURL(/\/loans\//);
});
