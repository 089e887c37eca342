import { fill, openApp, press, screen, useServer } from '../support/app';
import { publishLoanCar } from '../support/loans';
import { passPortal, submitForm } from '../support/loanSteps';

const server = useServer({ cars: 0 });

it('4. shows 33,367 a month for a 2,000,000 car with 500,000 down, over 60 months at 12%', async () => {
  const { car } = await publishLoanCar(server);
  await openApp({ as: await server.newUser(), path: `cars/${car.id}` });
  await fill('Down payment', '500000');
  await fill('Term', '60');
  expect(await screen.findByText('33,367 ₽ a month')).toBeOnTheScreen();

  await press('Apply for loan');
  await passPortal();
  await submitForm();
  await screen.findByText('You are approved');
  expect(screen.getByText('33,367 ₽ a month')).toBeOnTheScreen();

  await press('Choose: Банк Северный маяк');
  await screen.findByText('Check and sign');
  expect(screen.getByText('33,367 ₽ a month')).toBeOnTheScreen();
  expect(screen.getByText('12%')).toBeOnTheScreen();
});
