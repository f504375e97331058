import { screen } from '@testing-library/react-native';

import { pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

it("shows a dependency's licence text", async () => {
  const { user } = await renderScreen('Licenses');

  await pressButtons(user, 'react, MIT');

  expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
});
