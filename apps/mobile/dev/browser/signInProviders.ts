import type { SignInProviders } from '../../src/services/types';
import { listTestLogins } from '../testLogins';

/** Shows the test logins in place of a provider's account chooser. Resolves to '' on cancel. */
function chooseToken(): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.append('Choose a test login');
  for (const { name, token } of [...listTestLogins(), { name: 'Cancel', token: '' }]) {
    dialog.append(
      Object.assign(document.createElement('button'), {
        textContent: name,
        onclick: () => dialog.close(token),
      }),
    );
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export const signInProviders: SignInProviders = {
  platformBrand: 'apple',
  endSession: () => Promise.resolve(),
  async requestCredential() {
    const token = await chooseToken();
    return token ? { token } : null;
  },
};
