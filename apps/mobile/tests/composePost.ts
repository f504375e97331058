import { screen } from '@testing-library/react-native';

import { mockRoute } from './fakeApi';
import { buildPost, currentUser } from './fixtures';
import { findButton, pressButtons } from './queries';
import { renderScreen } from './renderScreen';

/** Opens Compose as a member and enters `text`. Uploads and posts succeed until they are mocked again. */
export async function composePost(text, options) {
  mockRoute('POST /media', { url: 'https://api.test/media/1/full.jpg' });
  mockRoute('POST /posts', ({ body }) => buildPost(body));
  const app = await renderScreen('Compose', { viewer: currentUser, ...options });
  await app.user.paste(screen.getByLabelText('Post text'), text);
  return app;
}

export async function addPhoto(user) {
  await pressButtons(user, 'Add photos');
  await findButton('Remove photo 1');
}

export async function submitPost(user) {
  await pressButtons(user, 'Post');
  await screen.findByText('Posted');
}
