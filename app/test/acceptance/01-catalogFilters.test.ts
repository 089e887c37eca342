import { within } from '@testing-library/react-native';

import { fill, openApp, press, screen, useServer } from '../support/app';

const server = useServer({ cars: 300 });

function shownCars() {
  return screen.getAllByTestId('car-card').map(card => ({
    priceRub: Number(
      within(card)
        .getByText(/^[\d,]+ ₽$/)
        .props.children.replace(/\D/g, ''),
    ),
    year: parseInt(within(card).getByText(/^\d{4}( ·|$)/).props.children),
  }));
}

const meetsLimits = ({ priceRub, year }) => priceRub <= 1_000_000 && year >= 2018;

it('shows only cars that cost at most 1,000,000 and date from 2018 or later', async () => {
  const { total } = await server.guest.get('/cars?priceMax=1000000&yearMin=2018');
  await openApp();
  await screen.findAllByTestId('car-card');
  expect(shownCars().every(meetsLimits)).toBe(false);

  await press('Filters');
  await fill('Price to', '1000000');
  await fill('Year from', '2018');
  await press(`Show ${total} cars`);
  await screen.findByText(`${total} cars`);
  await screen.findAllByTestId('car-card');

  expect(shownCars().length).toBeGreaterThan(1);
  expect(shownCars().filter(car => !meetsLimits(car))).toEqual([]);
});

it('leaves the catalog as it was when the filters are closed without applying', async () => {
  const { total } = await server.guest.get('/cars');
  await openApp();

  await press('Filters');
  await fill('Price to', '1');
  await screen.findByText('Show 0 cars');
  await press('Close');

  expect(screen.getByText(`${total} cars`)).toBeOnTheScreen();
  await press('Filters');
  expect(await screen.findByLabelText('Price to')).toHaveDisplayValue('');
});

it('opens the whole catalog from a link whose filters make no sense', async () => {
  const { total } = await server.guest.get('/cars');
  await openApp({ path: 'catalog?priceMax=cheap&sort=best' });
  expect(await screen.findByText(`${total} cars`)).toBeOnTheScreen();
});
