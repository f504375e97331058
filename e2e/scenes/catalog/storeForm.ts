import { overrideItemFields } from '../routes';
import type { Scene, Translations } from '../scene';
import { fillField, pressButton, scrollToElement, searchFor } from '../steps';
import { buildNavigation } from './navigation';

export function listStoreFormScenes(text: Translations): Scene[] {
  const { me, store } = buildNavigation(text);
  const register = [...me, pressButton(text.storeForm.registerTitle)];
  const edit = [...store, pressButton(text.common.edit)];

  return [
    { name: 'register-store', steps: register, hasFixedText: true },
    {
      name: 'register-store-invalid',
      steps: [...register, pressButton(text.storeForm.submit)],
      hasFixedText: true,
    },
    {
      name: 'place-sheet',
      steps: [...register, pressButton(text.storeForm.searchPlace), searchFor('성수')],
      dataPath: /^\/places$/,
    },
    {
      name: 'discard-dialog',
      steps: [...register, fillField('Whale Pod'), pressButton(text.common.close)],
      hasFixedText: true,
    },
    { name: 'edit-store', login: 'owner', steps: edit },
    {
      name: 'edit-store-contact',
      login: 'owner',
      steps: edit,
      repeatedStep: scrollToElement('textbox', text.storeForm.tags),
    },
    {
      name: 'edit-store-hours',
      login: 'owner',
      steps: edit,
      repeatedStep: scrollToElement('checkbox', text.weekdays[6]),
      hasFixedText: true,
    },
    {
      name: 'photo-order-menu',
      login: 'owner',
      steps: [...edit, pressButton(text.storeForm.reorderPhoto.replace('{{position}}', '2'))],
      hasFixedText: true,
    },
    {
      name: 'similar-store',
      login: 'owner',
      routes: [overrideItemFields(/^\/stores\/similar$/, { id: 'another-store' })],
      steps: edit,
      repeatedStep: scrollToElement('button', 'Orbit Capsules'),
      hasFixedText: true,
    },
  ];
}
