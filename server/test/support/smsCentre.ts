import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import client, { type Pdu, type Session } from 'smpp';

interface Received extends Pdu {
  system_id: string;
  password: string;
  destination_addr: string;
  short_message: { message: string };
  response(fields?: object): Pdu;
}

// The product declares only the client's half of the library.
const smpp = client as typeof client & {
  ESME_RINVPASWD: number;
  createServer(serve: (session: Session) => void): Server & { sessions: Session[] };
};

/** A local SMPP server. `statuses` holds its answers to the next messages; then it accepts. */
export async function startSmsCentre() {
  const centre = { binds: 0, statuses: [] as (number | 'hang up')[], parts: [] as Received[] };
  const server = smpp.createServer(session => {
    session.on('error', () => undefined);
    session.on('unbind', (pdu: Received) => session.send(pdu.response()));
    session.on('bind_transmitter', (pdu: Received) => {
      centre.binds++;
      const isKnown = pdu.system_id === 'dealer' && pdu.password === 'secret';
      session.send(pdu.response({ command_status: isKnown ? 0 : smpp.ESME_RINVPASWD }));
    });
    session.on('submit_sm', (pdu: Received) => {
      const status = centre.statuses.shift() ?? 0;
      if (status === 'hang up') return session.destroy();
      if (status === 0) centre.parts.push(pdu);
      session.send(pdu.response({ command_status: status, message_id: `m${centre.parts.length}` }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(centre, {
    account: {
      url: `smpp://127.0.0.1:${(server.address() as AddressInfo).port}`,
      systemId: 'dealer',
      password: 'secret',
    },
    /** Takes everything sent to a phone so far, as one text. */
    takeText(phone: string) {
      const isTheirs = (part: Received) => `+${part.destination_addr}` === phone;
      const theirs = centre.parts.filter(isTheirs);
      centre.parts = centre.parts.filter(part => !isTheirs(part));
      return theirs.map(part => part.short_message.message).join('');
    },
    close() {
      for (const session of [...server.sessions]) session.destroy();
      server.close();
    },
  });
}
