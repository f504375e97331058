export const storeTabs = {
  reviews: {
    label: '리뷰',
    emptyTitle: '아직 리뷰가 없어요',
    emptyMessage: '다녀온 분들의 별점이 여기에 표시돼요.',
  },
  feed: {
    label: '피드 글',
    emptyTitle: '아직 이 매장의 글이 없어요',
    emptyMessage: '다녀오셨나요? 뽑은 굿즈를 자랑해 주세요.',
  },
  store: {
    label: '매장 소식',
    emptyTitle: '아직 매장 소식이 없어요',
    emptyMessage: '매장을 저장하면 새 소식을 알려 드려요.',
  },
};

export const mapApps = {
  kakao: '카카오맵',
  naver: '네이버 지도',
  apple: 'Apple 지도',
  google: 'Google 지도',
};

export const hours = {
  title: '영업시간',
  open: '영업 중',
  closed: '영업 종료',
  dayOff: '휴무',
  allDay: '24시간',
  until: '{{time}}까지',
  opensAt: '{{time}} 오픈',
  check: '영업시간 보기',
};

export const weekdays = {
  '1': '월',
  '2': '화',
  '3': '수',
  '4': '목',
  '5': '금',
  '6': '토',
  '7': '일',
};

export const reviews = {
  write: '리뷰 쓰기',
  edit: '리뷰 수정',
  submit: '리뷰 저장',
  saved: '리뷰를 저장했어요',
  options: '리뷰 메뉴',
  rating: '별점',
  ratingRequired: '별점을 선택해 주세요.',
  stars_one: '별 {{count}}개',
  stars_other: '별 {{count}}개',
  placeholder: '기계, 가격, 서비스는 어땠나요?',
};
