import notifee, { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';

import { openApp, press, screen, useServer } from '../support/app';
import { publishLoanCar } from '../support/loans';

const server = useServer({ cars: 0 });
const system = jest.mocked(notifee);

it('2. pushes a newly published car that matches a saved search, and a tap opens it', async () => {
  await openApp({ as: await server.newUser(), path: 'catalog?make=Toyota&priceMax=2000000' });
  await press('Save search');
  await screen.findByText(/^Search saved/);

  const { car } = await publishLoanCar(server);
  await waitFor(() => expect(system.displayNotification).toHaveBeenCalledTimes(1));
  const [notification] = system.displayNotification.mock.lastCall;
  expect(notification).toMatchObject({ title: 'New in your saved search', body: 'Toyota Camry' });

  const [hear] = system.onForegroundEvent.mock.lastCall;
  hear({ type: EventType.PRESS, detail: { notification } });
  expect(await screen.findByText(car.vin)).toBeVisible();
});
