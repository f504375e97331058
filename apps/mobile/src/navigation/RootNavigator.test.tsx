import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiUrl, mockRoute } from '../../tests/fakeApi';
import { buildPost, buildStore, currentUser } from '../../tests/fixtures';
import { getButton, pressButtons, pressTab } from '../../tests/queries';
import { renderApp, renderScreen } from '../../tests/renderScreen';

const postId = '0198a3c0-0000-7000-8000-000000000001';
const storeId = '0198a3c0-0000-7000-8000-000000000002';
const postUrl = `degul://p/${postId}`;

beforeEach(() => {
  mockRoute(`GET /posts/${postId}`, buildPost({ id: postId, text: 'Linked post' }));
  mockRoute(`GET /stores/${storeId}`, buildStore({ id: storeId, name: 'Linked store' }));
});

describe('a link that arrives while the app is running', () => {
  async function receiveLink(url) {
    const [, emitLink] = Linking.addEventListener.mock.lastCall;
    await act(async () => emitLink({ url }));
  }

  async function startStoreForm(name) {
    const app = await renderScreen('StoreForm', { viewer: currentUser });
    await app.user.paste(screen.getByLabelText('Name'), name);
    return app;
  }

  it.each([
    [postUrl, 'Linked post'],
    [`degul://s/${storeId}`, 'Linked store'],
    [`${apiUrl}/p/${postId}?utm_source=chat`, 'Linked post'],
    [`${apiUrl}/s/${storeId}`, 'Linked store'],
  ])('opens %s', async (url, expectedText) => {
    await renderScreen('Feed');

    await receiveLink(url);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('keeps the input of the form below it', async () => {
    const { user } = await startStoreForm('Whale Pod');

    await receiveLink(postUrl);
    await pressButtons(user, 'Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Whale Pod');
  });

  it('opens above another post instead of replacing it', async () => {
    mockRoute('GET /posts/post-1', buildPost({ text: 'Earlier post' }));
    const { user } = await renderScreen('PostDetail', { params: { postId: 'post-1' } });

    await receiveLink(postUrl);
    await pressButtons(user, 'Back');

    expect(await screen.findByText('Earlier post')).toBeVisible();
  });

  it('returns to the tabs if it has no path', async () => {
    await renderScreen('Settings');

    await receiveLink('degul://');

    expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
  });

  it('asks before it closes a form with input', async () => {
    await startStoreForm('Whale Pod');

    await receiveLink('degul://');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeVisible();
  });

  it.each([
    'degul://p/not-an-id',
    'degul://DeleteAccount',
    'degul://auth/naver?code=code&state=nonce',
    `https://other.test/p/${postId}`,
  ])('ignores %s', async (url) => {
    await renderScreen('Settings');

    await receiveLink(url);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

describe('a link that starts the app', () => {
  beforeEach(() => Linking.getInitialURL.mockResolvedValue(postUrl));
  afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

  it('opens its post', async () => {
    await renderApp();

    expect(await screen.findByText('Linked post')).toBeVisible();
  });

  it('has the feed below it', async () => {
    const { user } = await renderApp();

    await pressButtons(user, 'Back');

    expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
  });

  it('does not open again after a sign-out', async () => {
    const { user } = await renderApp({ viewer: currentUser });
    await pressButtons(user, 'Back');
    await pressTab(user, 'Me');

    await pressButtons(user, 'Sign out', 'Sign out');

    expect(getButton('Sign in')).toBeVisible();
  });
});
