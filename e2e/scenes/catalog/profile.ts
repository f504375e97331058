import type { Scene, Translations } from '../scene';
import { pressButton } from '../steps';
import { buildNavigation } from './navigation';

export function listProfileScenes(text: Translations): Scene[] {
  const { me, myPosts, profile } = buildNavigation(text);
  const myReviews = [...me, pressButton(text.profileTabs.reviews.mine)];
  const ownReviewMenu = [...myReviews, pressButton(text.reviews.options)];

  return [
    { name: 'profile', steps: profile, dataPath: /^\/users\// },
    { name: 'profile-menu', steps: [...profile, pressButton(text.profile.options)] },
    { name: 'my-posts', steps: myPosts, dataPath: /^\/posts$/ },
    {
      name: 'my-stores',
      login: 'owner',
      steps: [...me, pressButton(text.profileTabs.stores.mine)],
      dataPath: /\/stores$/,
    },
    { name: 'my-reviews', steps: myReviews, dataPath: /\/reviews$/ },
    { name: 'edit-review-sheet', steps: [...ownReviewMenu, pressButton(text.common.edit)] },
    {
      name: 'delete-review-dialog',
      steps: [...ownReviewMenu, pressButton(text.common.delete)],
      hasFixedText: true,
    },
    { name: 'edit-profile', steps: [...me, pressButton(text.profile.edit)] },
  ];
}
