import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost, currentUser } from '../../tests/fixtures';
import { findButton, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import * as likes from '../api/likes';
import * as pagedListFooter from '../components/PagedListFooter';

// useLikeState runs once for each render of a card's like button, and the footer once for each render of a list.
const useLikeStateSpy = jest.spyOn(likes, 'useLikeState');
const footerSpy = jest.spyOn(pagedListFooter, 'PagedListFooter');

const buildPosts = (postCount) =>
  Array.from({ length: postCount }, (_post, index) =>
    buildPost({ id: `post-${index}`, likeCount: 10 * index }),
  );

it('renders one card again for a like', async () => {
  mockRoute('GET /posts', buildPage(buildPosts(3)));
  mockRoute('POST /posts/post-1/like', { liked: true, likeCount: 15 });
  const { user } = await renderScreen('Feed', { viewer: currentUser });
  await findButton('Like, 20 likes');
  useLikeStateSpy.mockClear();

  await pressButtons(user, 'Like, 10 likes');
  await findButton('Unlike, 15 likes');

  expect(new Set(useLikeStateSpy.mock.calls.map(([post]) => post.id))).toEqual(new Set(['post-1']));
});

it('renders no list while a comment is typed', async () => {
  mockRoute('GET /posts/post-1', buildPost());
  const { user } = await renderScreen('PostDetail', { params: { postId: 'post-1' } });
  await screen.findByText('No comments yet');
  const renderCount = footerSpy.mock.calls.length;

  await user.type(screen.getByLabelText('Write a comment'), 'Nice');

  expect(renderCount).toBeGreaterThan(0);
  expect(footerSpy).toHaveBeenCalledTimes(renderCount);
});

it('mounts a bounded number of 1,000 cards', async () => {
  mockRoute('GET /posts', buildPage(buildPosts(1000)));

  await renderScreen('Feed');

  expect((await screen.findAllByText('Got the rare one!')).length).toBeLessThan(30);
});
