import type { User } from '@car-marketplace/contract/auth/records';

/** The signed-in user behind a request or a socket. */
export interface Caller {
  userId: string;
  sessionId: string;
  phone: string;
  role: User['role'];
}

/** Null if the token is bad or old, or its session has ended. */
export type Identify = (accessToken: string) => Promise<Caller | null>;
