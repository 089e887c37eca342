import { beforeAll } from 'vitest';

import { useServer } from '../support/server';
import { applyUntil, DAY, publishLoanCar } from './flow';

/** A server for a file of loan tests, with a member of staff and a way to reach any stage. */
export function useLoanDesk(options?) {
  const server = useServer(options);
  const desk = {
    server,
    staff: undefined,

    /** A new buyer's application for a new car. */
    async open(stage, { car: fields = {}, ...choices } = {}) {
      const car = await publishLoanCar(desk.staff, fields);
      const buyer = await server.signIn();
      return { car, buyer, loan: await applyUntil(stage, buyer, car, choices) };
    },

    /** A contract lasts until midnight in Moscow, which no test should meet by chance. */
    async nextMorning() {
      const seconds = server.platform.clock.now().getTime() / 1000;
      await server.advance(DAY - (seconds % DAY) + 3 * 3600);
    },
  };
  beforeAll(async () => {
    await desk.nextMorning();
    desk.staff = await server.signInStaff();
  });
  return desk;
}
