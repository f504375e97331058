import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

// A query string carries the map's bounding box or a search term.
const queryStringPattern = /\?\S+=\S*/g;
const tokenPattern = /Bearer \S+|eyJ[\w-]+\.[\w-]+\.[\w-]*/g;
const coordinatePattern = /\b\d{1,3}\.\d{3,}\b/g;

function redactText(text: string): string {
  return text
    .replace(queryStringPattern, '')
    .replace(tokenPattern, '[token]')
    .replace(coordinatePattern, '[coordinate]');
}

/** Keeps only a request's method, path and status. Other breadcrumbs can quote what the user typed. */
export function redactBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  if (breadcrumb.type !== 'http') {
    return null;
  }

  const request: Record<string, unknown> = breadcrumb.data ?? {};
  return {
    ...breadcrumb,
    message: undefined,
    data: {
      method: request.method,
      url: redactText(String(request.url)),
      status_code: request.status_code,
    },
  };
}

/** Removes coordinates, search terms and tokens from `event`. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    request: undefined,
    // Sentry copies a thrown object that is not an Error, such as an axios response, into `extra`.
    extra: undefined,
    message: event.message && redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
    // The native SDKs' breadcrumbs are merged in without passing through `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => redactBreadcrumb(breadcrumb) ?? []),
  };
}
