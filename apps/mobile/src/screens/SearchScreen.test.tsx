import { screen } from '@testing-library/react-native';

import { buildProblem, mockRoute } from '../../tests/fakeApi';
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

describe('while results update during Hangul composition', () => {
  async function typeHangul() {
    const { user } = await renderScreen('Search');
    const input = screen.getByRole('searchbox');
    await user.type(input, '키링');
    await screen.findByText('No matches for ‘키링’');
    return input;
  }

  it('does not remount the input', async () => {
    const input = await typeHangul();

    expect(screen.getByRole('searchbox')).toBe(input);
  });

  it('does not write the value back', async () => {
    const input = await typeHangul();

    expect(input.props.value).toBeUndefined();
  });
});

it('requests posts in the chosen order', async () => {
  const { user } = await searchFor('keychain');
  await user.press(screen.getByRole('radio', { name: 'Posts' }));

  await pressButtons(user, 'Sort by: Newest', 'Comments');

  expect((await findRequest('GET /search')).query).toEqual({
    scope: 'posts',
    q: 'keychain',
    sort: 'comments',
  });
});

it('loads failed results on Retry', async () => {
  mockRoute('GET /search', ({ query }) =>
    query.q ? buildProblem(500, 'internal') : buildPage([]),
  );
  const { user } = await searchFor('orb');
  const retryButton = await findButton('Retry');
  mockRoute('GET /search', buildPage([buildStore()]));

  await user.press(retryButton);

  expect(await findButton('Orbit Capsules')).toBeVisible();
});
