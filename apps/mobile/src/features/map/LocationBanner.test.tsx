import { waitFor } from '@testing-library/react-native';

import { listRequests } from '../../../tests/fakeApi';
import { findButton } from '../../../tests/queries';
import { renderScreen } from '../../../tests/renderScreen';

const busan = { lat: 35.15, lng: 129.06 };

function renderWithPosition(result) {
  return renderScreen('Map', {
    prepareServices: ({ geolocation }) => geolocation.getCurrentPosition.mockResolvedValue(result),
  });
}

it('leads to the settings when location is denied', async () => {
  const { user, services } = await renderWithPosition({ status: 'denied' });

  await user.press(await findButton('Enable location to see nearby stores'));

  expect(services.geolocation.openSettings).toHaveBeenCalled();
});

it('says when the location is approximate', async () => {
  await renderWithPosition({ status: 'located', coordinate: busan, accuracyMeters: 3000 });

  expect(await findButton('Your location is approximate')).toBeVisible();
});

it('retries a location request that timed out', async () => {
  const { user, services } = await renderWithPosition({ status: 'unavailable' });
  services.geolocation.getCurrentPosition.mockResolvedValue({
    status: 'located',
    coordinate: busan,
    accuracyMeters: 20,
  });

  await user.press(await findButton("Couldn't find your location."));

  await waitFor(() => expect(listRequests('GET /stores').at(-1).query.bbox).toMatch(/^129\./));
});
