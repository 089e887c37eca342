import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, waitFor } from '@testing-library/react-native';

import { fill, network, openApp, press, screen, useServer } from '../support/app';
import { publishLoanCar } from '../support/loans';
import { openLoanAt, openPortal, passPortal, submitForm } from '../support/loanSteps';

const server = useServer({ cars: 0 });

const UNAVAILABLE = 'Identity service unavailable, try later';

/** Unlike an unmount, a kill runs no clean-up, so the storage stays as it was. */
async function killAndReopen() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmountAsync();
  await AsyncStorage.multiSet(stored);
  await openApp();
}

describe('car details', () => {
  it('gives the reason on the button of a pledged car, and no calculator', async () => {
    const { car, check } = await publishLoanCar(server);
    await check({ pledge: [{ active: true, date: '2025-01-01' }] });
    await openApp({ path: `cars/${car.id}` });

    expect(await screen.findByRole('button', { name: 'No loan: pledged' })).toBeDisabled();
    expect(screen.queryByText('Loan calculator')).toBeNull();
  });

  it("takes back a failed start's Retry once the buyer has pressed again", async () => {
    const { car } = await publishLoanCar(server);
    await openApp({ as: await server.newUser(), path: `cars/${car.id}` });
    network.timeOutNext('POST /loans');
    await press('Apply for loan');
    await screen.findByRole('button', { name: 'Retry' });

    await press('Apply for loan');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    await screen.findByText('Confirm who you are');
  });
});

describe('the portal', () => {
  afterEach(() => server.guest.post('/demo/portal', { mode: 'up' }));

  it('keeps no cookies, and a result that is reported twice is sent once', async () => {
    const { loan } = await openLoanAt(server, 'started');
    expect((await openPortal()).props.incognito).toBe(true);
    await press('Close');
    await passPortal(undefined, { reports: 2 });

    expect(await screen.findByText('Соколова Анна Сергеевна')).toBeOnTheScreen();
    expect(network.requestsTo(`POST /loans/${loan.id}/identity/complete`)).toHaveLength(1);
  });

  it('closes on Back, and leaves the application open', async () => {
    await openLoanAt(server, 'started');
    await openPortal();
    await press('Back');

    expect(await screen.findByText('Sign-in cancelled')).toBeOnTheScreen();
  });

  it('has words for each outcome, and leaves the draft as it was', async () => {
    const { onServer } = await openLoanAt(server, 'started');
    for (const [choice, words] of [
      ['outcome=cancel', 'Sign-in cancelled'],
      ['outcome=fail', UNAVAILABLE],
      ['outcome=approve&person=unconfirmed', 'Your account is not confirmed'],
      ['outcome=approve&person=no_passport', 'Your account has no verified passport'],
      ['outcome=approve&person=no_inn', 'Your account has no INN'],
      ['outcome=approve&person=underage', 'You must be 18 or older'],
    ]) {
      await passPortal(choice);
      expect(await screen.findByText(words)).toBeOnTheScreen();
    }
    expect(await onServer()).toMatchObject({ status: 'draft', identity: null });
  });

  it('is unavailable when it is down, and when its page fails to load', async () => {
    await openLoanAt(server, 'started');
    fireEvent(await openPortal(), 'error');
    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();

    await server.guest.post('/demo/portal', { mode: 'down' });
    await press('Sign in with Gosuslugi');
    await waitFor(() => expect(network.requests.some(({ status }) => status === 503)).toBe(true));
    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('does not need a second visit when the reply to the proof is lost', async () => {
    const { loan } = await openLoanAt(server, 'started');
    network.loseNextReply(`POST /loans/${loan.id}/identity/complete`);
    await passPortal();

    expect(await screen.findByText('Your application')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('shows each limit beside its field, and sends nothing', async () => {
    const { loan } = await openLoanAt(server, 'verified');
    await fill('Monthly income', '0');
    await fill('Down payment', '1800001');
    await fill('Term', '85');
    await press('Get offers');

    expect(await screen.findByText('Lenders need all three consents')).toBeOnTheScreen();
    for (const words of [/too low/, /is required/, /0 to 1,800,000/, /12 to 84 months/]) {
      expect(screen.getByText(words)).toBeOnTheScreen();
    }
    expect(network.requestsTo(`POST /loans/${loan.id}/submit`)).toEqual([]);
  });

  it('is back as it was typed after the app is killed', async () => {
    await openLoanAt(server, 'verified');
    await fill('Monthly income', '215000');
    await fill('Employer', 'Northern Ship');
    await killAndReopen();

    expect(await screen.findByLabelText('Monthly income')).toHaveDisplayValue('215,000');
    expect(screen.getByLabelText('Employer')).toHaveDisplayValue('Northern Ship');
  });
});

describe('the offers', () => {
  it('turns a decline into an approval with one tap on the nearest terms', async () => {
    await openLoanAt(server, 'verified');
    await submitForm('35000');
    await screen.findByText('The payments would take too much of your income.');
    const [nearest] = screen.getAllByRole('button', { name: /^[\d,]+\s₽ down for/ });
    fireEvent.press(nearest);

    expect(await screen.findByText('You are approved')).toBeOnTheScreen();
  });

  it('come anew for other terms, without the portal', async () => {
    const { onServer } = await openLoanAt(server, 'decided');
    await press(/Change terms/);
    await fill('Down payment', '600000');
    await press('Get new offers');

    expect(await screen.findByText('600,000 ₽ down for 60 months')).toBeOnTheScreen();
    expect(screen.getByText('Cheapest overall')).toBeOnTheScreen();
    expect(screen.getByText('Lowest payment')).toBeOnTheScreen();
    expect(await onServer()).toMatchObject({ downPaymentRub: 600_000, incomeRub: 180_000 });
  });

  it('each open a schedule with a what-if, and can be chosen from there', async () => {
    await openLoanAt(server, 'decided');
    await press('Schedule: Банк Северный маяк');
    expect(await screen.findByText('501,993.18 ₽')).toBeOnTheScreen();
    await fill('One extra payment', '5000000');
    expect(await screen.findByText('This repays the whole loan')).toBeOnTheScreen();

    await press('Choose this offer');
    await screen.findByText('Check and sign');
    await killAndReopen();
    expect(await screen.findByText('Check and sign')).toBeOnTheScreen();
  });
});
