import { fill, openApp, press, screen, useServer } from '../support/app';

const server = useServer({ cars: 0 });

async function stockedCar(fields = {}) {
  const staff = await server.newStaff();
  const [dealership] = (await server.guest.get('/dealerships')).items;
  const car = await staff.post('/staff/cars', {
    make: 'Skoda',
    model: 'Yeti',
    year: 2016,
    mileageKm: 90_000,
    priceRub: 1_100_000,
    body: 'suv',
    fuel: 'petrol',
    transmission: 'robot',
    dealershipId: dealership.id,
    ...fields,
  });
  return { staff, dealership, car };
}

it('publishes a car once every required field is filled', async () => {
  const [dealership] = (await server.guest.get('/dealerships')).items;
  await openApp({ as: await server.newStaff(), path: 'staff/stock' });
  await press('Publish a car');
  await press('Publish');
  expect(await screen.findAllByText('This is required')).toHaveLength(9);

  const typed = { Make: 'Saab', Model: '900', Year: '1993', Mileage: '210000', Price: '450000' };
  for (const [label, text] of Object.entries(typed)) await fill(label, text);
  for (const choice of ['Coupe', 'Petrol', 'Manual']) await press(choice, 'radio');
  await press(/^Dealership/);
  await press(dealership.name, 'radio');
  await press('Publish');

  expect(await screen.findByText('Saab 900')).toBeOnTheScreen();
  expect((await server.guest.get('/cars?q=saab')).items).toMatchObject([
    { year: 1993, priceRub: 450_000, body: 'coupe', vin: null, city: dealership.city },
  ]);
});

it('saves a new price without undoing what a colleague changed meanwhile', async () => {
  const { staff, car } = await stockedCar();
  await openApp({ as: staff, path: `staff/stock/${car.id}` });
  await fill('Price', '990000');
  await staff.patch(`/staff/cars/${car.id}`, { status: 'reserved' });

  await press('Save');
  await screen.findByText('Saved');

  expect(await staff.get(`/cars/${car.id}`)).toMatchObject({
    priceRub: 990_000,
    status: 'reserved',
  });
});

it('leads from a taken VIN to the sold car that has it, and relists that car', async () => {
  const vin = 'TMBJF25L1G6012345';
  const { car: sold } = await stockedCar({ vin, status: 'sold', listed: false });
  const { staff, car } = await stockedCar();
  await openApp({ as: staff, path: `staff/stock/${car.id}` });

  await screen.findByText(/no loan until the car has a VIN/);
  await fill('VIN', vin);
  expect(screen.queryByText(/no loan until/)).toBeNull();
  await press('Save');
  await screen.findByText('Another car in stock has this VIN.');
  await press('Open that car');
  await press('Relist');
  await screen.findByText('Saved');

  expect(await server.guest.get(`/cars/${sold.id}`)).toMatchObject({ status: 'available' });
});

it.each([
  ['reserved', 'Reserved'],
  ['sold', 'Sold'],
])('shows a buyer that a car is %s, and closes loans and viewings', async (status, badge) => {
  const { car } = await stockedCar({ status, loanAvailable: true });
  await openApp({ path: `cars/${car.id}` });

  expect(await screen.findByText(badge)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `No loan: ${status}` })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Book viewing' })).toBeDisabled();
});

it('tells a buyer that a car was unlisted after its card was loaded', async () => {
  const { staff, car } = await stockedCar({ model: 'Roomster' });
  await openApp({ path: 'catalog?q=roomster' });
  await screen.findByText('Skoda Roomster');
  await staff.patch(`/staff/cars/${car.id}`, { listed: false });

  await press('Skoda Roomster');

  expect(await screen.findByText('This car is no longer listed')).toBeOnTheScreen();
});
