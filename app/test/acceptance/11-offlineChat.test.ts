import { waitFor } from '@testing-library/react-native';

import { network, openApp, press, restartApp, screen, useServer } from '../support/app';
import { storedMessages, write } from '../support/chat';

const server = useServer({ cars: 0 });

it('11. shows a message written in airplane mode as "not sent", until the user retries', async () => {
  const client = await server.newUser();
  network.goOffline();
  await openApp({ as: client });
  await press('Chat', 'tab');
  await press(/Breakdown/);
  await write('It will not start');

  expect(await screen.findByRole('alert', { name: 'Not sent' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();

  // Neither the network's return nor a restart sends it, or loses it.
  network.goOnline();
  await restartApp({ path: 'chat/breakdown' });
  expect(await screen.findByText('It will not start')).toBeVisible();
  expect(await storedMessages(client)).toEqual([]);

  await press('Retry');
  await screen.findByText('Waiting for an answer');
  await waitFor(() => expect(screen.queryByText(/Not sent|Sending/)).toBeNull());
  expect(await screen.findAllByText('It will not start')).toHaveLength(1);
  expect(await storedMessages(client)).toMatchObject([{ text: 'It will not start' }]);
});
