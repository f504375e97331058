import { screen } from '@testing-library/react-native';

import { buildProblem, mockRoute } from '../../../tests/fakeApi';
import { buildStore, currentUser } from '../../../tests/fixtures';
import { pressButtons } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

it('says so when more stores cannot be loaded', async () => {
  mockRoute('GET /search', ({ query }) =>
    query.cursor
      ? buildProblem(429, 'rate_limited')
      : { items: [buildStore()], nextCursor: 'next' },
  );
  const { user } = await renderScreen('Compose', { viewer: currentUser });

  await pressButtons(user, 'Tag a store', 'Show more');

  expect(await screen.findByText("Couldn't load more.")).toBeVisible();
});
