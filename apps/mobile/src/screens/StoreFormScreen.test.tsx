import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProblem, mockRoute } from '../../tests/fakeApi';
import { buildStore, currentUser } from '../../tests/fixtures';
import { findRequest, pressButtons } from '../../tests/queries';
import { renderScreen } from '../../tests/renderScreen';
import { queryClient } from '../api/queryClient';

const updateRoute = 'PUT /stores/store-1';

function openForm(store) {
  return renderScreen('StoreForm', { viewer: currentUser, params: store && { store } });
}

async function pressMap(lat) {
  await act(async () => screen.getByLabelText('Location').props.onMapPress({ lat, lng: 127 }));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
}

beforeEach(() => {
  mockRoute('GET /geocode/reverse', ({ query }) => ({ address: `Address at ${query.lat}` }));
  mockRoute(updateRoute, buildStore());
});

it.each(['Choose at least one category.', 'Tap the map to place the pin.'])(
  'answers an empty form with "%s"',
  async (message) => {
    const { user } = await openForm();

    await pressButtons(user, 'Save store');

    expect(await screen.findByText(message)).toBeVisible();
  },
);

it('names the invalid fields beside the submit button', async () => {
  const { user } = await openForm();

  await pressButtons(user, 'Save store');

  expect(
    await screen.findByText('Check these fields: Name, Categories, Location, Address'),
  ).toBeVisible();
});

it('updates an automatic address when the pin moves', async () => {
  await openForm();
  await pressMap(37);

  await pressMap(38);

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Address at 38');
});

it("keeps the owner's address when the pin moves", async () => {
  const { user } = await openForm();
  await pressMap(37);
  await user.paste(screen.getByLabelText('Address'), 'Second floor');

  await pressMap(38);

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Second floor');
});

it('updates a saved address that came from the pin', async () => {
  await openForm(buildStore({ lat: 37, address: 'Address at 37' }));

  await pressMap(38);

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Address at 38');
});

it('keeps the entered hours when they are switched off and on', async () => {
  const { user } = await openForm(
    buildStore({ openingHours: [{ weekday: 5, opensAt: '18:00', closesAt: '23:00' }] }),
  );

  await user.press(screen.getByRole('checkbox', { name: 'Show opening hours' }));
  await user.press(screen.getByRole('checkbox', { name: 'Show opening hours' }));

  expect(screen.getByLabelText('Fri opening time')).toHaveDisplayValue('18:00');
});

it('warns of a similar store nearby', async () => {
  mockRoute('GET /stores/similar', { items: [buildStore({ id: 'store-2' })] });

  await openForm(buildStore());

  expect(await screen.findByText('A similar store is within 100 m')).toBeVisible();
});

it('makes a photo the cover', async () => {
  const { user } = await openForm(buildStore({ images: ['a', 'b', 'c'] }));

  await pressButtons(user, 'Move photo 3', 'Make cover', 'Save store');

  expect((await findRequest(updateRoute)).body.images).toEqual(['c', 'a', 'b']);
});

it('sends the hours of open days only', async () => {
  const { user } = await openForm(
    buildStore({ openingHours: [{ weekday: 5, opensAt: '18:00', closesAt: '23:00' }] }),
  );

  await user.paste(screen.getByLabelText('Fri closing time'), '2');
  await pressButtons(user, 'Save store');

  expect((await findRequest(updateRoute)).body.openingHours).toEqual([
    { weekday: 5, opensAt: '18:00', closesAt: '02:00' },
  ]);
});

it('keeps the input when discarding is canceled', async () => {
  const { user } = await openForm();
  await user.paste(screen.getByLabelText('Name'), 'Whale Pod');

  await pressButtons(user, 'Close', 'Cancel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Whale Pod');
});

describe('when the server refuses the phone number', () => {
  beforeEach(async () => {
    mockRoute(
      updateRoute,
      buildProblem(422, 'validation_failed', [{ field: 'phone', code: 'invalid' }]),
    );
    const { user } = await openForm(buildStore({ phone: '02-987-6543' }));
    await pressButtons(user, 'Save store');
    await findRequest(updateRoute);
    await screen.findAllByRole('alert');
  });

  it('shows the error of that field', () => {
    expect(
      screen.getByRole('alert', { name: 'Enter a full phone number, like 02-123-4567.' }),
    ).toBeVisible();
  });

  it('keeps the number', () => {
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('02-987-6543');
  });
});
