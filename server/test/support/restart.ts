import { startServer } from './server';

/** A server that can be stopped and started again on the same database. */
export async function startRestartable() {
  const first = await startServer();
  const { database } = first;
  const close = database.close;
  database.close = async () => undefined;
  let running = first;
  return {
    first,
    /** Runs `whileDown` between the stop and the start. Resolves to the new server. */
    async restart(whileDown: () => Promise<unknown>) {
      await running.close();
      await whileDown();
      return (running = await startServer({ database, keys: first.platform.keys }));
    },
    close: () => running.close().then(close),
  };
}
