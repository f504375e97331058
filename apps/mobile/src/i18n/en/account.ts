export const signIn = {
  action: 'Sign in',
  title: 'Sign in to Degul',
  message: "Like posts, share your pulls and tell other fans what's in stock.",
  apple: 'Continue with Apple',
  google: 'Continue with Google',
  kakao: 'Continue with Kakao',
  naver: 'Continue with Naver',
};

export const nickname = {
  title: 'Choose a nickname',
  message: 'Other collectors see it on your posts. You can change it later.',
  label: 'Nickname',
  submit: 'Agree and continue',
};

export const me = {
  signedOutTitle: 'Your collection starts here',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your drafts and recent searches are removed from this phone.',
};

export const signedInWith = {
  apple: 'Signed in with Apple',
  google: 'Signed in with Google',
  kakao: 'Signed in with Kakao',
  naver: 'Signed in with Naver',
};

export const profile = {
  title: 'Profile',
  edit: 'Edit profile',
  options: 'Member options',
  memberSince: 'Member since {{year}}',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  emptyMessage: 'Check back later.',
  ownEmptyMessage: 'What you add shows up here.',
  removedMessage: 'This account no longer exists.',
};

export const profileTabs = {
  posts: {
    label: 'Posts',
    unit_one: 'Post',
    unit_other: 'Posts',
    mine: 'My posts',
    empty: 'No posts yet',
  },
  stores: {
    label: 'Stores',
    unit_one: 'Store',
    unit_other: 'Stores',
    mine: 'My stores',
    empty: 'No stores yet',
  },
  reviews: {
    label: 'Reviews',
    unit_one: 'Review',
    unit_other: 'Reviews',
    mine: 'My reviews',
    empty: 'No reviews yet',
  },
};

export const deleteAccount = {
  title: 'Delete account',
  removedData:
    'Your profile, likes, goods tags and stores are deleted at once, and your nickname becomes free.',
  contentKept: 'Your posts, comments and reviews stay, shown as “Deleted user”.',
  contentDeleted: 'Your posts, comments and reviews are deleted too.',
  deleteContent: 'Also delete my posts, comments and reviews',
  storesTitle: 'Stores that will be deleted',
  noStores: 'You have no stores.',
  submit: 'Delete my account',
  confirmTitle: 'Delete your account?',
  confirmMessage: "This can't be undone. You may be asked to sign in once more.",
  done: 'Your account is deleted',
};
