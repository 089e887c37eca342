import type { Platform } from '../platform/platform';
import type { Hub } from '../realtime/hub';
import { lotChanged, readLot, toLot } from './lots';

const lotChannel = (lotId: string) => `lot:${lotId.toLowerCase()}`;

export function lotsOverSocket({ db, clock, events }: Platform, hub: Hub): void {
  hub.handle('lot.subscribe', async ({ lotId }, connection) => {
    // Joined before the lot is read, so that no bid falls between the two.
    hub.join(connection, lotChannel(lotId));
    connection.send('lot.update', { lot: toLot(await readLot(db, lotId), clock.now()) });
  });
  hub.handle('lot.unsubscribe', ({ lotId }, connection) =>
    hub.leave(connection, lotChannel(lotId)),
  );

  events.after(lotChanged, update =>
    hub.broadcast(lotChannel(update.lot.id), 'lot.update', update),
  );
}
