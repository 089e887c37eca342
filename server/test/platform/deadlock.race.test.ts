import { expect, it } from 'vitest';

import { lockName } from '../../src/platform/database/queries';
import { defineEvent } from '../../src/platform/events';
import { useServer } from '../support/server';

const server = useServer();

it('runs the loser of a deadlock again, and delivers its events once', async () => {
  const { events, transaction } = server.platform;
  const stepped = defineEvent<string>('test.stepped');
  const delivered = [];
  events.after(stepped, name => void delivered.push(name));

  let release;
  let locksTaken = 0;
  const bothHoldOne = new Promise(resolve => (release = resolve));
  const lockInOrder = (first, second) =>
    transaction(async tx => {
      await events.publish(tx, stepped, first);
      await lockName(tx, first);
      if (++locksTaken === 2) release();
      await bothHoldOne;
      await lockName(tx, second);
    });

  await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]);
  expect(delivered.sort()).toEqual(['a', 'b']);
});
