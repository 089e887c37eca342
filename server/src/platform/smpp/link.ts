import smpp, { type Pdu, type Session } from 'smpp';

const RESPONSE_WAIT_MS = 5000;
const KEEP_ALIVE_MS = 30_000;
const SMPP_3_4 = 0x34;

export interface SmppAccount {
  /** `smpp://host:port`, or `ssmpp://host:port` for TLS. */
  url: string;
  systemId: string;
  password: string;
}

/** One bound connection to the SMS centre. Once it has broken, make another. */
export class SmppLink {
  isBroken = false;
  readonly bound: Promise<void>;
  private readonly session: Session;
  private readonly waiting = new Set<(error: Error) => void>();
  private readonly keepAlive: NodeJS.Timeout;

  constructor({ url, systemId, password }: SmppAccount) {
    const { hostname, port, protocol } = new URL(url);
    this.session = smpp.connect({ host: hostname, port: Number(port), tls: protocol === 'ssmpp:' });
    this.session.on('error', (error: Error) => this.break(error));
    this.session.on('close', () => this.break(new Error('The SMS centre closed the connection')));
    this.session.on('pdu', (pdu: Pdu) => {
      if (['enquire_link', 'deliver_sm', 'unbind'].includes(pdu.command))
        this.session.send(pdu.response());
      if (pdu.command === 'unbind') this.isBroken = true;
    });
    this.keepAlive = setInterval(() => {
      this.request('enquire_link', {}).catch(() => undefined);
    }, KEEP_ALIVE_MS).unref();
    this.bound = this.bind({ system_id: systemId, password, interface_version: SMPP_3_4 });
  }

  /** A response that does not come breaks the link. */
  request(
    command: 'bind_transmitter' | 'submit_sm' | 'enquire_link' | 'unbind',
    fields: object,
  ): Promise<Pdu> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => this.break(new Error(`No response to ${command}`)),
        RESPONSE_WAIT_MS,
      );
      const fail = (error: Error) => {
        clearTimeout(timer);
        reject(error);
      };
      this.waiting.add(fail);
      const isSent = this.session[command](fields, response => {
        clearTimeout(timer);
        this.waiting.delete(fail);
        resolve(response);
      });
      if (!isSent) this.break(new Error('The connection to the SMS centre is closed'));
    });
  }

  async close(): Promise<void> {
    await this.request('unbind', {}).catch(() => undefined);
    this.break(new Error('Shutting down'));
  }

  private async bind(credentials: object): Promise<void> {
    const { command_status: status } = await this.request('bind_transmitter', credentials);
    if (status === 0) return;
    const error = new Error(`The SMS centre refused the bind with status ${status}`);
    this.break(error);
    throw error;
  }

  private break(error: Error): void {
    this.isBroken = true;
    clearInterval(this.keepAlive);
    this.session.destroy();
    for (const fail of this.waiting) fail(error);
    this.waiting.clear();
  }
}
