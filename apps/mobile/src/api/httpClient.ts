import { client } from '@degul/api-client';
import axios from 'axios';
import i18next from 'i18next';

import { installAuthInterceptors } from '../auth/tokenRefresh';

const requestTimeoutMs = 15_000;

export const httpClient = axios.create({ timeout: requestTimeoutMs });

installAuthInterceptors(httpClient);
httpClient.interceptors.request.use((request) => {
  request.headers.set('Accept-Language', i18next.language);
  return request;
});

/** Sends the requests of the generated API functions to `apiUrl`. */
export function configureHttpClient(apiUrl: string): void {
  client.setConfig({ axios: httpClient, baseURL: apiUrl });
}
