import { fill, press, screen, useServer } from '../support/app';
import { CODE_FIELD, openLoanAt, passPortal } from '../support/loanSteps';

const server = useServer({ cars: 0 });

it('5. expires the application on the third wrong code, and fills the next one in', async () => {
  const { onServer } = await openLoanAt(server, 'selected');

  await fill(CODE_FIELD, '000001');
  await screen.findByText('Wrong code. 2 attempts left.');
  await fill(CODE_FIELD, '000002');
  await screen.findByText(/1 attempt left/);
  await fill(CODE_FIELD, '000003');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(await onServer()).toMatchObject({ status: 'expired', reason: 'too_many_codes' });

  await press('Start a new application');
  await passPortal();
  expect(await screen.findByLabelText('Monthly income')).toHaveDisplayValue('180,000');
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});
