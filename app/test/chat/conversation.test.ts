import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { fill, network, openApp, press, restartApp, screen, useServer } from '../support/app';
import { answer, ask, storedMessages, write } from '../support/chat';
import { PHOTO, willPick } from '../support/photos';
import { useSocketEmitter } from '../support/socketEmitter';

const server = useServer({ cars: 0 });
const path = 'chat/breakdown';
let client, expert;

beforeAll(async () => {
  expert = await server.newStaff();
});
beforeEach(async () => {
  client = await server.newUser();
});

/** The thread's texts that match, newest first. */
const shown = (pattern: RegExp) => screen.queryAllByText(pattern).map(text => text.props.children);

it('sends photos in order, with the text under the last', async () => {
  await openApp({ as: client, path });
  willPick(PHOTO, PHOTO);
  await press('Choose photos');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  await write('Here and here');

  const imageUrl = expect.stringMatching(/^\/photos\//);
  await waitFor(async () =>
    expect(await storedMessages(client)).toMatchObject([
      { text: '', imageUrl },
      { text: 'Here and here', imageUrl },
    ]),
  );
});

it('keeps a text that is too long in the field, and says by how much', async () => {
  await openApp({ as: client, path });
  await fill('Message', 'a'.repeat(2003));
  expect(await screen.findByText(/over the limit: 3/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('is readable offline after a restart, and leaves the phone on sign-out', async () => {
  await answer(expert, await ask(client, 'Secret question'), 'Secret answer');
  await openApp({ as: client, path });
  await screen.findByText('Secret question');

  network.goOffline();
  await write('Secret draft');
  await restartApp({ path });
  await screen.findByText('Secret question');
  expect(shown(/^Secret/)).toEqual(['Secret draft', 'Secret answer', 'Secret question']);

  network.goOnline();
  await press('Back');
  await press('Profile', 'tab');
  await press('Sign out');
  await press('Yes, sign out');
  await waitFor(async () => {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain('Secret');
  });
});

describe('over an unreliable socket', () => {
  const emitter = useSocketEmitter();

  it('fills a gap between events, and ignores an event that comes twice', async () => {
    const question = await ask(client, 'Line 1');
    await openApp({ as: client, path });
    await screen.findByText('Line 1');

    await answer(expert, question, 'Line 2');
    const message = await answer(expert, question, 'Line 3');
    emitter.latest.emit({ type: 'message.new', message });
    await screen.findByText('Line 3');
    emitter.latest.emit({ type: 'message.new', message });
    emitter.latest.emit({ type: 'message.new', message: await answer(expert, question, 'Line 4') });
    await screen.findByText('Line 4');
    expect(shown(/^Line/)).toEqual(['Line 4', 'Line 3', 'Line 2', 'Line 1']);
  });

  it('fetches what it missed once it reconnects', async () => {
    const question = await ask(client, 'Line 1');
    await openApp({ as: client, path });
    await screen.findByText('Line 1');

    await answer(expert, question, 'Line 2');
    emitter.latest.drop();
    await screen.findByText('Answered');
    await waitFor(() => expect(shown(/^Line/)).toEqual(['Line 2', 'Line 1']));
  });

  it('stores a message once when its reply is lost and the user retries', async () => {
    emitter.admits = false;
    await openApp({ as: client, path });
    await screen.findByText('Ask an expert');
    network.loseNextReply('POST /chat/messages');
    await write('Only once');
    await press('Retry');

    await screen.findByText('Waiting for an answer');
    await waitFor(() => expect(shown(/Only once|Sending/)).toEqual(['Only once']));
    expect(await storedMessages(client)).toHaveLength(1);
  });
});
