export const categories = {
  capsule_toys: '캡슐토이',
  figures: '피규어',
  character_goods: '캐릭터 굿즈',
  trading_cards: '트레이딩 카드',
  lottery_prize_goods: '쿠지',
  other: '기타',
};

export const store = {
  title: '매장',
  owner: '사장님 · {{nickname}}',
  reviewCount_one: '리뷰 {{count}}개',
  reviewCount_other: '리뷰 {{count}}개',
  removedMessage: '더 이상 데굴에 없는 매장이에요.',
  feedPosts: '피드 글',
  noFeedPostsTitle: '아직 이 매장의 글이 없어요',
  noFeedPostsMessage: '다녀오셨나요? 뽑은 굿즈를 자랑해 주세요.',
};

export const map = {
  label: '매장 지도',
  allCategories: '전체',
  searchArea: '이 지역에서 검색',
  locate: '내 위치로 이동',
  pin: '{{name}} 핀',
  cluster: '매장 {{total}}곳, 확대하기',
  nearbyStores: '이 지역의 매장',
  storeCount_one: '이 지역의 매장 {{count}}곳',
  storeCount_other: '이 지역의 매장 {{count}}곳',
  nearestFirst: '가까운 순',
  zoomIn: '확대하면 더 볼 수 있어요',
  emptyTitle: '이 지역에는 아직 매장이 없어요',
  emptyMessage: '지도를 옮기거나 필터를 바꿔 보세요.',
  locationDenied: '위치를 켜면 주변 매장을 볼 수 있어요',
  locationUnavailable: '현재 위치를 찾지 못했어요.',
  locationApproximate: '대략적인 위치를 사용 중이에요',
  openSettings: '설정',
};

export const search = {
  storesPlaceholder: '매장이나 굿즈 검색',
  noMatches: '‘{{term}}’ 검색 결과가 없어요',
  noMatchesMessage: '맞춤법을 확인하거나 검색어를 줄여 보세요.',
  noStoresTitle: '아직 매장이 없어요',
  noStoresMessage: '사장님이 매장을 등록하면 여기에 표시돼요.',
};
