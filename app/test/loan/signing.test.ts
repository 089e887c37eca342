import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException, init } from '@sentry/react-native';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { startCrashReports } from '../../src/services/crashReports';
import { fill, network, openApp, press, restartApp, screen, useServer } from '../support/app';
import { DEMO_CODE } from '../support/demoServer';
import { loanAt, PASSPORT_NUMBER, publishLoanCar } from '../support/loans';
import { CODE_FIELD, openLoanAt, passPortal, submitForm } from '../support/loanSteps';

const server = useServer({ cars: 0 });

const signed = () => screen.findByRole('heading', { name: 'Contract signed' });

async function storedOnPhone() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('names the car that is being signed for', async () => {
  const { car } = await openLoanAt(server, 'selected');

  expect(await screen.findByText(`Toyota Camry · ${car.year} · 2,000,000 ₽`)).toBeOnTheScreen();
});

describe('the code', () => {
  it('is sent once when autofill delivers it four times over', async () => {
    const { loan } = await openLoanAt(server, 'selected');
    const field = await screen.findByLabelText(CODE_FIELD);
    for (let delivery = 0; delivery < 4; delivery++) fireEvent.changeText(field, DEMO_CODE);

    expect(field).toHaveDisplayValue(DEMO_CODE);
    await signed();
    expect(network.requestsTo(`POST /loans/${loan.id}/sign`)).toHaveLength(1);
  });

  it('is kept for a retry, and signs once even if that reply is lost', async () => {
    const { loan, buyer } = await openLoanAt(server, 'selected');
    network.timeOutNext(`POST /loans/${loan.id}/sign`);
    network.loseNextReply(`POST /loans/${loan.id}/sign`);
    await fill(CODE_FIELD, DEMO_CODE);
    await press('Retry');
    await signed();

    const { items } = await buyer.get(`/loans/${loan.id}/timeline`);
    expect(items.filter(({ type }) => type === 'signed')).toHaveLength(1);
  });

  it('lapses after five minutes, and a new one signs', async () => {
    await openLoanAt(server, 'selected');
    await screen.findByLabelText(CODE_FIELD);
    await server.advanceClock(301);
    await fill(CODE_FIELD, DEMO_CODE);
    await screen.findByText('The code has expired. Ask for a new one.');

    await press(/new code/);
    await screen.findByText(/3 attempts left/);
    await fill(CODE_FIELD, DEMO_CODE);
    expect(await signed()).toBeOnTheScreen();
  });
});

