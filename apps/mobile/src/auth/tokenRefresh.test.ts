import { getMe } from '@degul/api-client';
import { waitFor } from '@testing-library/react-native';

import { buildProblem, createPendingResponse, listRequests, mockRoute } from '../../tests/fakeApi';
import { buildSession, currentUser } from '../../tests/fixtures';
import { getSession, setSession } from './session';

const unauthorized = buildProblem(401, 'unauthenticated');
const refreshedSession = { ...buildSession(), accessToken: 'access-2', refreshToken: 'refresh-2' };

beforeEach(() => {
  setSession(buildSession());
  mockRoute('GET /me', ({ headers }) =>
    headers.Authorization === 'Bearer access-2' ? currentUser : unauthorized,
  );
  mockRoute('POST /auth/refresh', refreshedSession);
});

it('replays a rejected request with the new token', async () => {
  const { data } = await getMe();

  expect(data).toEqual(currentUser);
});

it('shares one refresh between concurrent rejections', async () => {
  await Promise.all([getMe(), getMe(), getMe()]);

  expect(listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('signs out when the refresh token is rejected', async () => {
  mockRoute('POST /auth/refresh', unauthorized);

  await expect(getMe()).rejects.toThrow();

  expect(getSession()).toBeNull();
});

it('signs out when the replayed request is rejected', async () => {
  mockRoute('GET /me', unauthorized);

  await expect(getMe()).rejects.toThrow();

  expect(getSession()).toBeNull();
});

it.each([
  ['fails with 503', buildProblem(503, 'unavailable')],
  ['response is lost', () => Promise.reject(new Error('Network Error'))],
])('stays signed in when the refresh %s', async (_name, response) => {
  mockRoute('POST /auth/refresh', response);

  await expect(getMe()).rejects.toThrow();

  expect(getSession()).toEqual(buildSession());
});

it('does not restore a session that ended during the refresh', async () => {
  const refreshResponse = createPendingResponse();
  mockRoute('POST /auth/refresh', refreshResponse);
  const request = getMe({ throwOnError: false });
  await waitFor(() => expect(listRequests('POST /auth/refresh')).toHaveLength(1));

  setSession(null);
  refreshResponse.resolve(refreshedSession);
  await request;

  expect(getSession()).toBeNull();
});
