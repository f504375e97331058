import { act, waitFor } from '@testing-library/react-native';

import { createPendingResponse, listRequests, mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost } from '../../tests/fixtures';
import { renderPagedQuery } from '../../tests/renderPagedQuery';
import { submitLike } from './likes';
import { editPost, publishPost, removePost, usePostsQuery } from './posts';
import { queryClient } from './queryClient';

const loadedPageCount = 8;

function buildFeedPage(pageIndex) {
  return buildPage([buildPost({ id: `post-${pageIndex}` })], String(pageIndex + 1));
}

function renderLongFeed() {
  mockRoute('GET /posts', ({ query }) => buildFeedPage(Number(query.cursor ?? 0)));
  return renderPagedQuery(() => usePostsQuery({}), loadedPageCount);
}

/** Lists the feed's requests after those of `renderLongFeed`. */
function listLaterRequests() {
  return listRequests('GET /posts').slice(loadedPageCount);
}

beforeEach(() => {
  mockRoute('POST /posts', ({ body }) => buildPost({ id: 'new', ...body }));
  mockRoute('PUT /posts/post-1', ({ body }) => buildPost(body));
  mockRoute('POST /posts/post-1/like', { liked: true, likeCount: 4 });
});

it.each([
  [5, 'a new post', () => publishPost({ text: 'Hello' }, 'key-1')],
  [0, 'an edit', () => editPost('post-1', { text: 'Edited' })],
  [0, 'a deletion', () => removePost('post-1')],
])('requests %d pages of a long feed after %s', async (expectedCount, _name, sendWrite) => {
  await renderLongFeed();

  await act(sendWrite);

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(listLaterRequests()).toHaveLength(expectedCount);
});

describe('a like while the next page loads', () => {
  async function likeDuringNextPage() {
    const feed = await renderLongFeed();
    const responseDelay = createPendingResponse();
    mockRoute('GET /posts', ({ query }) =>
      responseDelay.then(() => buildFeedPage(Number(query.cursor ?? 0))),
    );
    feed.current.fetchNextPage();
    await waitFor(() => expect(listLaterRequests()).toHaveLength(1));

    await submitLike('post-1', true);
    responseDelay.resolve();
    await waitFor(() => expect(feed.current.items).toHaveLength(loadedPageCount + 1));
    return feed;
  }

  it('repeats only the request for that page', async () => {
    await likeDuringNextPage();

    expect(listLaterRequests().map(({ query }) => query.cursor)).toEqual(['8', '8']);
  });

  it('outlasts the arrival of that page', async () => {
    const feed = await likeDuringNextPage();

    expect(feed.current.items[1].liked).toBe(true);
  });
});
