import { createRequire } from 'node:module';

import type { Scene, Translations } from '../scene';
import { listAccountScenes } from './account';
import { listComposeScenes } from './compose';
import { listFeedScenes } from './feed';
import { listMapScenes } from './map';
import { listModerationScenes } from './moderation';
import { listPostScenes } from './post';
import { listProfileScenes } from './profile';
import { listSearchScenes } from './search';
import { listStoreScenes } from './store';
import { listStoreFormScenes } from './storeForm';

export function listScenes(language: string): Scene[] {
  const text = createRequire(import.meta.url)(
    `../../../apps/mobile/src/i18n/${language}/index.ts`,
  ) as Translations;

  return [
    ...listFeedScenes(text),
    ...listPostScenes(text),
    ...listComposeScenes(text),
    ...listMapScenes(text),
    ...listStoreScenes(text),
    ...listStoreFormScenes(text),
    ...listSearchScenes(text),
    ...listProfileScenes(text),
    ...listAccountScenes(text),
    ...listModerationScenes(text),
  ];
}
