import { screen } from '@testing-library/react-native';

import { createPendingResponse, mockRoute } from '../../tests/fakeApi';
import { buildPage, currentUser } from '../../tests/fixtures';
import { findButton, findRequest, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

function openWatches() {
  mockRoute('GET /me/watched-goods', buildPage([{ id: 'watch-1', label: 'tiny bear' }]));
  return renderScreen('WatchedGoods', { viewer: currentUser });
}

it('watches a typed label', async () => {
  const { user } = await openWatches();
  await pressButtons(user, 'Watch goods');

  await user.paste(screen.getByLabelText('Goods name'), 'glow whale');
  await pressButtons(user, 'Watch');

  expect((await findRequest('POST /me/watched-goods')).body).toEqual({ label: 'glow whale' });
});

it('removes a watch before the list reloads', async () => {
  const { user } = await openWatches();
  const removeButton = await findButton('Remove tiny bear');
  mockRoute('GET /me/watched-goods', createPendingResponse());

  await user.press(removeButton);

  expect(await screen.findByText('Hunting for something?')).toBeVisible();
});

it('opens the map filtered by a watched label', async () => {
  const { user } = await openWatches();

  await pressButtons(user, 'tiny bear, Find nearby');

  expect((await findRequest('GET /stores')).query.goods).toBe('tiny bear');
});
