import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios';

import { createCrashReporter } from './crashReporter';

const mockTransport = { send: jest.fn(async () => ({})), flush: async () => true };

// The real SDK, with a transport that records envelopes and sends nothing.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  return {
    ...sentry,
    init: (options) =>
      sentry.init({
        ...options,
        enableNative: false,
        transport: () => mockTransport,
        // This integration requests source maps from Metro.
        integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
      }),
  };
});

const dsn = 'https://key@sentry.test/1';
const searchUrl = 'https://degul.test/search?q=secret-term';
const requestConfig = { url: searchUrl, headers: { Authorization: 'Bearer secret-token' } };

async function readSentText() {
  await Sentry.flush();
  return JSON.stringify(mockTransport.send.mock.calls);
}

afterEach(async () => {
  await Sentry.getClient()?.close();
  Sentry.getIsolationScope().clearBreadcrumbs();
  mockTransport.send.mockClear();
});

it('sends nothing without a DSN', async () => {
  createCrashReporter(undefined).reportError(new Error('render failed'));

  expect(await readSentText()).toBe('[]');
});

it('sends an axios error without its URL and headers', async () => {
  createCrashReporter(dsn).reportError(new AxiosError('Network Error', 'ERR', requestConfig));

  const sentText = await readSentText();
  expect(sentText).toContain('Network Error');
  expect(sentText).not.toContain('secret');
});

it('sends a thrown object without its values', async () => {
  createCrashReporter(dsn).reportError({ status: 500, config: requestConfig });

  const sentText = await readSentText();
  expect(sentText).toContain('config, status');
  expect(sentText).not.toContain('secret');
});

it('records a request without its query, because native crash reports include the scope', () => {
  createCrashReporter(dsn);

  Sentry.addBreadcrumb({ type: 'http', category: 'xhr', data: { url: searchUrl } });

  const breadcrumb = Sentry.getIsolationScope().getLastBreadcrumb();
  expect(breadcrumb.data.url).toBe('https://degul.test/search');
});
