import type { Page } from '@playwright/test';

import { loanAt, publishLoanCar } from './support/cars';
import { expect, test } from './support/fixtures';

const NARROW = { language: 'ru', viewport: { width: 320, height: 568 } } as const;

/** Runs in the page: the words that are split over two lines, or stick out of a box around them. */
function spoiledWords() {
  const spoiled: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    if (text.parentElement!.closest('svg, [aria-hidden=true]')) continue;
    let edge = Infinity;
    for (let box = text.parentElement; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowX === 'auto') break;
      if (box.clientWidth > 0) edge = Math.min(edge, box.getBoundingClientRect().right);
    }
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = document.createRange();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [first, second] = range.getClientRects();
      if (first && (second || first.right > edge + 1)) spoiled.push(word);
    }
  }
  return spoiled;
}

async function expectWholeWords(page: Page, shown: string) {
  await expect(page.getByText(shown).first()).toBeAttached();
  await expect.poll(() => page.evaluate(spoiledWords)).toEqual([]);
}

test('a blocked car and its report break no Russian word', async ({ server, openApp }) => {
  const { car, check } = await publishLoanCar(server);
  await check({ restriction: [{ active: true }] });

  await expectWholeWords(await openApp({ ...NARROW, path: `cars/${car.id}` }), 'Без кредита');
  await expectWholeWords(await openApp({ ...NARROW, path: `cars/${car.id}/history` }), 'Розыск');
});

test('a loan, its handover and a garage break no word or VIN', async ({ server, openApp }) => {
  const { car, staff } = await publishLoanCar(server);
  const as = await server.newUser();
  const loan = await loanAt('signed', as, car.id);
  await as.post('/garage', { ...car, vin: 'WVWZZZ5NZMWM31395' });

  await expectWholeWords(await openApp({ ...NARROW, as, path: `loans/${loan.id}` }), 'Переплата');
  await expectWholeWords(await openApp({ ...NARROW, as, path: 'garage' }), 'WVW');
  await expectWholeWords(await openApp({ ...NARROW, as: staff, path: 'staff/handovers' }), car.vin);
});
