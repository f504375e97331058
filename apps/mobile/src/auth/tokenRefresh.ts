import { refreshSession } from '@degul/api-client';
import { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';

import { expireSession, getSession, setSession } from './session';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The user whose access token the request carries. */
    userId?: string;
    isReplay?: boolean;
  }
}

let pendingRefresh: Promise<void> | null = null;

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** Signs out only if the server rejects `refreshToken`, not on a timeout or a 5xx response. */
async function rotateTokens(refreshToken: string): Promise<void> {
  const isCurrentSession = (): boolean => getSession()?.refreshToken === refreshToken;
  try {
    const { data } = await refreshSession({ body: { refreshToken } });
    if (isCurrentSession()) {
      setSession(data);
    }
  } catch (error) {
    if (isUnauthorized(error) && isCurrentSession()) {
      expireSession();
    }
    throw error;
  } finally {
    pendingRefresh = null;
  }
}

async function replayAfterRefresh(
  httpClient: AxiosInstance,
  error: unknown,
): Promise<AxiosResponse> {
  const session = getSession();
  const request = isAxiosError(error) ? error.config : undefined;
  if (!isUnauthorized(error) || !session || request?.userId !== session.user.id) {
    throw error;
  }
  if (request.isReplay) {
    expireSession();
    throw error;
  }

  const usedCurrentToken = request.headers.Authorization === `Bearer ${session.accessToken}`;
  if (usedCurrentToken) {
    pendingRefresh ??= rotateTokens(session.refreshToken);
  }
  await pendingRefresh;
  if (getSession()?.user.id !== request.userId) {
    throw error;
  }
  return httpClient.request({ ...request, isReplay: true });
}

/** Makes `httpClient` send the access token, and answer a 401 with one shared refresh and a replay. */
export function installAuthInterceptors(httpClient: AxiosInstance): void {
  httpClient.interceptors.request.use((request) => {
    const session = getSession();
    if (session && !request.url?.includes('/auth/')) {
      request.userId = session.user.id;
      request.headers.Authorization = `Bearer ${session.accessToken}`;
    }
    return request;
  });
  httpClient.interceptors.response.use(undefined, (error: unknown) =>
    replayAfterRefresh(httpClient, error),
  );
}
