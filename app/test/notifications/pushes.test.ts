import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { fireEvent, waitFor } from '@testing-library/react-native';

import { network, openApp, press, screen, useServer } from '../support/app';
import { answer, ask } from '../support/chat';

const server = useServer({ cars: 5 });
const system = jest.mocked(notifee);
let client, expert, question;

beforeAll(async () => {
  expert = await server.newStaff();
});
beforeEach(async () => {
  system.displayNotification.mockClear();
  client = await server.newUser();
  question = await ask(client, 'It knocks');
});

const displayed = () => system.displayNotification.mock.calls.map(([notification]) => notification);
const inboxEmptied = () =>
  waitFor(async () => expect((await client.get('/notifications')).items).toEqual([]));

it('shows a push that waited in the inbox once, and a tap opens its subject', async () => {
  await answer(expert, question, 'Come in');
  await openApp({ as: client, path: 'profile' });
  await inboxEmptied();
  expect(displayed()).toMatchObject([{ title: 'An expert has replied', body: 'Breakdown' }]);

  const [hear] = system.onForegroundEvent.mock.lastCall;
  hear({ type: EventType.PRESS, detail: { notification: displayed()[0] } });
  expect(await screen.findByText('It knocks')).toBeVisible();
});

it('reads the inbox again after a spell offline', async () => {
  await openApp({ as: client, path: 'profile' });
  await waitFor(() => expect(network.requestsTo('GET /notifications')).toHaveLength(2));
  network.goOffline();
  await answer(expert, question, 'Come in');
  network.goOnline();
  await waitFor(() => expect(displayed()).toHaveLength(1));
});

it('opens the car when a saved-search push starts the app', async () => {
  const [car] = (await server.guest.get('/cars')).items;
  const content = { topic: 'searches', searchId: car.id, carId: car.id, carName: '', count: 1 };
  system.getInitialNotification.mockResolvedValueOnce({
    notification: { data: { content: JSON.stringify(content) } },
    pressAction: { id: 'default' },
  });
  await openApp({ as: client });
  expect(await screen.findByText(car.vin)).toBeVisible();
});

it('does not announce a reply in the thread that is on screen', async () => {
  await openApp({ as: client, path: 'chat/breakdown' });
  await screen.findByText('It knocks');
  await answer(expert, question, 'Come in');
  await screen.findByText('Come in');
  await inboxEmptied();
  expect(displayed()).toEqual([]);
});

it('saves a switch, and shows the test in a banner where the phone forbids notifications', async () => {
  await openApp({ as: client, path: 'profile' });
  await press('Notification settings');
  fireEvent(await screen.findByLabelText('Chat replies'), 'valueChange', false);
  await waitFor(async () =>
    expect(await client.get('/notifications/settings')).toMatchObject({ chat: false, tows: true }),
  );

  await press('Send a test notification');
  await waitFor(() => expect(displayed()).toMatchObject([{ title: 'Test notification' }]));

  system.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await press('Send a test notification');
  expect(await screen.findByText('Test notification')).toBeVisible();
});
