import { screen } from '@testing-library/react-native';

import { buildProblem, mockRoute } from '../../../tests/fakeApi';
import { buildReview, buildSession, buildStore } from '../../../tests/fixtures';
import { openStore } from '../../../tests/openStore';
import { findRequest, pressButtons } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

const reviewRoute = 'PUT /stores/store-1/review';

async function submitReview(ratingName, text) {
  const { user } = await openStore();
  await pressButtons(user, 'Write review');
  await user.press(await screen.findByRole('radio', { name: ratingName }));
  await user.paste(screen.getByLabelText('Review'), text);
  await pressButtons(user, 'Save review');
}

it('sends the rating and the text', async () => {
  await submitReview('4 stars', 'Well stocked');

  expect((await findRequest(reviewRoute)).body).toEqual({ rating: 4, text: 'Well stocked' });
});

it('keeps the text when saving fails', async () => {
  mockRoute(reviewRoute, buildProblem(503, 'unavailable'));

  await submitReview('4 stars', 'Well stocked');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Well stocked');
});

it('requires a rating for a review', async () => {
  const { user } = await openStore();

  await pressButtons(user, 'Write review', 'Save review');

  expect(await screen.findByText('Choose a rating.')).toBeVisible();
});

it('opens the existing review of a member who signs in to write one', async () => {
  mockRoute('POST /auth/regionalA', buildSession());
  mockRoute('GET /stores/store-1', ({ headers }) =>
    buildStore({ myReview: headers.Authorization && buildReview() }),
  );
  const { user } = await renderScreen('StoreDetail', { params: { storeId: 'store-1' } });

  await pressButtons(user, 'Write review', 'Continue with Kakao');

  expect(await screen.findByLabelText('Review')).toHaveDisplayValue('Every machine was full.');
});
