import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

const cardsOf = (page: Page) => page.getByTestId('car-card');

/** The list recycles its cards, so their order in the page is not their order on the screen. */
function shownCards(page: Page) {
  return cardsOf(page).evaluateAll(cards =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(card => ({ text: card.textContent, nodes: card.querySelectorAll('*').length + 1 })),
  );
}

const roubles = (amount: number) => `${amount.toLocaleString('en')}\u00A0₽`;

test('a guest filters, sorts and opens a car, and finds the list as they left it', async ({
  openApp,
  server,
}) => {
  const { items, total } = await server.guest.get('/cars?make=Toyota&yearMin=2012&sort=price_asc');
  const page = await openApp();
  await expect(cardsOf(page).first()).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: 'Make: Any' }).click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('toy');
  await page.getByRole('radio', { name: 'Toyota' }).click();
  await page.getByLabel('Year from').fill('2012');
  await expectAccessible(page);
  await page.getByRole('button', { name: `Show ${total} cars` }).click();
  await page.getByRole('button', { name: /^Sort/ }).click();
  await page.getByRole('radio', { name: 'Price: low to high' }).click();
  await expect
    .poll(async () => (await shownCards(page))[0]?.text)
    .toContain(roubles(items[0].priceRub));

  // With the server silent, the details can only come from the card.
  await page.route(`${server.url}/cars/${items[0].id}`, () => {});
  await cardsOf(page)
    .filter({ hasText: roubles(items[0].priceRub) })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: `Toyota ${items[0].model}` })).toBeVisible();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('img', { name: /photo 2 of/ })).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await expect(page.getByText(`${total} cars`)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Remove filter: Toyota' })).toBeVisible();
});

test('search understands Russian, and an empty result offers a reset', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ theme: 'dark' });
  const search = page.getByRole('searchbox');

  await search.fill('тойота камри');
  await expect(cardsOf(page).filter({ hasNotText: 'Toyota Camry' })).toHaveCount(0);
  await expect(cardsOf(page).first()).toContainText('Toyota Camry');
  await expectAccessible(page);

  await search.fill('no such car');
  await expect(page.getByText('No cars match')).toBeVisible();
  await page.getByRole('button', { name: 'Reset filters' }).click();
  await expect(search).toHaveValue('');
  await expect(page.getByText(`${(await server.guest.get('/cars')).total} cars`)).toBeVisible();
});

test('scrolling loads pages of light cards, retries a failed one, and keeps its place', async ({
  openApp,
  server,
}) => {
  const { items } = await server.guest.get('/cars?sort=price_desc&limit=45');
  const page = await openApp({ path: 'catalog?sort=price_desc' });
  await page.route(/cursor=/, route => route.abort(), { times: 1 });
  await cardsOf(page).first().hover();

  async function scrollUntil(target: ReturnType<Page['locator']>) {
    await expect(async () => {
      await page.mouse.wheel(0, 700);
      for (const card of await shownCards(page)) expect(card.nodes).toBeLessThanOrEqual(24);
      await expect(target).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  }

  const retry = page.getByRole('button', { name: 'Retry' });
  await scrollUntil(retry);
  await retry.click();
  const farCard = cardsOf(page)
    .filter({ hasText: roubles(items[44].priceRub) })
    .first();
  await scrollUntil(farCard);

  await farCard.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(farCard).toBeInViewport();
});
