import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../tests/fakeApi';
import { buildPage, buildPost } from '../../tests/fixtures';
import { pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  mockRoute('GET /posts', buildPage([buildPost({ images: undefined })]));
});

it('reports a rendering error', async () => {
  const { services } = await renderScreen('Feed');

  await screen.findByText('Something broke');

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

it('starts again without the data that caused the error', async () => {
  const { user } = await renderScreen('Feed');
  await screen.findByText('Something broke');
  mockRoute('GET /posts', buildPage([buildPost()]));

  await pressButtons(user, 'Start again');

  expect(await screen.findByText('Got the rare one!')).toBeVisible();
});
