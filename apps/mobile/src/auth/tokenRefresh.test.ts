import { getMe } from '@degul/api-client';

import {
  buildProblem,
  createPendingResponse,
  failWithNetworkError,
  listRequests,
  mockRoute,
} from '../../tests/fakeApi';
import { buildSession, currentUser } from '../../tests/fixtures';
import { findRequest } from '../../tests/queries';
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
  ['response is lost', failWithNetworkError],
])('stays signed in when the refresh %s', async (_name, response) => {
  mockRoute('POST /auth/refresh', response);

  await expect(getMe()).rejects.toThrow();

  expect(getSession()).toEqual(buildSession());
});

describe('when the session changes during the refresh', () => {
  async function changeSessionDuringRefresh(newSession) {
    const refreshResponse = createPendingResponse();
    mockRoute('POST /auth/refresh', refreshResponse);
    const request = getMe({ throwOnError: false });
    await findRequest('POST /auth/refresh');

    setSession(newSession);
    refreshResponse.resolve(refreshedSession);
    await request;
  }

  it('does not restore the session that ended', async () => {
    await changeSessionDuringRefresh(null);

    expect(getSession()).toBeNull();
  });

  it('does not replay the request as the next member', async () => {
    await changeSessionDuringRefresh({
      accessToken: 'other-access',
      refreshToken: 'other-refresh',
      user: { ...currentUser, id: 'user-3' },
    });

    expect(listRequests('GET /me')).toHaveLength(1);
  });
});
