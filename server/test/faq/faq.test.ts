import { expect, it } from 'vitest';

import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const read = async () => (await ok(server.guest.get('/faq'))).items;

it('shows a guest every demo answer in both languages', async () => {
  const items = await read();
  expect(items.length).toBeGreaterThan(10);
  for (const { title, body, englishTitle, englishBody } of items) {
    for (const russian of [title, body]) expect(russian).toMatch(/[а-я]/);
    for (const english of [englishTitle, englishBody]) expect(english).toMatch(/^[^а-я]+$/);
  }
});

it('replaces the list in the order given, translated or not', async () => {
  const staff = await server.signInStaff();
  const items = [
    { title: 'Я', body: 'Первый' },
    { title: 'А', body: 'Второй', englishTitle: 'A', englishBody: 'Second' },
  ];
  await ok(staff.put('/staff/faq', { items }));
  expect(await read()).toMatchObject([
    { ...items[0], englishTitle: null, order: 0 },
    { ...items[1], order: 1 },
  ]);
});

it('keeps the list when the new one is wrong, empty or from a client', async () => {
  const [staff, client, before] = [await server.signInStaff(), await server.signIn(), await read()];
  const good = { title: 'Вопрос', body: 'Ответ' };
  const { body } = await staff.put('/staff/faq', { items: [good, { title: 'Вопрос' }] });
  expect(body.error.fields).toEqual({ 'items.1.body': 'required' });
  expect(await outcome(staff.put('/staff/faq', { items: [] }))).toBe('400 invalid_input');
  expect(await outcome(client.put('/staff/faq', { items: [good] }))).toBe('403 forbidden');
  expect(await read()).toEqual(before);
});
