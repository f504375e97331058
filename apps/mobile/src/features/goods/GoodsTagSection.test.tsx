import { mockRoute } from '../../../tests/fakeApi';
import { buildGoodsTag } from '../../../tests/fixtures';
import { openStore } from '../../../tests/openStore';
import { findRequest, pressButtons } from '../../../tests/queries';

const chipName = 'tiny bear, 2, seen 2h ago';

it.each([
  ['Still here', 'PUT /goods-tags/tag-1/availability', { availability: 'in_stock' }],
  ['Sold out', 'PUT /goods-tags/tag-1/availability', { availability: 'sold_out' }],
  ['Add my tag', 'POST /stores/store-1/goods-tags', { label: 'tiny bear' }],
  ['Watch', 'POST /me/watched-goods', { label: 'tiny bear' }],
])('sends "%s" to %s', async (buttonName, route, expectedBody) => {
  const { user } = await openStore({ goodsTags: [buildGoodsTag()] });

  await pressButtons(user, chipName, buttonName);

  expect((await findRequest(route)).body).toEqual(expectedBody);
});

it('filters the map with Find nearby', async () => {
  const { user } = await openStore({ goodsTags: [buildGoodsTag()] });

  await pressButtons(user, chipName, 'Find nearby');

  expect((await findRequest('GET /stores')).query.goods).toBe('tiny bear');
});

it('adds a suggested label', async () => {
  mockRoute('GET /goods', { items: [{ label: 'glow whale', storeCount: 3 }] });
  const { user } = await openStore();

  await pressButtons(user, 'Add goods tag', 'glow whale', 'Add');

  expect((await findRequest('POST /stores/store-1/goods-tags')).body).toEqual({
    label: 'glow whale',
  });
});
