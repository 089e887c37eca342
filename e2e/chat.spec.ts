import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

test.use({ serverOptions: { cars: 20 } });

const AFTER_RESTART = { timeout: 60_000 };

const button = (page: Page, name: string) => page.getByRole('button', { name });
const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function write(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

/** The texts in the thread's bubbles, newest first. */
const lines = (page: Page) => page.getByRole('group').getByText(/^Line/);

test('a client asks with a photo, and an expert answers and closes', async ({
  openApp,
  server,
}) => {
  const expert = await openApp({ as: await server.newStaff(), path: 'staff', theme: 'dark' });
  await button(expert, 'Chats awaiting an answer').click();

  const client = await openApp({ as: await server.newUser(), path: 'chat' });
  await expect(button(client, 'Accident')).toBeVisible();
  await expectAccessible(client);
  await button(client, 'Accident').click();
  const choosing = client.waitForEvent('filechooser');
  await button(client, 'Choose photos').click();
  const buffer = await client.screenshot();
  await (await choosing).setFiles({ name: 'dent.png', mimeType: 'image/png', buffer });
  await expect(button(client, 'Remove photo 1')).toBeVisible();
  await write(client, 'Is this dent serious?');

  await expect(button(expert, 'Is this dent serious?')).toBeVisible();
  await expectAccessible(expert);
  await button(expert, 'Is this dent serious?').click();
  await expect(expert.getByRole('img', { name: 'Photo' })).toBeVisible();
  await field(expert).fill('Only the <b>bumper</b>.');
  await expect(client.getByText('The expert is typing')).toBeVisible();

  await button(client, 'Back').click();
  await button(expert, 'Send').click();
  await button(client, 'An expert has replied').click();
  await expect(client.getByRole('group', { name: 'Expert' })).toContainText(
    'Only the <b>bumper</b>.',
  );
  await expect(client.getByText('Answered').last()).toBeVisible();
  await expectAccessible(client);
  await expectAccessible(expert);

  await button(expert, 'Close chat').click();
  await expect(client.getByText('Have another question?')).toBeVisible();

  await client.goto(`${server.url}/app/profile/notifications`);
  await button(client, 'Send a test notification').click();
  await expect(client.getByRole('status')).toContainText('Test notification');
  await expectAccessible(client);
});

test('a server restart in mid-conversation loses and doubles nothing', async ({
  openApp,
  server,
}) => {
  const [user, staff] = [await server.newUser(), await server.newStaff()];
  const client = await openApp({ as: user, path: 'chat/breakdown' });
  await write(client, 'Line 1');
  await expect(client.getByText('Waiting for an answer').last()).toBeVisible();
  const [{ id: threadId }] = (await user.get('/chat/threads')).items;
  const expert = await openApp({ as: staff, path: `staff/chats/${threadId}` });
  await write(expert, 'Line 2');
  await expect(lines(client)).toHaveText(['Line 2', 'Line 1']);

  await field(client).fill('Line 4');
  await server.restart(async () => {
    await button(client, 'Send').click();
    await expect(button(client, 'Retry')).toBeVisible();
  });

  // Before either phone has had time to reconnect.
  await staff.post('/chat/messages', { threadId, clientId: 'missed', text: 'Line 3' });
  await expect(lines(client)).toHaveText(['Line 4', 'Line 3', 'Line 2', 'Line 1'], AFTER_RESTART);
  await expect(lines(expert)).toHaveText(['Line 3', 'Line 2', 'Line 1'], AFTER_RESTART);

  await client.reload();
  await button(client, 'Retry').click();
  await expect(lines(expert)).toHaveCount(4);
  await write(expert, 'Line 5');
  for (const page of [client, expert]) {
    await expect(lines(page)).toHaveText(['Line 5', 'Line 4', 'Line 3', 'Line 2', 'Line 1']);
  }
  expect((await user.get(`/chat/threads/${threadId}/messages`)).items).toHaveLength(5);
});
