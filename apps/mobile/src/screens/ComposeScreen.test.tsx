import { act, screen } from '@testing-library/react-native';

import { addPhoto, composePost, submitPost } from '../../tests/composePost';
import {
  buildProblem,
  createPendingResponse,
  listIdempotencyKeys,
  listRequests,
  mockRoute,
} from '../../tests/fakeApi';
import { buildPage, buildPost, buildStore } from '../../tests/fixtures';
import { findButton, getButton, pressButtons } from '../../tests/queries';

const emojiSequence = '\u{1F469}\u200D\u{1F4BB}';

it('accepts 300 characters', async () => {
  await composePost('가'.repeat(299) + emojiSequence);

  expect(screen.getByText('300/300')).toBeVisible();
  expect(getButton('Post')).toBeEnabled();
});

it('disables submit at 301 characters', async () => {
  await composePost('가'.repeat(300) + emojiSequence);

  expect(screen.getByText('301/300')).toBeVisible();
  expect(getButton('Post')).toBeDisabled();
});

it('disables submit for blank text', async () => {
  await composePost('  ');

  expect(getButton('Post')).toBeDisabled();
});

it('sends the store chosen in the search sheet', async () => {
  mockRoute('GET /search', buildPage([buildStore()]));
  const { user } = await composePost('Got the rare one!');
  await user.press(getButton('Tag a store'));
  await user.press(await findButton('Orbit Capsules'));

  await submitPost(user);

  expect(listRequests('POST /posts')[0].body.storeId).toBe('store-1');
});

it('keeps only four photos when the picker returns more', async () => {
  const { user, services } = await composePost('Hello');
  services.imagePicker.pickImages.mockResolvedValue({
    status: 'picked',
    uris: ['1', '2', '3', '4', '5'],
  });

  await addPhoto(user);

  expect(screen.getAllByRole('button', { name: /Remove photo/ })).toHaveLength(4);
});

it('retries with the same idempotency key', async () => {
  const { user } = await composePost('Hello');
  mockRoute('POST /posts', buildProblem(503, 'unavailable'));
  await user.press(getButton('Post'));
  await screen.findByRole('alert');
  mockRoute('POST /posts', ({ body }) => buildPost(body));

  await submitPost(user);

  const [firstKey, secondKey] = listIdempotencyKeys('POST /posts');
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

describe('when the screen is closed during the request', () => {
  async function submitAndClose() {
    const response = createPendingResponse();
    const { user } = await composePost('Hello');
    mockRoute('POST /posts', response);
    await pressButtons(user, 'Post', 'Close');
    return { user, response };
  }

  it('keeps text that was typed since', async () => {
    const { user, response } = await submitAndClose();
    await pressButtons(user, 'New post');
    await user.paste(screen.getByLabelText('Post text'), 'Next post');

    await act(async () => response.resolve(buildPost({ text: 'Hello' })));

    await screen.findByText('Posted');
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Next post');
  });

  it('reports a failure', async () => {
    const { response } = await submitAndClose();

    await act(async () => response.resolve(buildProblem(500, 'internal')));

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeVisible();
  });
});
