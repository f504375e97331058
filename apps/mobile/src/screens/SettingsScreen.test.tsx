import { darkTheme } from '@degul/theme';
import { screen } from '@testing-library/react-native';

import { pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

it('applies the dark theme', async () => {
  const { user } = await renderScreen('Settings');

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkTheme.colors.text,
  });
});

it("opens a legal page in the app's language", async () => {
  const { user, services } = await renderScreen('Settings');
  await user.press(screen.getByRole('radio', { name: '한국어' }));

  await user.press(await screen.findByRole('link', { name: '이용약관' }));

  expect(services.openUrl).toHaveBeenCalledWith('https://api.test/legal/terms?lang=ko');
});

it('keeps the chosen language after a restart', async () => {
  const { user, restartApp } = await renderScreen('Settings');
  await user.press(screen.getByRole('radio', { name: '한국어' }));

  await restartApp();

  expect(screen.getByRole('heading', { name: '설정' })).toBeVisible();
});

it('leads to the licences', async () => {
  const { user } = await renderScreen('Settings');

  await pressButtons(user, 'Licences');

  expect(screen.getByRole('heading', { name: 'Licences' })).toBeVisible();
});
