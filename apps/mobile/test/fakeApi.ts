import axios, { AxiosError } from 'axios';
import { buildBadges, buildLedger, buildProfile } from './fixtures';

/** A response with a chosen status. Any other reply value is sent as a 200 JSON body. */
export class FakeResponse {
  constructor(status, data = '', contentType = 'application/json') {
    Object.assign(this, { status, data, headers: { 'content-type': contentType } });
  }
}

export function buildErrorResponse(status, code) {
  return new FakeResponse(status, { code, message: code });
}

function buildDefaultReplies() {
  return {
    'GET /me': buildProfile(),
    'GET /ledger': buildLedger(),
    'GET /vehicles': { vehicles: [] },
    'GET /routes': { routes: [] },
    'GET /trips': { trips: [], nextCursor: null },
    'GET /history': { items: [], nextCursor: null },
    'GET /notifications': { items: [], unreadCount: 0, readId: 0, nextCursor: null },
    'GET /blocks': { users: [] },
    'GET /badges': { badges: buildBadges() },
    'GET /months': { months: [] },
    'GET /leaderboard': { currency: 'USD', entries: [] },
  };
}

/**
 * Answers the app's HTTP requests from `replies`, keyed as "GET /ledger". A reply is a value, or a
 * function of the request. A request with no reply fails as a lost connection does, so by default
 * every write stays pending.
 */
export function installFakeApi(replies = {}) {
  const api = {
    replies: { ...buildDefaultReplies(), ...replies },
    isOffline: false,
    requests: [],
    listRequests: (route) => api.requests.filter((request) => request.route === route),
  };

  axios.defaults.adapter = async (config) => {
    const [address, search] = config.url.split('?');
    const route = `${config.method.toUpperCase()} ${address.replace(/^https?:\/\/[^/]+/, '')}`;
    const request = {
      route,
      query: Object.fromEntries(new URLSearchParams(search ?? '')),
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers.toJSON(),
    };
    api.requests.push(request);

    const reply = api.isOffline ? undefined : api.replies[route];
    const result = typeof reply === 'function' ? await reply(request) : reply;
    if (result === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = {
      ...(result instanceof FakeResponse ? result : new FakeResponse(200, result)),
      config,
    };
    if (response.status < 300) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
  };
  return api;
}
