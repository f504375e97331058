import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../tests/fakeApi';
import { buildGoodsTag, buildPage, buildStore } from '../../tests/fixtures';
import { findButton, findRequest, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

async function searchFor(term) {
  const app = await renderScreen('Search');
  await app.user.type(screen.getByRole('searchbox'), term, { submitEditing: true });
  return app;
}

it('quotes a term without matches', async () => {
  await searchFor('zebra');

  expect(await screen.findByText('No matches for ‘zebra’')).toBeVisible();
});

it('says when results are limited', async () => {
  mockRoute('GET /search', { ...buildPage([buildStore()]), limited: true });

  await searchFor('orb');

  expect(await screen.findByText('Limited results')).toBeVisible();
});

it('shows which goods tag matched', async () => {
  mockRoute('GET /search', buildPage([buildStore({ matchedGoods: buildGoodsTag() })]));

  await searchFor('bear');

  expect(await findButton('Orbit Capsules, tiny bear seen 2h ago')).toBeVisible();
});

it('neither remounts the input nor writes its value while results update', async () => {
  const { user } = await renderScreen('Search');
  const input = screen.getByRole('searchbox');

  await user.type(input, '키링');
  await screen.findByText('No matches for ‘키링’');

  expect(screen.getByRole('searchbox')).toBe(input);
  expect(input.props.value).toBeUndefined();
});

it('repeats a recent search after a restart', async () => {
  const { user, restartApp } = await searchFor('zebra');
  await restartApp();

  await pressButtons(user, 'zebra');

  expect(await screen.findByText('No matches for ‘zebra’')).toBeVisible();
});

it('opens the map for trending goods', async () => {
  mockRoute('GET /goods/trending', { items: [{ label: 'dino', storeCount: 2 }] });
  const { user } = await renderScreen('Search');

  await pressButtons(user, 'dino');

  expect((await findRequest('GET /stores')).query.goods).toBe('dino');
});
