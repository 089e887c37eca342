import { Dimensions } from 'react-native';

import { fill, screen, useServer } from '../support/app';
import { DEMO_CODE } from '../support/demoServer';
import { CODE_FIELD, openLoanAt } from '../support/loanSteps';

const server = useServer({ cars: 0 });

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

it('gives each figure a whole line at 200% text, and still signs', async () => {
  await openLoanAt(server, 'selected');

  expect(await screen.findByText(/^1,500,000\s₽$/)).not.toHaveStyle({ maxWidth: '60%' });
  await fill(CODE_FIELD, DEMO_CODE);
  expect(await screen.findByRole('heading', { name: 'Contract signed' })).toBeOnTheScreen();
});
