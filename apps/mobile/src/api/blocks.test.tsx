import { act, waitFor } from '@testing-library/react-native';

import { mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost } from '../../tests/fixtures';
import { renderPagedQuery } from '../../tests/renderPagedQuery';
import { blockMember } from './blocks';
import { usePostsQuery } from './posts';

const loadedPageCount = 8;
const store = { id: 'store-1', ownerId: 'author-1', name: 'Orbit' };

/** Each page has one post about `store`, by another author. */
function renderLongFeed() {
  mockRoute('PUT /me/blocks/author-1', {});
  mockRoute('GET /posts', ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    const post = buildPost({ id: `post-${pageIndex}`, authorId: `author-${pageIndex}`, store });
    return buildPage([post], String(pageIndex + 1));
  });
  return renderPagedQuery(() => usePostsQuery({}), loadedPageCount);
}

it("removes only the blocked member's post from a long feed", async () => {
  const feed = await renderLongFeed();
  const expectedIds = feed.current.items.map(({ id }) => id).filter((id) => id !== 'post-1');

  await act(() => blockMember('author-1'));

  await waitFor(() => expect(feed.current.items.map(({ id }) => id)).toEqual(expectedIds));
});

it("removes the blocked member's store from the posts of a long feed", async () => {
  const feed = await renderLongFeed();

  await act(() => blockMember('author-1'));

  await waitFor(() =>
    expect(feed.current.items.at(-1)).toMatchObject({
      store: undefined,
      isStoreOwnerBlocked: true,
    }),
  );
});
