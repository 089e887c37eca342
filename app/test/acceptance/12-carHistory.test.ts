import { within } from '@testing-library/react-native';

import { openApp, press, screen, useServer } from '../support/app';
import { publishLoanCar } from '../support/loans';

const server = useServer({ cars: 0 });

const section = async topic => within(await screen.findByTestId(`history-${topic}`));

async function openHistory(answers) {
  const { car, check } = await publishLoanCar(server, { unchecked: true });
  await check(answers);
  await openApp({ path: `cars/${car.id}` });
  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
  await press('Open the full report');
}

it('12. lists the accidents, legal risks and service records', async () => {
  await openHistory({
    accidents: [{ date: '2024-03-02', damageCodes: ['01', '08'] }],
    pledge: [{ active: true, date: '2025-11-01' }],
    service: [{ date: '2024-05-01', mileageKm: 41_000, work: 'Oil change' }],
  });

  const accidents = await section('accidents');
  expect(accidents.getByText('2 Mar 2024')).toBeOnTheScreen();
  expect(accidents.getByText('Minor damage')).toBeOnTheScreen();
  expect(accidents.getByLabelText(/Damaged: Front right, Front left/)).toBeOnTheScreen();
  const legal = await section('legal');
  expect(legal.getByText('Active · Since 1 Nov 2025')).toBeOnTheScreen();
  expect(legal.getByText(/the lender can take the car/)).toBeOnTheScreen();
  expect((await section('service')).getByText('Oil change')).toBeOnTheScreen();
});

it('12. shows "No records" for what was checked and is clear', async () => {
  await openHistory({ accidents: [], pledge: [], restriction: [], wanted: [], service: [] });

  expect((await section('accidents')).getByText('No records')).toBeOnTheScreen();
  expect((await section('legal')).getAllByText('No records')).toHaveLength(3);
  expect((await section('service')).getByText('No records')).toBeOnTheScreen();
});

it('12. never shows "No records" for what is not known', async () => {
  await openHistory({ pledge: 'unavailable' });

  expect((await section('accidents')).getByText('Not checked yet')).toBeOnTheScreen();
  expect((await section('legal')).getByText('Could not be checked')).toBeOnTheScreen();
  expect(screen.queryByText('No records', { includeHiddenElements: true })).toBeNull();
});

it('does not let two clear legal checks speak for the third, or an old one for today', async () => {
  const { car, check } = await publishLoanCar(server, { unchecked: true });
  await check({ accidents: [{ date: '2024-03-02' }], restriction: [], wanted: [] });
  await openApp({ path: `cars/${car.id}` });
  expect(
    await screen.findByText(
      'The records show an accident. There is no fresh answer about pledges.',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No records')).toBeNull();
  screen.unmount();

  await check({ pledge: [] });
  await server.advanceClock(31 * 24 * 60 * 60);
  await openApp({ path: `cars/${car.id}` });
  expect(await screen.findByText('The check is out of date')).toBeOnTheScreen();
  expect(screen.queryByText('No records')).toBeNull();
});
