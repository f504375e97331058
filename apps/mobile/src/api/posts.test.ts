import { mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost } from '../../tests/fixtures';
import { postKeys } from './postCache';
import { publishPost } from './posts';
import { queryClient } from './queryClient';

it('leaves five pages of a long feed to refetch after a new post', async () => {
  const cursors = Array.from({ length: 50 }, (_cursor, index) => String(index));
  const pages = cursors.map((id) => buildPage([buildPost({ id })], 'next'));
  queryClient.setQueryData(postKeys.list({}), { pages, pageParams: cursors });
  mockRoute('POST /posts', ({ body }) => buildPost(body));

  await publishPost({ text: 'Hello' }, 'key-1');

  expect(queryClient.getQueryData(postKeys.list({})).pages).toHaveLength(5);
});
