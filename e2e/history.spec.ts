import { SHOWCASE_CARS } from '../server/src/demo/seed/showcase';
import { expect, expectAccessible, test } from './support/fixtures';

const VERDICTS = [
  { verdict: 'clean', language: 'en', theme: 'light', says: 'No accidents recorded' },
  {
    verdict: 'attention',
    language: 'en',
    theme: 'dark',
    says: '2 accidents, a mileage rollback and taxi use',
  },
  { verdict: 'blocked', language: 'ru', theme: 'light', says: 'Действует залог, поэтому' },
  { verdict: 'incomplete', language: 'ru', theme: 'dark', says: 'Нет свежих данных о залогах' },
] as const;

for (const { verdict, language, theme, says } of VERDICTS) {
  test(`a guest reads a history that is ${verdict}`, async ({ openApp }) => {
    const page = await openApp({ path: `cars/${SHOWCASE_CARS[verdict].id}`, language, theme });
    const block = page.getByTestId('history-overview');
    await expect(block).toContainText(says);
    await expectAccessible(page);

    await block.getByRole('button', { name: /^(Mileage|Пробег)/ }).click();
    await expect(page.getByTestId('history-mileage')).toBeInViewport();
    await expectAccessible(page);
  });
}

test('a guest shares the report as a PDF', async ({ openApp }) => {
  const { id, vin } = SHOWCASE_CARS.attention;
  const page = await openApp({ path: `cars/${id}/history` });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as PDF' }).click();
  expect((await download).suggestedFilename()).toBe(`history-${vin}.pdf`);
});

test('staff record a check and a pledge, lift the pledge and retract that', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await server.newStaff(), path: 'staff' });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const confirm = (name: string) => page.getByRole('dialog').getByRole('button', { name }).click();
  const overview = page.getByTestId('history-overview');

  await button('History checks').click();
  await page.getByRole('textbox', { name: 'VIN or frame number' }).fill('xdm history dsk 0001');
  await expectAccessible(page);
  await button('Open').click();
  await expect(overview).toContainText('Not fully checked');

  await button('Add a record').click();
  await button('Save').click();
  await expect(page.getByText('This is required')).toBeVisible();
  for (const name of ['Accidents', 'Pledges', 'Restrictions', 'Wanted list']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expectAccessible(page);
  await button('Save').click();
  await expect(overview).toContainText('Clean history');

  await button('Add a record').click();
  await page.getByRole('button', { name: /What to record/ }).click();
  await page.getByRole('radio', { name: 'A pledge' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2099-01-01');
  await button('Save').click();
  await expect(page.getByText('This date has not come yet')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2025-05-05');
  await button('Save').click();
  await expect(overview).toContainText('This car has an active pledge');
  await expectAccessible(page);

  await button('Mark as lifted').click();
  await confirm('Mark as lifted');
  await expect(overview).toContainText('None active, 1 lifted');

  await button('Retract').first().click();
  await confirm('Retract');
  await expect(overview).toContainText('This car has an active pledge');
});
