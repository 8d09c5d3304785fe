import { type AxiosInstance, create, isAxiosError } from 'axios';

import type { NetworkService } from '@/adapters/network';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { getErrorBody } from '@/utils/apiError';

const FOREGROUND_TIMEOUT_MS = 15 * SECOND_MS;
/** Android ends a background job after 15 s. */
const BACKGROUND_TIMEOUT_MS = 8 * SECOND_MS;
export const FILE_TIMEOUT_MS = 3 * MINUTE_MS;

export interface ClientHooks {
  getToken(): string | null;
  isInForeground(): boolean;
  onServerTime(serverTime: number, requestedAt: number): void;
  onTokenRejected(token: string): void;
}

export function createHttpClient(network: NetworkService, hooks: ClientHooks): AxiosInstance {
  const client = create({
    baseURL: `${network.apiUrl}/v1`,
    adapter: network.sendRequest,
    responseType: 'json',
    // A captive portal can answer 200 with a page, which must not count as a confirmation.
    transitional: { silentJSONParsing: false },
  });
  const sentRequests = new WeakMap<object, { token: string | null; requestedAt: number }>();

  client.interceptors.request.use(
    (config) => {
      const token = hooks.getToken();
      if (token) config.headers.Authorization = `Bearer ${token}`;
      config.timeout ||= hooks.isInForeground() ? FOREGROUND_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS;
      sentRequests.set(config, { token, requestedAt: Date.now() });
      return config;
    },
    null,
    // The request takes the token of the account that is current at the moment of the call.
    { synchronous: true },
  );

  client.interceptors.response.use(
    (response) => {
      const serverTime = response.data?.server_time ?? response.data?.items?.[0]?.server_time;
      const request = sentRequests.get(response.config);
      if (serverTime && request) hooks.onServerTime(Date.parse(serverTime), request.requestedAt);
      return response;
    },
    (error: unknown) => {
      const token = isAxiosError(error) && error.config && sentRequests.get(error.config)?.token;
      if (token && getErrorBody(error)?.code === 'unauthenticated') hooks.onTokenRejected(token);
      throw error;
    },
  );
  return client;
}
