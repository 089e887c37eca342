/** Lets requests in flight finish on the first signal. A second one ends the process at once. */
export function closeOnSignal(close: () => Promise<void>): void {
  const signals = ['SIGINT', 'SIGTERM'] as const;
  function onSignal() {
    for (const signal of signals) process.off(signal, onSignal);
    void close().then(() => process.exit(0));
  }
  for (const signal of signals) process.on(signal, onSignal);
}
