import { AxiosError } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { configureHttpClient, httpClient } from '../src/api/httpClient';

export const apiUrl = 'https://api.test';

let handlers = {};
let requests = [];

class StatusResponse {
  constructor(status, body) {
    Object.assign(this, { status, body });
  }
}

configureHttpClient(apiUrl);

// A GET without a handler receives an empty list, and any other request receives 204.
new MockAdapter(httpClient).onAny().reply(async (config) => {
  const url = new URL(config.url);
  const request = {
    route: `${config.method.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: config.headers,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    reportProgress: (progress) => config.onUploadProgress({ progress }),
  };
  requests.push(request);

  const handler = handlers[request.route];
  if (handler === undefined) {
    return config.method === 'get' ? [200, { items: [], nextCursor: null }] : [204];
  }
  const response = await (typeof handler === 'function' ? handler(request) : handler);
  return response instanceof StatusResponse ? [response.status, response.body] : [200, response];
});

/** Answers `route`, such as 'GET /posts', with a body, a problem, or a promise or function of either. */
export function mockRoute(route, handler) {
  handlers[route] = handler;
}

export function buildProblem(status, code, errors) {
  return new StatusResponse(status, { title: code, detail: code, status, code, errors });
}

/** The handler of a request whose response is lost. */
export function failWithNetworkError() {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

/** A response that arrives when the test calls `resolve`. */
export function createPendingResponse() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return Object.assign(promise, { resolve });
}

/** Lists the requests to `route`, or all requests. */
export function listRequests(route) {
  return requests.filter((request) => route === undefined || request.route === route);
}

export function listIdempotencyKeys(route) {
  return listRequests(route).map(({ headers }) => headers['Idempotency-Key']);
}

export function resetApi() {
  handlers = {};
  requests = [];
}
