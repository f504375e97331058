import { act, screen } from '@testing-library/react-native';

import { addPhoto, composePost, submitPost } from '../../../tests/composePost';
import {
  buildProblem,
  createPendingResponse,
  failWithNetworkError,
  listRequests,
  mockRoute,
} from '../../../tests/fakeApi';
import { buildPost } from '../../../tests/fixtures';
import { getButton } from '../../../tests/queries';

it('shows the upload progress', async () => {
  const { user } = await composePost('Hello');
  mockRoute('POST /media', createPendingResponse());
  await addPhoto(user);

  act(() => listRequests('POST /media')[0].reportProgress(0.64));

  expect(screen.getByText('Uploading 64%')).toBeVisible();
});

it('keeps the draft when the upload fails', async () => {
  const { user } = await composePost('Hello');
  mockRoute('POST /media', buildProblem(503, 'unavailable'));
  await addPhoto(user);

  await user.press(getButton('Post'));

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Hello');
  expect(getButton('Remove photo 1')).toBeVisible();
});

it('uploads a photo again when its upload has expired', async () => {
  const { user } = await composePost('Hello');
  const expired = buildProblem(422, 'validation_failed', [{ field: 'images', code: 'not_found' }]);
  mockRoute('POST /posts', ({ body }) =>
    listRequests('POST /media').length === 1 ? expired : buildPost(body),
  );
  await addPhoto(user);

  await submitPost(user);

  expect(listRequests('POST /media')).toHaveLength(2);
});

it('resumes a failed upload after reconnecting', async () => {
  const { user, setOnline } = await composePost('Hello', { isOnline: false });
  mockRoute('POST /media', failWithNetworkError);
  await addPhoto(user);
  await screen.findByText('Not uploaded');
  mockRoute('POST /media', createPendingResponse());

  setOnline(true);

  expect(await screen.findByText('Uploading 0%')).toBeVisible();
});
