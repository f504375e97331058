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
  submit: '동의하고 계속하기',
};

export const me = {
  signedOutTitle: '나만의 컬렉션을 시작해 보세요',
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutMessage: '임시 저장한 글과 최근 검색어가 이 기기에서 지워져요.',
};

export const signedInWith = {
  apple: 'Apple로 로그인함',
  google: 'Google로 로그인함',
  kakao: '카카오로 로그인함',
  naver: '네이버로 로그인함',
};

export const profile = {
  title: '프로필',
  edit: '프로필 수정',
  options: '회원 메뉴',
  memberSince: '{{year}}년 가입',
  changePhoto: '사진 변경',
  removePhoto: '사진 삭제',
  emptyMessage: '나중에 다시 확인해 주세요.',
  ownEmptyMessage: '새로 추가하면 여기에 표시돼요.',
  removedMessage: '더 이상 존재하지 않는 계정이에요.',
};

export const profileTabs = {
  posts: {
    label: '글',
    unit_one: '글',
    unit_other: '글',
    mine: '내 글',
    empty: '아직 글이 없어요',
  },
  stores: {
    label: '매장',
    unit_one: '매장',
    unit_other: '매장',
    mine: '내 매장',
    empty: '아직 매장이 없어요',
  },
  reviews: {
    label: '리뷰',
    unit_one: '리뷰',
    unit_other: '리뷰',
    mine: '내 리뷰',
    empty: '아직 리뷰가 없어요',
  },
};

export const deleteAccount = {
  title: '회원 탈퇴',
  removedData:
    '프로필, 좋아요, 굿즈 태그, 매장이 바로 삭제되고 닉네임은 다른 사람이 쓸 수 있게 돼요.',
  contentKept: '글, 댓글, 리뷰는 ‘탈퇴한 사용자’로 표시되어 남아요.',
  contentDeleted: '글, 댓글, 리뷰도 함께 삭제돼요.',
  deleteContent: '내 글, 댓글, 리뷰도 삭제',
  storesTitle: '함께 삭제되는 매장',
  noStores: '등록한 매장이 없어요.',
  submit: '탈퇴하기',
  confirmTitle: '정말 탈퇴할까요?',
  confirmMessage: '되돌릴 수 없어요. 본인 확인을 위해 한 번 더 로그인할 수 있어요.',
  done: '탈퇴가 완료됐어요',
};
