import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../src/App';
import { currentToast } from '../../src/context/toasts';
import { languagePreference } from '../../src/i18n';
import { keychain } from '../../src/services/device/keychain';
import { SAVE_EVERY_MS } from '../../src/services/offlineCache';
import { setSession } from '../../src/services/session';
import { type Account, DEMO_CODE, type DemoServer, startDemoServer } from './demoServer';
import { network } from './network';

export { network, screen };

/** One server for the test file, and a wiped phone for each test. */
export function useServer(options?: Parameters<typeof startDemoServer>[0]): DemoServer {
  const server = {} as DemoServer;
  beforeAll(async () => {
    Object.assign(server, await startDemoServer(options));
    process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  });
  beforeEach(async () => {
    network.reset();
    currentToast.set(null);
    languagePreference.set('en');
    await Promise.all([AsyncStorage.clear(), setSession(null)]);
  });
  afterAll(() => server.stop?.());
  return server;
}

/** Starts the whole app, signed in `as` an account, on the screen that a link's `path` opens. */
export async function openApp({ as, path }: { as?: Account; path?: string } = {}) {
  if (as) await keychain.write(JSON.stringify(as.session));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `carmarketplace://${path}` : null);
  render(<App />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
}

/** Closes the app and starts it again with only what it stored. */
export async function restartApp({ path }: { path?: string } = {}) {
  await new Promise(resolve => setTimeout(resolve, SAVE_EVERY_MS * 1.2));
  screen.unmount();
  await openApp({ path });
}

/** Waits for an enabled control and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Goes through the Sign-in screen, which must be showing. */
export async function signInWith(phone: string) {
  await fill('Phone number', phone);
  await press('Get code');
  await fill('SMS code', DEMO_CODE);
}
