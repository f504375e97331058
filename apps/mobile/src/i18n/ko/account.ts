export const signIn = {
  action: '로그인',
  title: '데굴에 로그인',
  message: '좋아요를 누르고, 뽑은 굿즈를 자랑하고, 재고 소식을 나눠 보세요.',
  apple: 'Apple로 계속하기',
  google: 'Google 계정으로 로그인',
  kakao: '카카오 로그인',
  naver: '네이버 로그인',
};

export const nickname = {
  title: '닉네임을 정해 주세요',
  message: '내 글에 표시되는 이름이에요. 나중에 바꿀 수 있어요.',
  label: '닉네임',
  submit: '계속하기',
};

export const me = {
  signedOutTitle: '나만의 컬렉션을 시작해 보세요',
  signOut: '로그아웃',
};