describe('before the signature', () => {
  it('a new finding is shown, and needs a new contract', async () => {
    const { check, onServer } = await openLoanAt(server, 'selected');
    await screen.findByLabelText(CODE_FIELD);
    await check({ accidents: [{ date: '2025-03-02', severity: 'minor' }] });
    await fill(CODE_FIELD, DEMO_CODE);

    expect(await screen.findByText('The car’s history has changed')).toBeOnTheScreen();
    expect(await screen.findByText(/2 Mar 2025/)).toBeOnTheScreen();
    expect(await onServer()).toMatchObject({ status: 'offer_selected', smsAttempts: 0 });

    await press('Get the updated contract');
    await fill(CODE_FIELD, DEMO_CODE);
    expect(await signed()).toBeOnTheScreen();
  });

  it('a new pledge is shown, with no way to sign', async () => {
    const { check } = await openLoanAt(server, 'selected');
    await screen.findByLabelText(CODE_FIELD);
    await check({ pledge: [{ active: true, date: '2025-03-02' }] });
    await fill(CODE_FIELD, DEMO_CODE);

    expect(await screen.findByText(/can no longer be financed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Browse cars' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(CODE_FIELD)).toBeNull();
  });

  it('a heavy debt must be accepted, and missing legal checks are named', async () => {
    await openLoanAt(server, 'selected', { answers: { incomeRub: 60_000 }, unchecked: true });
    await screen.findByText('Loans would take 55.6% of your income');
    expect(screen.getByText('This car’s legal checks are missing')).toBeOnTheScreen();
    expect(screen.queryByLabelText(CODE_FIELD)).toBeNull();
    expect(screen.getByText('Tick this to enter the code.')).toBeOnTheScreen();

    await press(/I understand the risk/, 'checkbox');
    await fill(CODE_FIELD, DEMO_CODE);
    expect(await signed()).toBeOnTheScreen();
  });

  it("the next day needs the portal again, and that day's contract", async () => {
    const { loan } = await openLoanAt(server, 'selected');
    await server.advanceClock(25 * 3600);
    await restartApp({ path: `loans/${loan.id}/apply` });
    await passPortal();

    await press('Get the updated contract');
    await fill(CODE_FIELD, DEMO_CODE);
    expect(await signed()).toBeOnTheScreen();
  });
});

describe('after the signature', () => {
  it('nothing personal is in storage or a crash report, and the list works offline', async () => {
    const { car } = await publishLoanCar(server);
    await openApp({ as: await server.newUser(), path: `cars/${car.id}` });
    await press('Apply for loan');
    await passPortal();
    await submitForm('187650');
    await press('Choose: Верста Банк');
    await fill(CODE_FIELD, DEMO_CODE);
    await signed();

    await waitFor(async () => expect(await storedOnPhone()).toContain('signed'));
    expect(await storedOnPhone()).not.toContain(PASSPORT_NUMBER);
    expect(await storedOnPhone()).not.toMatch(/187650|Соколова|1988-03-14|Shipyard|••••/);

    expect(captureException).not.toHaveBeenCalled();
    process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
    startCrashReports();
    const [{ beforeSend }] = jest.mocked(init).mock.lastCall;
    const leak = `Passport 0012 ${PASSPORT_NUMBER}`;
    const event = { message: leak, extra: { leak }, exception: { values: [{ value: leak }] } };
    expect(JSON.stringify(beforeSend(event, {}))).not.toContain(PASSPORT_NUMBER);

    network.goOffline();
    await restartApp({ path: 'loans' });
    expect(await screen.findByText('Верста Банк')).toBeOnTheScreen();
  });

  it("the car's page says that it is reserved for this buyer", async () => {
    const { car } = await openLoanAt(server, 'signed');
    await restartApp({ path: `cars/${car.id}` });
    expect(await screen.findByText('The car is reserved for you.')).toBeOnTheScreen();
    expect(screen.queryByText(/loans and viewings are closed/)).toBeNull();
  });

  it('deleting the account names the loan that prevents it, and leads there', async () => {
    const { car } = await openLoanAt(server, 'signed');
    await restartApp({ path: 'profile/edit' });
    await press('Delete account');
    await press('Delete for good');
    await screen.findByText(new RegExp(`signed a loan for the Toyota Camry, ${car.year}`));

    await press('View your loan');
    expect(await screen.findByRole('button', { name: 'Withdraw from the loan' })).toBeOnTheScreen();
  });

  it('Profile > Loans has the documents and the timeline, and withdrawing frees the car', async () => {
    const { car } = await publishLoanCar(server);
    const buyer = await server.newUser();
    await loanAt('signed', buyer, car.id);
    await openApp({ as: buyer, path: 'profile' });
    await press('Loans');
    await press(/Toyota Camry/);
    await screen.findByText('Identity confirmed');

    for (const [row, ending] of [
      [/Contract \(PDF\)/, /\.pdf$/],
      [/Proof of signature/, /\.jws$/],
    ]) {
      await press(row);
      await waitFor(() => expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(ending));
    }

    await press('Withdraw from the loan');
    await press('Withdraw');
    expect(await screen.findByText('You withdrew from the loan')).toBeOnTheScreen();
    expect(await server.guest.get(`/cars/${car.id}`)).toMatchObject({ status: 'available' });
  });
});
