declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  export interface Pdu {
    command: string;
    command_status: number;
    message_id?: string;
    isResponse(): boolean;
    response(): Pdu;
  }

  /** False if the connection cannot be written to. */
  type Command = (fields: object, onResponse: (response: Pdu) => void) => boolean;

  export interface Session extends EventEmitter {
    bind_transmitter: Command;
    submit_sm: Command;
    enquire_link: Command;
    unbind: Command;
    send(pdu: Pdu): boolean;
    destroy(): void;
  }

  const smpp: {
    connect(options: { host: string; port?: number; tls: boolean }): Session;
    errors: Record<'ESME_RTHROTTLED' | 'ESME_RMSGQFUL', number>;
  };
  export default smpp;
}
