import { failNextPages, failRequests, overrideFields, overrideItemFields } from '../routes';
import type { Scene, Translations } from '../scene';
import { clickElement, matchPrefix, pressButton, scrollToElement, waitForElement } from '../steps';
import { buildNavigation } from './navigation';

const hiddenFields = { status: 'hidden', hiddenReason: 'false_information' };
const profilePath = /^\/users\/[^/]+$/;

export function listModerationScenes(text: Translations): Scene[] {
  const { me, post, profile, store } = buildNavigation(text);
  const postMenu = [pressButton(text.post.options)];
  const reports = [...me, pressButton(text.reports.title)];

  return [
    {
      name: 'report-sheet',
      steps: [...post, pressButton(text.moderation.report)],
      hasFixedText: true,
    },
    {
      name: 'block-dialog',
      steps: [...postMenu, pressButton(matchPrefix(text.blocks.blockMember))],
    },
    {
      name: 'blocked-profile',
      routes: [overrideFields(profilePath, { isBlocked: true })],
      steps: profile,
      hasFixedText: true,
    },
    {
      name: 'hide-sheet',
      login: 'moderator',
      steps: [...postMenu, pressButton(text.moderation.hide)],
      hasFixedText: true,
    },
    {
      name: 'hidden-post',
      login: 'moderator',
      routes: [
        overrideFields(/^\/posts\/[^/]+$/, hiddenFields),
        overrideItemFields(/\/comments$/, hiddenFields),
      ],
      steps: post,
      hasFixedText: true,
    },
    {
      name: 'hidden-post-menu',
      login: 'moderator',
      routes: [overrideItemFields(/^\/posts$/, hiddenFields)],
      steps: postMenu,
      hasFixedText: true,
    },
    {
      name: 'hidden-store',
      login: 'owner',
      routes: [overrideFields(/^\/stores\/[^/]+$/, hiddenFields)],
      steps: store,
      hasFixedText: true,
    },
    {
      name: 'suspend-dialog',
      login: 'moderator',
      steps: [...profile, pressButton(text.profile.options), pressButton(text.moderation.suspend)],
      hasFixedText: true,
    },
    {
      name: 'moderator-profile-menu',
      login: 'moderator',
      steps: [...profile, pressButton(text.profile.options)],
      hasFixedText: true,
    },
    {
      name: 'reset-profile-sheet',
      login: 'moderator',
      steps: [
        ...profile,
        pressButton(text.profile.options),
        pressButton(text.moderation.resetProfile),
      ],
      hasFixedText: true,
    },
    {
      name: 'suspended-profile',
      login: 'moderator',
      routes: [overrideFields(profilePath, { isSuspended: true })],
      steps: profile,
      hasFixedText: true,
    },
    {
      name: 'suspended-me',
      routes: [overrideFields(/^\/me$/, { isSuspended: true })],
      steps: me,
      hasFixedText: true,
    },
    { name: 'reports', login: 'moderator', steps: reports, dataPath: /\/reports$/ },
    {
      name: 'reports-actioned',
      login: 'moderator',
      steps: [...reports, clickElement('radio', text.reports.actioned)],
    },
    {
      name: 'next-page-failed',
      login: 'moderator',
      routes: [overrideFields(/\/reports$/, { nextCursor: 'next' }), failNextPages()],
      steps: [...reports, clickElement('radio', text.reports.actioned)],
      repeatedStep: scrollToElement('button', text.common.retry),
      hasFixedText: true,
    },
    {
      name: 'refetch-failed',
      login: 'moderator',
      steps: [
        ...reports,
        waitForElement('button', text.moderation.dismiss),
        clickElement('radio', text.reports.actioned),
        failRequests(/\/reports$/),
        clickElement('radio', matchPrefix(text.reports.open)),
      ],
      hasFixedText: true,
    },
    {
      name: 'dismiss-dialog',
      login: 'moderator',
      steps: [...reports, pressButton(text.moderation.dismiss)],
      hasFixedText: true,
    },
  ];
}
