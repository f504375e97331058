import { act, waitFor } from '@testing-library/react-native';

import { mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost } from '../../tests/fixtures';
import { renderPagedQuery } from '../../tests/renderPagedQuery';
import { blockMember } from './blocks';
import { usePostsQuery } from './posts';
import { queryClient } from './queryClient';

const loadedPageCount = 8;

/** Blocks a member while a long feed is loaded, and returns its posts. `lastPost` overrides fields of the last one. */
async function blockInLongFeed(lastPost) {
  mockRoute('PUT /me/blocks/blocked', {});
  mockRoute('GET /posts', ({ query }) => {
    const pageNumber = Number(query.cursor ?? 1);
    const overrides = pageNumber === loadedPageCount ? lastPost : {};
    return buildPage(
      [buildPost({ id: `post-${pageNumber}`, ...overrides })],
      String(pageNumber + 1),
    );
  });
  const feed = await renderPagedQuery(() => usePostsQuery({}), loadedPageCount);

  await act(() => blockMember('blocked'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return feed.current.items;
}

it('keeps every page of a long feed', async () => {
  const posts = await blockInLongFeed({});

  expect(posts).toHaveLength(loadedPageCount);
});

it("removes the member's posts from a long feed", async () => {
  const posts = await blockInLongFeed({ authorId: 'blocked' });

  expect(posts).toHaveLength(loadedPageCount - 1);
});

it("removes the member's store from the posts of a long feed", async () => {
  const posts = await blockInLongFeed({
    store: { id: 'store-1', ownerId: 'blocked', name: 'Orbit' },
  });

  expect(posts.at(-1)).toMatchObject({ store: undefined, isStoreOwnerBlocked: true });
});
