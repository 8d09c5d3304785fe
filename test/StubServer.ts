import { AxiosError } from 'axios';

const FAILURES = {
  unavailable: [503, '{"code":"unhealthy","message":"failed checks: database"}'],
  rateLimited: [429, '{"code":"rate_limited","message":"rate limit exceeded"}'],
  unauthenticated: [401, '{"code":"unauthenticated","message":"invalid token"}'],
  proxyNotFound: [404, '<html>Not found</html>'],
  proxyJsonNotFound: [404, '{"error":"no route"}'],
  captivePortal: [200, '<html>Accept the terms</html>'],
};
const REJECTION = [409, '{"code":"trip_alerted","message":"cannot extend"}'];
const EARLIER_DUE_TIME = [422, '{"code":"invalid_fields","message":"due_at must be later"}'];
const NOT_FOUND = [404, '{"code":"not_found","message":"resource not found"}'];

export const RETRYABLE_MODES = ['offline', 'responseLost', ...Object.keys(FAILURES)];

/** The routes that the offline queue calls, with injectable failures. A token is its account's id. */
export class StubServer {
  apiUrl = 'https://api.example';
  /** `healthy`, `rejecting` or one of RETRYABLE_MODES. */
  mode = 'healthy';
  trips = new Map();
  /** The requests that reached the application. */
  requests = [];
  /** Requests to this path never get a response. */
  hangingPath = null;

  async sendRequest(config) {
    const { mode } = this;
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (mode === 'offline') throw networkError;
    if (config.url === this.hangingPath) await new Promise(() => {});

    const [status, data] =
      mode === 'rejecting' ? REJECTION : (FAILURES[mode] ?? this.handleRequest(config));
    if (mode === 'responseLost') throw networkError;
    const response = { status, data, headers: {}, config };
    if (status >= 400) throw new AxiosError('failed', undefined, config, null, response);
    return response;
  }

  listActions() {
    return this.requests.map((request) => request.action);
  }

  handleRequest({ url, data, headers }) {
    const [, resource, tripId, action = resource] = url.split('/');
    const accountId = headers.Authorization?.replace('Bearer ', '');
    const body = data && JSON.parse(data);
    this.requests.push({ action, tripId: tripId ?? body?.id, accountId, body });

    if (action === 'trips' && !this.trips.has(body.id)) {
      this.trips.set(body.id, { ...body, owner_id: accountId, status: 'planned', ended_at: null });
    }
    if (resource !== 'trips' || !tripId) return [200, '{}'];
    const trip = this.trips.get(tripId);
    if (trip?.owner_id !== accountId) return NOT_FOUND;

    if (action === 'start' && trip.status === 'planned') trip.status = 'active';
    if (action === 'extend' && body.due_at < trip.due_at) return EARLIER_DUE_TIME;
    if (action === 'extend') trip.due_at = body.due_at;
    if (action === 'check-in' || action === 'cancel') {
      Object.assign(trip, { status: 'returned', ended_at: new Date().toISOString() });
    }
    return [200, JSON.stringify(trip)];
  }
}
