import { fireEvent } from '@testing-library/react-native';

import { fill, openApp, press, screen } from './app';
import type { DemoServer } from './demoServer';
import { loanAt, portalMessage, publishLoanCar } from './loans';

export const CODE_FIELD = 'Enter the SMS code to sign';

/** Opens the app on a new buyer's application for a new car, taken as far as a stage. */
export async function openLoanAt(
  server: DemoServer,
  stage: Parameters<typeof loanAt>[0],
  { answers = {}, unchecked = false } = {},
) {
  const stock = await publishLoanCar(server, { unchecked });
  const buyer = await server.newUser();
  const loan = await loanAt(stage, buyer, stock.car.id, answers);
  await openApp({ as: buyer, path: `loans/${loan.id}/apply` });
  return { ...stock, buyer, loan, onServer: () => buyer.get(`/loans/${loan.id}`) };
}

export async function openPortal() {
  await press('Sign in with Gosuslugi');
  return screen.findByTestId('web-view');
}

/** Makes a choice on the portal's page, and has the closing page report it. */
export async function passPortal(choice?: string, { reports = 1 } = {}) {
  const { source, onMessage } = (await openPortal()).props;
  const data = JSON.stringify(await portalMessage(source.uri, choice));
  for (let report = 0; report < reports; report++) onMessage({ nativeEvent: { data } });
}

export async function submitForm(income = '180000') {
  await fill('Monthly income', income);
  await fill('Employer', 'Northern Shipyard');
  for (const consent of screen.getAllByRole('checkbox')) fireEvent.press(consent);
  await press('Get offers');
}
