import { screen } from '@testing-library/react-native';

import { createPendingResponse, mockRoute } from '../../tests/fakeApi';
import { receiveMessage } from '../../tests/fakeSocket';
import { buildPage, buildStore, ownStore } from '../../tests/fixtures';
import { openStore } from '../../tests/openStore';
import { findButton, getButton, pressButtons, queryButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

const hourMs = 60 * 60 * 1000;

it('shows the cached summary before its own request completes', async () => {
  mockRoute('GET /search', buildPage([buildStore()]));
  mockRoute('GET /stores/store-1', createPendingResponse());
  const { user } = await renderScreen('Search');

  await pressButtons(user, 'Orbit Capsules');

  expect(screen.getByRole('heading', { name: 'Orbit Capsules' })).toBeVisible();
});

it.each([
  [{ ratingSum: 0, reviewCount: 0 }, '— · 0 reviews'],
  [{ ratingSum: 87, reviewCount: 20 }, '4.4 · 20 reviews'],
])('shows the rating of %j as "%s"', async (overrides, expectedText) => {
  await openStore(overrides);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  [true, hourMs, 'Open · until 22:00'],
  [false, 30 * hourMs, 'Closed · opens Tue 22:00'],
  [true, -hourMs, 'See hours'],
])('shows isOpen %s with a change in %d ms as "%s"', async (isOpen, delayMs, expectedText) => {
  await openStore({
    openState: { isOpen, nextChange: { at: Date.now() + delayMs, weekday: 2, time: '22:00' } },
  });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  ['Call', 'tel:+8221234567'],
  ['Website', 'https://shop.example.com'],
])('opens %s as %s', async (buttonName, expectedUrl) => {
  const { user, services } = await openStore({
    phone: '+82 2-123-4567',
    website: 'https://shop.example.com',
  });

  await pressButtons(user, buttonName);

  expect(services.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('copies the address', async () => {
  const { user, services } = await openStore();

  await pressButtons(user, 'Copy');

  expect(services.copyText).toHaveBeenCalledWith('18 Jandari-ro 6-gil');
});

it('opens directions on the web when the map app is missing', async () => {
  const { user, services } = await openStore();
  services.openUrl.mockRejectedValueOnce(new Error('no app handles the URL'));

  await pressButtons(user, 'Directions', 'Kakao Map');

  expect(services.openUrl).toHaveBeenLastCalledWith(
    'https://map.kakao.com/link/to/Orbit%20Capsules,37.5535,126.9215',
  );
});

it('saves the store', async () => {
  const { user } = await openStore();
  mockRoute('GET /stores/store-1', createPendingResponse());

  await pressButtons(user, 'Save');

  expect(await findButton('Saved')).toBeVisible();
});

it('offers the owner a store post instead of a review', async () => {
  await openStore(ownStore);

  expect(getButton('New store post')).toBeVisible();
  expect(queryButton('Write review')).toBeNull();
});

it('updates on store:update', async () => {
  const { services } = await openStore();
  mockRoute('GET /stores/store-1', buildStore({ description: 'Now with 200 machines' }));

  await receiveMessage(services, { type: 'store:update', channel: 'store:store-1' });

  expect(await screen.findByText('Now with 200 machines')).toBeVisible();
});

it.each(['Save', 'Add goods tag', 'Write review'])(
  'disables %s while offline',
  async (buttonName) => {
    const { setOnline } = await openStore();

    setOnline(false);

    expect(getButton(buttonName)).toBeDisabled();
  },
);
