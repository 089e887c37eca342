const DEMO_ON_THIS_MACHINE = 'http://localhost:3000';

export function serverAddress(): string {
  return (process.env.EXPO_PUBLIC_SERVER_URL || DEMO_ON_THIS_MACHINE).replace(/\/+$/, '');
}
