import { screen } from '@testing-library/react-native';

import { addPhoto, composePost, submitPost } from '../../../tests/composePost';
import { buildStore, currentUser } from '../../../tests/fixtures';
import { getButton, pressButtons, queryButton } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

it('restores the draft and its photo after a restart', async () => {
  const { user, restartApp } = await composePost('Hello');
  await addPhoto(user);

  await restartApp();

  expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Hello');
  expect(getButton('Remove photo 1')).toBeVisible();
});

it('drops a photo whose file has gone', async () => {
  const { user, services, restartApp } = await composePost('Hello');
  await addPhoto(user);
  services.imageFiles.removeFile('photo.jpg');

  await restartApp();

  expect(queryButton('Remove photo 1')).toBeNull();
});

it('clears the draft after posting', async () => {
  const { user, restartApp } = await composePost('Hello');
  await submitPost(user);

  await restartApp();

  expect(screen.getByLabelText('Post text')).toHaveDisplayValue('');
});

it('does not tag the draft when it is opened from a store and closed unchanged', async () => {
  const { user } = await renderScreen('Compose', {
    viewer: currentUser,
    params: { kind: 'feed', store: buildStore() },
  });

  await pressButtons(user, 'Close', 'New post');

  expect(getButton('Tag a store')).toBeVisible();
});
