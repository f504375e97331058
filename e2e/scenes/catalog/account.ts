import { failRequests, overrideFields } from '../routes';
import type { Scene, Translations } from '../scene';
import { pressButton, waitForElement } from '../steps';
import { buildNavigation } from './navigation';

const blockedMembers = [
  { id: 'first', nickname: 'grumpy_coin' },
  { id: 'second', nickname: '열여섯글자를모두채운아주긴닉네임' },
];

export function listAccountScenes(text: Translations): Scene[] {
  const { me } = buildNavigation(text);
  const signIn = [pressButton(text.signIn.action)];
  const signUp = [...signIn, pressButton(text.signIn.kakao), pressButton('New member')];
  const watchedGoods = [...me, pressButton(text.watches.title)];
  const deleteAccount = [...me, pressButton(text.deleteAccount.title)];
  const settings = [...me, pressButton(text.settings.title)];
  const licenses = [...settings, pressButton(text.settings.licenses)];

  return [
    { name: 'sign-in', login: null, steps: signIn, hasFixedText: true },
    {
      name: 'sign-in-failed',
      login: null,
      routes: [failRequests(/^\/auth\/regionalA$/)],
      steps: [...signUp, waitForElement('alert')],
      hasFixedText: true,
    },
    {
      name: 'nickname',
      login: null,
      steps: [...signUp, pressButton(text.nickname.submit)],
      hasFixedText: true,
    },
    { name: 'me', steps: me },
    { name: 'me-signed-out', login: null, steps: me, hasFixedText: true },
    {
      name: 'saved-stores',
      steps: [...me, pressButton(text.savedStores.title)],
      dataPath: /saved-stores$/,
    },
    { name: 'watched-goods', steps: watchedGoods, dataPath: /watched-goods$/ },
    { name: 'watch-sheet', steps: [...watchedGoods, pressButton(text.watches.add)] },
    { name: 'sign-out-dialog', steps: [...me, pressButton(text.me.signOut)], hasFixedText: true },
    { name: 'delete-account', login: 'owner', steps: deleteAccount, dataPath: /\/stores$/ },
    {
      name: 'delete-account-dialog',
      steps: [...deleteAccount, pressButton(text.deleteAccount.submit)],
      hasFixedText: true,
    },
    { name: 'settings', steps: settings, hasFixedText: true },
    {
      name: 'blocked-members',
      routes: [overrideFields(/\/blocks$/, { items: blockedMembers })],
      steps: [...settings, pressButton(text.blocks.title)],
      dataPath: /\/blocks$/,
      hasFixedText: true,
    },
    { name: 'licenses', steps: licenses, hasFixedText: true },
    { name: 'license-sheet', steps: [...licenses, pressButton(/^axios/)], hasFixedText: true },
  ];
}
