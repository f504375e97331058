import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../tests/createTestServices';
import { mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost, buildStore, currentUser } from '../../tests/fixtures';
import { findSavedCache } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import { startSavingCache } from './persistedCache';
import { postKeys } from './postCache';
import { persistedQueryOptions, queryClient } from './queryClient';

beforeEach(() => mockRoute('GET /posts', buildPage([buildPost()])));

afterEach(() => jest.useRealTimers());

it('shows the feed after a cold start offline', async () => {
  const { services, setOnline, restartApp } = await renderScreen('Feed');
  await findSavedCache(services, 'Got the rare one!');
  setOnline(false);

  await restartApp();

  expect(await screen.findByText('Got the rare one!')).toBeVisible();
});

it('shows a store after a cold start offline', async () => {
  mockRoute('GET /stores/store-1', buildStore({ description: '180 machines' }));
  const { services, setOnline, restartApp } = await renderScreen('StoreDetail', {
    params: { storeId: 'store-1' },
  });
  await findSavedCache(services, '180 machines');
  setOnline(false);

  await restartApp();

  expect(await screen.findByText('180 machines')).toBeVisible();
});

it("does not restore another account's cache", async () => {
  const { services, setOnline, restartApp } = await renderScreen('Feed', { viewer: currentUser });
  await findSavedCache(services, 'Got the rare one!');
  setOnline(false);
  await services.secureStorage.removeItem('session');

  await restartApp();

  expect(await screen.findByText('Not available offline')).toBeVisible();
});

it('saves 60 of 1,000 loaded posts', async () => {
  const { services } = await renderScreen('Me');
  const pages = Array.from({ length: 50 }, (_page, pageIndex) =>
    buildPage(
      Array.from({ length: 20 }, (_post, index) => buildPost({ id: `${pageIndex}-${index}` })),
      'next',
    ),
  );

  await queryClient.fetchQuery({
    ...persistedQueryOptions,
    queryKey: postKeys.list({}),
    queryFn: () => ({ pages, pageParams: pages.map(() => 'next') }),
  });

  const savedCache = await findSavedCache(services, 'Got the rare one!');
  expect(savedCache.match(/Got the rare one!/g)).toHaveLength(60);
});

it('stays under the size limit of one stored value', async () => {
  const { services } = await renderScreen('Me');
  const loadQuery = (name, text) =>
    queryClient.fetchQuery({ ...persistedQueryOptions, queryKey: [name], queryFn: () => text });

  await Promise.all(
    Array.from({ length: 50 }, (_query, index) => loadQuery(index, '가'.repeat(50_000))),
  );
  await loadQuery('last', 'last query');

  expect(Buffer.byteLength(await findSavedCache(services, 'last query'))).toBeLessThan(2_000_000);
});

it('leaves no timer running after it is stopped', async () => {
  jest.useFakeTimers();
  const stopSaving = startSavingCache(createTestServices().keyValueStorage);
  queryClient.setQueryData(['first'], 'data');
  queryClient.setQueryData(['second'], 'data');
  await jest.advanceTimersByTimeAsync(1);

  stopSaving();

  expect(jest.getTimerCount()).toBe(0);
});
