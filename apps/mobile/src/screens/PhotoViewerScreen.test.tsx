import { screen } from '@testing-library/react-native';

import { findButton, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

function openViewer(uris, initialIndex = 0) {
  return renderScreen('PhotoViewer', { params: { uris, initialIndex } });
}

it('starts at initialIndex', async () => {
  await openViewer(['a', 'b', 'c'], 1);

  expect(screen.getByText('2 / 3')).toBeVisible();
});

it('shows no counter for a single photo', async () => {
  await openViewer(['a']);

  await findButton('Close');
  expect(screen.queryByText('1 / 1')).toBeNull();
});

it('returns to the previous screen on Close', async () => {
  const { user } = await openViewer(['a']);

  await pressButtons(user, 'Close');

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});
