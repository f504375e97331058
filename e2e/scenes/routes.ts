import type { Route } from '@playwright/test';

import type { Step } from './scene';

/** The length limit of each text field in a response. */
const maxLengths: Record<string, number> = {
  nickname: 16,
  name: 40,
  text: 300,
  excerpt: 300,
  address: 200,
  description: 1000,
  label: 20,
};

/** Handles the API requests whose path matches `path`. A later route takes precedence. */
function routeRequests(path: RegExp, handleRoute: (route: Route) => Promise<void> | void): Step {
  return (page) =>
    page.route(
      (url) => path.test(url.pathname),
      (route) => (route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback()),
    );
}

export function stallRequests(path: RegExp, onRequest?: (route: Route) => void): Step {
  return routeRequests(path, (route) => onRequest?.(route));
}

/** The app retries a read after a 5xx `status`, and offers to retry a write. */
export function failRequests(path: RegExp, status = 400): Step {
  return routeRequests(path, (route) => route.fulfill({ status, json: { code: 'internal' } }));
}

/** Fails every request that has a cursor. */
export function failNextPages(): Step {
  return (page) =>
    page.route(
      (url) => url.searchParams.has('cursor'),
      (route) => route.fulfill({ status: 400, json: { code: 'internal' } }),
    );
}

/** Answers a list with no items, and a single item with 404. */
export function emptyResponses(path: RegExp): Step {
  return routeRequests(path, (route) => {
    const isSingleItem = /[0-9a-f-]{36}$/.test(new URL(route.request().url()).pathname);
    return route.fulfill(
      isSingleItem
        ? { status: 404, json: { code: 'not_found' } }
        : { json: { items: [], nextCursor: null } },
    );
  });
}

function transformResponses(path: RegExp, transformBody: (body: string) => unknown): Step {
  return routeRequests(path, async (route) => {
    if (route.request().method() !== 'GET') {
      return route.fallback();
    }
    const response = await route.fetch();
    return route.fulfill({ response, json: transformBody(await response.text()) });
  });
}

export function overrideFields(path: RegExp, fields: object): Step {
  return transformResponses(path, (body) => ({ ...(JSON.parse(body) as object), ...fields }));
}

export function overrideItemFields(path: RegExp, fields: object): Step {
  return transformResponses(path, (body) => {
    const list = JSON.parse(body) as { items: object[] };
    return { ...list, items: list.items.map((item) => ({ ...item, ...fields })) };
  });
}

/** Pads every text in every response to its length limit. */
export function lengthenTexts(): Step {
  return transformResponses(/./, (body): unknown =>
    JSON.parse(body, (key, value: unknown) =>
      typeof value === 'string' ? value.padEnd(maxLengths[key] ?? 0, '아주 긴 이름과 글 ') : value,
    ),
  );
}
