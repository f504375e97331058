import { screen } from '@testing-library/react-native';

import { buildProblem, createPendingResponse, mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost, currentUser, ownContent } from '../../tests/fixtures';
import { findRequest, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

const updateRoute = 'PUT /posts/post-1';

async function editText(text, overrides) {
  const post = buildPost({ ...ownContent, ...overrides });
  mockRoute('GET /posts', buildPage([post]));
  mockRoute(updateRoute, ({ body }) => ({ ...post, ...body }));
  const app = await renderScreen('EditPost', { params: { post }, viewer: currentUser });
  await app.user.paste(screen.getByLabelText('Post text'), text);
  return app;
}

it('keeps the images and the store when only the text is edited', async () => {
  const { user } = await editText('Edited', {
    images: ['full'],
    thumbnails: ['thumbnail'],
    storeId: 'store-1',
  });

  await pressButtons(user, 'Save');

  expect((await findRequest(updateRoute)).body).toEqual({
    text: 'Edited',
    kind: 'feed',
    images: ['full'],
    storeId: 'store-1',
  });
});

it('shows the new text before the feed reloads', async () => {
  const { user } = await editText('Edited');
  mockRoute('GET /posts', createPendingResponse());

  await pressButtons(user, 'Save');

  expect(await screen.findByText('Edited')).toBeVisible();
});

it('keeps the text when saving fails', async () => {
  const { user } = await editText('Edited');
  mockRoute(updateRoute, buildProblem(503, 'unavailable'));

  await pressButtons(user, 'Save');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Edited');
});

it('asks before discarding changes', async () => {
  const { user } = await editText('Edited');

  await pressButtons(user, 'Close');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeVisible();
});
