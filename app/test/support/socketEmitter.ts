const realSocket = globalThis.WebSocket;

/** One connection, with the test on the server's side of it. */
class Connection {
  onopen;
  onmessage;
  onclose;
  sent = [];
  closed = false;
  url: string;

  constructor(url: string) {
    this.url = url;
    emitter.connections.push(this);
    Promise.resolve().then(() => this.onopen?.());
  }

  send(text: string) {
    const frame = JSON.parse(text);
    this.sent.push(frame);
    if (frame.type === 'auth' && emitter.admits) this.emit({ type: 'ready' });
  }

  close() {
    this.closed = true;
  }

  emit(frame: object) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  drop(code = 1006) {
    this.closed = true;
    this.onclose?.({ code });
  }
}

const emitter = {
  connections: [] as Connection[],
  /** Whether `auth` is answered with `ready`. */
  admits: true,
  get latest() {
    return emitter.connections.at(-1);
  },
};

/** Puts an in-process emitter in place of the server's socket, for each test of the block. */
export function useSocketEmitter() {
  beforeEach(() => {
    Object.assign(emitter, { connections: [], admits: true });
    globalThis.WebSocket = Connection;
  });
  afterEach(() => {
    globalThis.WebSocket = realSocket;
  });
  return emitter;
}
