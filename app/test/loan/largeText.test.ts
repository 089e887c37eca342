import { Dimensions } from 'react-native';

import { fill, screen, useServer } from '../support/app';
import { DEMO_CODE } from '../support/demoServer';
import { CODE_FIELD, openLoanAt } from '../support/loanSteps';

const server = useServer({ cars: 0 });

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

it('signs at 200% text, where the code field scrolls with the terms', async () => {
  await openLoanAt(server, 'selected');

  await fill(CODE_FIELD, DEMO_CODE);
  expect(await screen.findByRole('heading', { name: 'Contract signed' })).toBeOnTheScreen();
});
