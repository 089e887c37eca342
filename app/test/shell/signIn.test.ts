import { fireEvent, waitFor } from '@testing-library/react-native';

import { keychain } from '../../src/services/device/keychain';
import {
  fill,
  network,
  openApp,
  press,
  restartApp,
  screen,
  signInWith,
  useServer,
} from '../support/app';

const server = useServer();

async function reachCodeStep(phone = server.newPhone()) {
  await openApp({ path: 'sign-in' });
  await fill('Phone number', phone);
  await press('Get code');
  return screen.findByLabelText('SMS code');
}

describe('signing in', () => {
  it('returns to the screen that asked, and lasts through a restart', async () => {
    await openApp({ path: 'profile' });
    await press('Sign in');
    await signInWith('8 (916) 123-45-67');
    await screen.findByText('+7 916 123-45-67');

    await restartApp({ path: 'profile' });
    expect(await screen.findByText('+7 916 123-45-67')).toBeOnTheScreen();
  });

  it('carries on to the screen that a guest opened', async () => {
    await openApp({ path: 'profile/edit' });
    await signInWith(server.newPhone());
    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('refuses a number that is not a mobile, without asking the server', async () => {
    await openApp({ path: 'sign-in' });
    await fill('Phone number', '12345');
    await press('Get code');
    await screen.findByText(/^Enter a mobile number/);
    expect(network.requestsTo('POST /auth/sms/request')).toEqual([]);
  });

  it('shows a wrong code beside the field, and then takes the right one', async () => {
    await reachCodeStep();
    await fill('SMS code', '654321');
    await screen.findByText(/^Wrong code/);
    await fill('SMS code', '123456');
    await waitFor(async () => expect(await keychain.read()).toContain('refreshToken'));
  });

  it('sends one request when autofill delivers the code four times', async () => {
    const field = await reachCodeStep();
    for (let delivery = 0; delivery < 4; delivery++) fireEvent.changeText(field, '123456');
    await waitFor(async () => expect(await keychain.read()).not.toBeNull());
    expect(network.requestsTo('POST /auth/sms/verify')).toHaveLength(1);
  });

  it("offers a new code only once the wait is over by the server's clock", async () => {
    await reachCodeStep();
    expect(screen.getByText(/^You can ask for a new code in/)).toBeOnTheScreen();
    await server.advanceClock(301);
    await fill('SMS code', '123456');
    await screen.findByText(/^This code is no longer valid/);

    await press('Send a new code');
    await screen.findByText('We sent a new code');
    await fill('SMS code', '123456');
    await waitFor(async () => expect(await keychain.read()).not.toBeNull());
  });

  it('keeps the code that was sent when the user checks the number and leaves it', async () => {
    await reachCodeStep();
    await press('Change number');
    await press('Get code');
    await screen.findByLabelText('SMS code');
    expect(network.requestsTo('POST /auth/sms/request')).toHaveLength(1);
  });

  it('takes a code that was sent just before the app was closed', async () => {
    const phone = server.newPhone();
    await server.guest.post('/auth/sms/request', { phone });
    await openApp({ path: 'profile/edit' });
    await signInWith(phone);
    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('sends the user to Sign-in once the server has ended the session', async () => {
    const user = await server.newUser();
    await user.post('/auth/sign-out', { refreshToken: user.session.refreshToken });
    await openApp({ as: user, path: 'profile' });
    await screen.findByLabelText('Phone number');
    expect(await keychain.read()).toBeNull();
  });
});

describe('the profile', () => {
  async function openDetails() {
    const user = await server.newUser();
    await openApp({ as: user, path: 'profile' });
    await press(/Add your name/);
    await fill('Name', 'Анна');
    return user;
  }

  it('shows a saved name and city', async () => {
    const user = await openDetails();
    await press(/^City/);
    await press('Kazan', 'radio');
    await press('Save');
    await screen.findByText(/ · Kazan$/);
    expect(await user.get('/me')).toMatchObject({ name: 'Анна', city: 'Казань' });
  });

  it('asks before typed text is lost', async () => {
    await openDetails();
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Анна');
    await press('Back');
    await press('Leave');
    await screen.findByText('Add your name');
  });

  it('blocks a save offline, and sends it only when the user retries', async () => {
    const user = await openDetails();
    network.goOffline();
    await screen.findByText('Offline');
    await press('Save');
    await screen.findByText(/^You are offline/);

    network.goOnline();
    expect(await user.get('/me')).toMatchObject({ name: null });
    expect(network.requestsTo('PATCH /me')).toEqual([]);
    await press('Retry');
    await screen.findByText('Saved');
    expect(await user.get('/me')).toMatchObject({ name: 'Анна' });
  });

  it('changes language at once', async () => {
    await openApp({ path: 'profile' });
    await press(/Language/);
    await press('Русский', 'radio');
    expect(await screen.findByRole('tab', { name: 'Профиль' })).toBeOnTheScreen();
  });

  it('signs out on the phone and on the server', async () => {
    const user = await server.newUser();
    await openApp({ as: user, path: 'profile' });
    await press('Sign out');
    await press('Yes, sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(() => expect(network.requestsTo('POST /auth/sign-out')[0].status).toBe(200));
    expect(await keychain.read()).toBeNull();
    await expect(server.guest.post('/auth/refresh', user.session)).rejects.toThrow('401');
  });

  it('deletes the account', async () => {
    const user = await openDetails();
    await press('Delete account');
    await press('Delete for good');
    await screen.findByText('Your account has been deleted');
    await screen.findByText(/^Sign in to apply/);
    await expect(server.guest.post('/auth/refresh', user.session)).rejects.toThrow('401');
  });

  it('opens staff mode to staff only', async () => {
    await openApp({ as: await server.newUser(), path: 'staff' });
    await screen.findByText('For staff only');
    screen.unmount();

    await openApp({ as: await server.newStaff(), path: 'profile' });
    await press(/Staff mode/);
    await screen.findByRole('button', { name: 'Back' });
    expect(screen.queryByText('For staff only')).toBeNull();
  });
});
