import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { loanAt, publishLoanCar } from './support/cars';
import { expect, expectAccessible, signInWith, test } from './support/fixtures';

const MAX_TAPS = 14;

const button = (within, name) => within.getByRole('button', { name });
const heading = (within, name) => within.getByRole('heading', { name });
const portalOf = page => page.frameLocator('iframe');

for (const theme of ['light', 'dark'] as const) {
  test(`a buyer goes from a car to a signed contract in at most ${MAX_TAPS} taps (${theme})`, async ({
    server,
    openApp,
  }) => {
    const { car, dealership } = await publishLoanCar(server);
    const page = await openApp({ as: await server.newUser(), path: `cars/${car.id}`, theme });
    let taps = 0;
    const tap = control => (taps++, control.click());
    async function type(name, text) {
      const field = page.getByRole('textbox', { name, exact: true });
      await tap(field);
      await field.fill(text);
    }
    async function arriveAt(within, name) {
      await expect(heading(within, name)).toBeVisible();
      await expectAccessible(page);
    }

    await type('Down payment', '500000');
    await arriveAt(page, 'Loan calculator');
    await tap(button(page, 'Apply for loan'));

    await arriveAt(page, 'Confirm who you are');
    await tap(button(page, 'Sign in with Gosuslugi'));
    await arriveAt(portalOf(page), 'Share your details?');
    await tap(portalOf(page).getByRole('link', { name: 'Approve' }));

    await arriveAt(page, 'Your application');
    await type('Monthly income', '180000');
    await type('Employer', 'Northern Shipyard');
    for (const consent of await page.getByRole('checkbox').all()) await tap(consent);
    await tap(button(page, 'Get offers'));

    await arriveAt(page, 'You are approved');
    await tap(button(page, 'Choose: Банк Северный маяк'));

    await arriveAt(page, 'Check and sign');
    await type('Enter the SMS code to sign', '123456');

    await arriveAt(page, 'Contract signed');
    expect(taps).toBeLessThanOrEqual(MAX_TAPS);
    for (const fact of [dealership.name, '33,367 ₽ a month']) {
      await expect(page.getByText(fact).filter({ visible: true })).not.toHaveCount(0);
    }
    await button(page, 'Done').click();
    await expect(button(page, 'View your loan')).toBeVisible();
  });
}

test('Space ticks a consent and picks an employment', async ({ server, openApp }) => {
  const { car } = await publishLoanCar(server);
  const buyer = await server.newUser();
  const loan = await loanAt('verified', buyer, car.id);
  const page = await openApp({ as: buyer, path: `loans/${loan.id}/apply` });

  for (const control of [
    page.getByRole('radio', { name: 'Retired' }),
    page.getByRole('checkbox').first(),
  ]) {
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('the portal asks each buyer who they are, and its outage is explained', async ({
  server,
  openApp,
}) => {
  const { car } = await publishLoanCar(server);
  const first = await server.newUser();
  const page = await openApp({ as: first, path: `cars/${car.id}` });
  await button(page, 'Apply for loan').click();
  await button(page, 'Sign in with Gosuslugi').click();
  await portalOf(page).getByRole('link', { name: 'Approve' }).click();
  await expect(page.getByText('Соколова Анна Сергеевна')).toBeVisible();

  await page.goto(`${server.url}/app/profile`);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.goto(`${server.url}/app/cars/${car.id}`);
  await button(page, 'Apply for loan').click();
  await signInWith(page, server.newPhone());
  await button(page, 'Sign in with Gosuslugi').click();
  await expect(heading(portalOf(page), 'Share your details?')).toBeVisible();

  await server.guest.post('/demo/portal', { mode: 'down' });
  try {
    await portalOf(page).getByRole('link', { name: 'Approve' }).click();
    await expect(page.getByText('Identity service unavailable, try later')).toBeVisible();
  } finally {
    await server.guest.post('/demo/portal', { mode: 'up' });
  }
});

test('a buyer reads the schedule, the terms and the PDF, and staff hand the car over', async ({
  server,
  openApp,
}) => {
  const { car, staff } = await publishLoanCar(server);
  const buyer = await server.newUser();
  const loan = await loanAt('signed', buyer, car.id);
  const page = await openApp({ as: buyer, path: `loans/${loan.id}` });

  const download = page.waitForEvent('download');
  await button(page, 'Contract (PDF)').click();
  const pdf = await readFile(await (await download).path());
  expect(createHash('sha256').update(pdf).digest('hex')).toBe(loan.contract.sha256);
  await expectAccessible(page);

  await button(page, 'All contract terms').click();
  await expect(heading(page, /^16\. /)).toBeAttached();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Payment schedule').click();
  await expect(heading(page, '60 payments')).toBeVisible();
  await expectAccessible(page);

  const desk = await openApp({ as: staff, path: 'staff/handovers' });
  const card = desk.getByTestId(`handover-${loan.id}`);
  await expect(card).toContainText('Соколова Анна Сергеевна');
  await expectAccessible(desk);
  await button(card, 'Hand over').click();
  await button(desk.getByRole('dialog'), 'Hand over').click();
  await expect(card).toBeHidden();

  await page.goto(`${server.url}/app/loans`);
  await expect(page.getByText('Car handed over')).toBeVisible();
});
