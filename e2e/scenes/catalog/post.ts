import { failRequests } from '../routes';
import type { Scene, Step, Translations } from '../scene';
import {
  dispatchPress,
  fillField,
  matchPrefix,
  pressButton,
  scrollToElement,
  waitForElement,
} from '../steps';
import { buildNavigation } from './navigation';

const unknownPostPath = '/p/00000000-0000-7000-8000-000000000000';

export function listPostScenes(text: Translations): Scene[] {
  const { post, myPosts } = buildNavigation(text);
  const ownPostMenu = [...myPosts, pressButton(text.post.options)];
  const openOwnCommentMenu: Step = (page) =>
    page
      .getByRole('listitem')
      .filter({ hasText: 'captain_dal' })
      .getByRole('button', { name: text.comments.options })
      .click();
  const ownCommentMenu = [...post, openOwnCommentMenu];

  return [
    { name: 'post', steps: post },
    {
      name: 'post-comments',
      steps: post,
      repeatedStep: scrollToElement('heading', matchPrefix(text.comments.title), 'start'),
      dataPath: /\/comments$/,
    },
    {
      name: 'post-gone',
      path: unknownPostPath,
      steps: [],
      dataPath: /^\/posts\/[^/]+$/,
      hasFixedText: true,
    },
    {
      name: 'retry-toast',
      routes: [failRequests(/\/like$/, 500)],
      steps: [...post, waitForElement('textbox')],
      repeatedStep: dispatchPress(/like|좋아요/i),
      hasFixedText: true,
    },
    { name: 'post-reply', steps: [...post, pressButton(text.comments.reply)] },
    { name: 'post-menu', steps: [pressButton(text.post.options)] },
    { name: 'own-post-menu', steps: ownPostMenu, hasFixedText: true },
    {
      name: 'delete-post-dialog',
      steps: [...ownPostMenu, pressButton(text.common.delete)],
      hasFixedText: true,
    },
    {
      name: 'comment-too-long',
      steps: [...post, fillField('아주 긴 댓글 '.repeat(40))],
      hasFixedText: true,
    },
    { name: 'comment-menu', steps: [...post, pressButton(text.comments.options)] },
    {
      name: 'edit-comment-sheet',
      login: 'owner',
      steps: [...ownCommentMenu, pressButton(text.common.edit)],
    },
    {
      name: 'delete-comment-dialog',
      login: 'owner',
      steps: [...ownCommentMenu, pressButton(text.common.delete)],
      hasFixedText: true,
    },
  ];
}
