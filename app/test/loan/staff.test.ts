import { fireEvent } from '@testing-library/react-native';

import { fill, openApp, press, screen, useServer } from '../support/app';
import { loanAt, publishLoanCar } from '../support/loans';

const server = useServer({ cars: 0 });

/** A dialog's button has the name of the one that opened it. */
const confirm = (name: string) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

async function openDesk(options?) {
  const { car, staff } = await publishLoanCar(server, options);
  const buyer = await server.newUser();
  const loan = await loanAt('signed', buyer, car.id);
  await openApp({ as: staff, path: 'staff' });
  await press(/Loan handovers/);
  await screen.findByText(loan.contract.number);
  return { car, buyer, loan };
}

it('hands a car over, which sells it and empties the desk', async () => {
  const { car } = await openDesk();
  await press('Hand over');
  confirm('Hand over');

  expect(await screen.findByText('No cars await handover')).toBeOnTheScreen();
  expect(await server.guest.get(`/cars/${car.id}`)).toMatchObject({ status: 'sold' });
});

it('refuses a handover without legal checks, and cancels with a reason that the buyer sees', async () => {
  const { buyer, loan } = await openDesk({ unchecked: true });
  await press('Hand over');
  confirm('Hand over');
  await screen.findByText(/needs fresh, clear pledge/);
  await press('Cancel');

  await press('Cancel loan');
  await fill('Reason', 'The registry found a pledge');
  confirm('Cancel loan');
  await screen.findByText('No cars await handover');

  await screen.unmountAsync();
  await openApp({ as: buyer, path: `loans/${loan.id}` });
  expect(await screen.findByText('The registry found a pledge')).toBeOnTheScreen();
});

it('adds a programme once its figures make sense, and pauses it', async () => {
  await openApp({ as: await server.newStaff(), path: 'staff/programmes' });
  await press('Add a programme');
  await fill('Bank', 'Harbour Bank');
  await fill('Rate a year', '14,5');
  await fill('Youngest applicant', '40');
  await fill('Oldest applicant', '30');
  await press('Save');
  await screen.findByText('This is too low');

  await fill('Oldest applicant', '');
  await press('Save');
  await press(/Harbour Bank/);
  expect((await server.guest.get('/programmes')).items).toContainEqual(
    expect.objectContaining({ bank: 'Harbour Bank', ratePct: 14.5, minAge: 40, maxAge: null }),
  );

  fireEvent(await screen.findByRole('switch'), 'valueChange', false);
  await press('Save');
  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});
