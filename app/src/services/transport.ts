import { type Endpoint, fillPath } from '@car-marketplace/contract/endpoint';
import { type ErrorCode, errorReply } from '@car-marketplace/contract/errors';
import { SERVER_TIME_HEADER } from '@car-marketplace/contract/headers';
import axios, { type AxiosResponse, isAxiosError } from 'axios';

import { parseJson } from '../utils/json';
import { online } from './connectivity';
import { CallFailure } from './failure';
import { noteServerTime } from './serverClock';
import { serverAddress } from './serverAddress';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

export interface Outgoing {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string | undefined>;
  signal?: AbortSignal;
  /** Told how much of the body has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const http = axios.create({
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
  // The server sets no cookie, and each call would wait while axios looked for one.
  withXSRFToken: false,
});

function connectionFailure(error: unknown): CallFailure {
  if (isAxiosError(error) && error.code === 'ETIMEDOUT') return new CallFailure('timeout');
  return new CallFailure(online.get() ? 'network' : 'offline');
}

function refusal(body: unknown): CallFailure {
  const { data } = errorReply.safeParse(body);
  // A reply that is not ours came from a proxy or a captive portal.
  if (!data) return new CallFailure('unavailable');
  // A code from a newer server is worded as an unknown error.
  return new CallFailure(data.error.code as ErrorCode, data.error);
}

function fileOf({ status, data }: AxiosResponse<ArrayBuffer>): Uint8Array {
  const bytes = new Uint8Array(data);
  if (status >= 300) throw refusal(parseJson(new TextDecoder().decode(bytes)));
  return bytes;
}

function jsonOf({ status, data, headers }: AxiosResponse<unknown>): unknown {
  noteServerTime(Number(headers[SERVER_TIME_HEADER]));
  if (status >= 300 || (typeof data === 'string' && data !== '')) throw refusal(data);
  return data;
}

/** One exchange with the server. It knows nothing of sessions, and never repeats itself. */
export async function exchange(endpoint: Endpoint, outgoing: Outgoing): Promise<unknown> {
  if (!online.get()) throw new CallFailure('offline');
  const { params, query, body, headers, signal, onProgress } = outgoing;
  const response = await http
    .request<ArrayBuffer>({
      method: endpoint.method,
      url: serverAddress() + fillPath(endpoint.path, params),
      params: query,
      data: body,
      headers: {
        ...headers,
        'content-type': endpoint.upload
          ? 'application/octet-stream'
          : body !== undefined && 'application/json',
      },
      responseType: endpoint.download ? 'arraybuffer' : 'json',
      timeout: endpoint.upload ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      signal,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    })
    .catch((error: unknown) => {
      throw connectionFailure(error);
    });
  return endpoint.download ? fileOf(response) : jsonOf(response);
}
