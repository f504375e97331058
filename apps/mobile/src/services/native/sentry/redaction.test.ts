import { redactBreadcrumb, redactEvent } from './redaction';

it.each([
  ['GET /search?q=%ED%82%A4%EB%A7%81&scope=posts failed', 'GET /search failed'],
  ['no store at 37.5535,126.9215', 'no store at [coordinate],[coordinate]'],
  ['rejected Bearer abc123', 'rejected [token]'],
  ['cannot parse eyJhbGc.eyJzdWI.c2ln', 'cannot parse [token]'],
  ['timeout of 15000ms exceeded', 'timeout of 15000ms exceeded'],
])('turns the error message "%s" into "%s"', (message, expected) => {
  const event = redactEvent({ message, exception: { values: [{ value: message }] } });

  expect(event).toEqual({ message: expected, exception: { values: [{ value: expected }] } });
});

it('removes the request from an event', () => {
  const event = redactEvent({ event_id: '1', request: { headers: { Authorization: 'token' } } });

  expect(event).toEqual({ event_id: '1' });
});

it('keeps only the method, path and status of a native request breadcrumb', () => {
  const expected = { method: 'GET', url: 'https://degul.test/stores', status_code: 200 };
  const data = { ...expected, 'http.query': 'bbox=126.9,37.5,127.0,37.6' };

  const event = redactEvent({ breadcrumbs: [{ type: 'http', data }] });

  expect(event.breadcrumbs).toEqual([{ type: 'http', data: expected }]);
});

it.each(['console', 'touch', 'navigation'])('drops a %s breadcrumb', (category) => {
  expect(redactBreadcrumb({ category, message: 'tiny bear' })).toBeNull();
});
