import type { Step, Translations } from '../scene';
import { clickElement, matchPrefix, pressButton } from '../steps';

type ScreenName = 'me' | 'myPosts' | 'post' | 'profile' | 'store';

/** The steps from the Feed to each screen that several areas start from. */
export function buildNavigation(text: Translations): Record<ScreenName, Step[]> {
  const me = [clickElement('tab', text.tabs.Me)];

  return {
    me,
    myPosts: [...me, pressButton(text.profileTabs.posts.mine)],
    post: [pressButton(matchPrefix(text.post.commentCount_other))],
    profile: [clickElement('link', /^bori_bear/)],
    store: [clickElement('link', /^Orbit Capsules/)],
  };
}
