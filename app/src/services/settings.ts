// The bundler writes EXPO_PUBLIC_* settings into the app, so none of them may be a secret.
declare const process: { env: Partial<Record<`EXPO_PUBLIC_${string}`, string>> };

const DEMO_ON_THIS_MACHINE = 'http://localhost:3000';

export function serverAddress(): string {
  return (process.env.EXPO_PUBLIC_SERVER_URL || DEMO_ON_THIS_MACHINE).replace(/\/+$/, '');
}

export function sentryDsn(): string | undefined {
  return process.env.EXPO_PUBLIC_SENTRY_DSN;
}
