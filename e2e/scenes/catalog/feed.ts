import { failRequests, overrideFields, overrideItemFields } from '../routes';
import type { Scene, Translations } from '../scene';
import { matchPrefix, pressButton, waitForElement } from '../steps';

const profileResetNotification = {
  id: 'profile-reset',
  type: 'content_hidden',
  reason: 'inappropriate',
  actorCount: 1,
  isRead: false,
  createdAt: Date.now(),
};

export function listFeedScenes(text: Translations): Scene[] {
  return [
    { name: 'feed', steps: [], dataPath: /^\/posts$/ },
    { name: 'feed-signed-out', login: null, steps: [], hasFixedText: true },
    {
      name: 'feed-deleted-author',
      routes: [overrideItemFields(/^\/posts$/, { author: undefined, store: undefined })],
      steps: [],
      hasFixedText: true,
    },
    {
      name: 'feed-short-nickname',
      routes: [overrideItemFields(/^\/posts$/, { author: { id: 'short', nickname: 'jo' } })],
      steps: [],
      hasFixedText: true,
    },
    {
      name: 'inbox',
      routes: [failRequests(/^\/notifications\/read$/)],
      steps: [pressButton(matchPrefix(text.inbox.title))],
      dataPath: /^\/notifications$/,
    },
    {
      name: 'inbox-profile-reset',
      routes: [
        failRequests(/^\/notifications\/read$/),
        overrideFields(/^\/notifications$/, { items: [profileResetNotification] }),
      ],
      steps: [pressButton(matchPrefix(text.inbox.title))],
      hasFixedText: true,
    },
    {
      name: 'crash',
      routes: [overrideItemFields(/^\/posts$/, { images: null })],
      steps: [waitForElement('button', text.crash.restart)],
      hasFixedText: true,
      logsErrors: true,
    },
  ];
}
