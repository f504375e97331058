import { screen } from '@testing-library/react-native';

import { mockRoute, resetApi } from '../../../tests/fakeApi';
import { buildStore } from '../../../tests/fixtures';
import { findRequest, pressButtons } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

function denyLocation({ geolocation }) {
  geolocation.getCurrentPosition.mockResolvedValue({ status: 'denied' });
}

it('starts on the last searched place when location is denied', async () => {
  mockRoute('GET /places', {
    items: [{ name: 'Seomyeon', region: 'Busan', lat: 35.15, lng: 129.06, zoom: 15 }],
  });
  const { user, restartApp } = await renderScreen('Map', { prepareServices: denyLocation });
  await user.paste(screen.getByRole('searchbox'), 'seomyeon');
  await pressButtons(user, 'Seomyeon, Busan');
  resetApi();

  await restartApp();

  expect((await findRequest('GET /stores')).query.bbox).toMatch(/^129\./);
});

it('lists the nearest stores when none in view has the goods', async () => {
  mockRoute('GET /goods', { items: [{ label: 'tiny bear', storeCount: 1 }] });
  mockRoute('GET /stores/nearest', { items: [buildStore({ name: 'Penguin Pulls' })] });
  const { user } = await renderScreen('Map');
  await user.paste(screen.getByRole('searchbox'), 'tiny');

  await pressButtons(user, 'tiny bear, At 1 store');

  expect(await screen.findByText('Penguin Pulls')).toBeVisible();
});
