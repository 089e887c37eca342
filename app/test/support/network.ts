import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

const send = axios.getAdapter('http');

let faults: { route: string; code: string; reachesServer: boolean }[] = [];
const stalled = new Set<string>();

/** What lies between the app and the server. A route is written as `PATCH /me`. */
export const network = {
  requests: [] as { route: string; headers: Record<string, string>; status?: number }[],
  requestsTo: (route: string) => network.requests.filter(request => request.route === route),

  goOffline: () => act(() => NetInfo.setConnected(false)),
  goOnline: () => act(() => NetInfo.setConnected(true)),

  /** The server carries the next such request out, and the app never hears of it. */
  loseNextReply: (route: string) => faults.push({ route, code: 'ECONNRESET', reachesServer: true }),
  timeOutNext: (route: string) => faults.push({ route, code: 'ETIMEDOUT', reachesServer: false }),
  /** The next such request is neither answered nor failed. */
  stallNext: (route: string) => stalled.add(route),

  reset() {
    NetInfo.setConnected(true);
    network.requests = [];
    faults = [];
    stalled.clear();
  },
};

axios.defaults.proxy = false;
axios.defaults.adapter = async config => {
  const route = `${config.method.toUpperCase()} ${new URL(config.url).pathname}`;
  const request = { route, headers: config.headers.toJSON(), status: undefined };
  network.requests.push(request);

  if (stalled.delete(route)) await new Promise(() => {});
  const fault = faults.find(planned => planned.route === route);
  faults = faults.filter(planned => planned !== fault);
  if (fault?.reachesServer) await send(config);
  if (fault) throw new AxiosError(fault.code, fault.code, config);

  const reply = await send(config);
  request.status = reply.status;
  return reply;
};
