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
  submit: 'Continue',
};

export const me = {
  signedOutTitle: 'Your collection starts here',
  signOut: 'Sign out',
};
