import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../tests/fakeApi';
import { buildPage, currentUser, otherAuthor } from '../../tests/fixtures';
import { findButton } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

it('removes an unblocked member from the list', async () => {
  mockRoute('GET /me/blocks', buildPage([otherAuthor]));
  const { user } = await renderScreen('BlockedMembers', { viewer: currentUser });
  const unblockButton = await findButton(/^Unblock/);
  mockRoute('GET /me/blocks', buildPage([]));

  await user.press(unblockButton);

  expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
});
