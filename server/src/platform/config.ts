export type Mode = 'demo' | 'production';

export interface Config {
  mode: Mode;
  /** Lets the command line's imports in. */
  operatorToken: string;
  /** Hosts, other than our own, whose photos the app may show. */
  photoHosts: string[];
  /** Addresses or ranges of the proxies whose `X-Forwarded-*` headers are believed. */
  trustedProxies: string[];
  requestsPerMinutePerAddress: number;
  smsPerHourPerAddress: number;
  smsPerMinuteOverall: number;
  /** Off in the demo, where every account is the portal stand-in's one person. */
  onePendingHandoverPerPerson: boolean;
}

const LOOPBACK = /^(?:::1|(?:::ffff:)?127(?:\.\d+){3})$/;

/** In the demo, the machine it runs on plays many users. */
export function isExemptFromAddressLimits(config: Config, address: string): boolean {
  return config.mode === 'demo' && LOOPBACK.test(address);
}
