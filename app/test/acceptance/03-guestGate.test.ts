import { fill, openApp, press, screen, signInWith, useServer } from '../support/app';
import { publishLoanCar } from '../support/loans';
import { passPortal } from '../support/loanSteps';

const server = useServer({ cars: 0 });

it('3. shows Sign-in to a guest who taps Apply for loan, and then goes on with their terms', async () => {
  const { car } = await publishLoanCar(server);
  await openApp({ path: `cars/${car.id}` });
  await fill('Down payment', '700000');
  await fill('Term', '48');

  await press('Apply for loan');
  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();

  await signInWith(server.newPhone());
  await passPortal();
  await screen.findByText('Your application');
  expect(screen.getByLabelText('Down payment')).toHaveDisplayValue('700,000');
  expect(screen.getByLabelText('Term')).toHaveDisplayValue('48');
});
