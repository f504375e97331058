import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProblem, createPendingResponse, listRequests, mockRoute } from '../../tests/fakeApi';
import { panMap } from '../../tests/FakeMapView';
import { buildStore } from '../../tests/fixtures';
import { findButton, getButton, queryButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import { invalidateAllQueries } from '../api/queryClient';

const nearStore = buildStore({ id: 'near', name: 'Near', lat: 37.553, lng: 126.92 });
const farStore = buildStore({ id: 'far', name: 'Far', lat: 37.565, lng: 126.92 });
const busan = { lat: 35.15, lng: 129.06 };

const getLastAreaQuery = () => listRequests('GET /stores').at(-1).query;

it('lists stores nearest first with their distance', async () => {
  mockRoute('GET /stores', { items: [farStore, nearStore], hasMore: false });

  await renderScreen('Map');

  const rows = await screen.findAllByRole('button', { name: /, [\d.]+ k?m$/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(['Near, 334 m', 'Far, 1.7 km']);
});

it('asks to zoom in when more stores match', async () => {
  mockRoute('GET /stores', { items: [nearStore], hasMore: true });

  await renderScreen('Map');

  expect(await screen.findByText('Zoom in to see more')).toBeVisible();
});

it('requests every selected category', async () => {
  const { user } = await renderScreen('Map');

  await user.press(screen.getByRole('checkbox', { name: 'Figures' }));
  await user.press(screen.getByRole('checkbox', { name: 'Trading cards' }));

  await waitFor(() => expect(getLastAreaQuery().categories).toBe('figures,trading_cards'));
});

it('does not search after a gesture', async () => {
  await renderScreen('Map');

  panMap(busan);

  await findButton('Search this area');
  expect(getLastAreaQuery().bbox).toMatch(/^126\./);
});

it('searches the panned area on request', async () => {
  const { user } = await renderScreen('Map');
  panMap(busan);

  await user.press(getButton('Search this area'));

  await waitFor(() => expect(getLastAreaQuery().bbox).toMatch(/^129\./));
});

it('applies a new filter to the panned area', async () => {
  const { user } = await renderScreen('Map');
  panMap(busan);

  await user.press(screen.getByRole('checkbox', { name: 'Figures' }));

  await waitFor(() => expect(getLastAreaQuery().bbox).toMatch(/^129\./));
});

it('ignores a slow response for an earlier filter', async () => {
  const slowResponse = createPendingResponse();
  mockRoute('GET /stores', ({ query }) =>
    query.categories ? { items: [nearStore] } : slowResponse,
  );
  const { user } = await renderScreen('Map');
  await user.press(screen.getByRole('checkbox', { name: 'Figures' }));
  await findButton('Near pin');

  await act(async () => slowResponse.resolve({ items: [farStore] }));

  expect(queryButton('Far pin')).toBeNull();
});

it('separates a cluster when it is pressed', async () => {
  mockRoute('GET /stores', { items: [nearStore, { ...farStore, lat: 37.5535 }], hasMore: false });
  const { user } = await renderScreen('Map');

  await user.press(await findButton('2 stores, zoom in'));

  expect(await findButton('Near pin')).toBeVisible();
});

it('requests open stores for Open now', async () => {
  const { user } = await renderScreen('Map');

  await user.press(screen.getByRole('checkbox', { name: 'Open now' }));

  await waitFor(() => expect(getLastAreaQuery().openNow).toBe('true'));
});

it("removes the previous filter's pins while offline", async () => {
  mockRoute('GET /stores', { items: [nearStore], hasMore: false });
  const { user, setOnline } = await renderScreen('Map');
  await findButton('Near, 334 m');
  setOnline(false);

  await user.press(screen.getByRole('checkbox', { name: 'Trading cards' }));

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Near\b/ })).toEqual([]));
});

it('offers a retry when the loaded stores cannot be refreshed', async () => {
  mockRoute('GET /stores', { items: [nearStore], hasMore: false });
  await renderScreen('Map');
  await findButton('Near, 334 m');
  mockRoute('GET /stores', buildProblem(429, 'rate_limited'));

  await act(async () => invalidateAllQueries());

  expect(await findButton(/Retry$/)).toBeVisible();
});
