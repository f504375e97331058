export const goods = {
  title: '굿즈 태그',
  add: '굿즈 태그 추가',
  name: '굿즈 이름',
  placeholder: '시리즈나 캐릭터 이름',
  empty: '여기서 본 굿즈를 태그해 다른 분들에게 알려 주세요.',
  showAll: '{{total}}개 모두 보기',
  seenNow: '방금 확인',
  seenAgo: '{{age}} 확인',
  soldOutState: '품절',
  stillHere: '아직 있어요',
  soldOut: '품절이에요',
  reportDone: '알려 주셔서 고마워요',
  taggedBy_one: '{{count}}명이 태그함',
  taggedBy_other: '{{count}}명이 태그함',
  storeCount_one: '매장 {{count}}곳',
  storeCount_other: '매장 {{count}}곳',
  addMyTag: '나도 태그하기',
  removeMyTag: '내 태그 빼기',
  addDone: '태그를 추가했어요',
  removeDone: '태그를 뺐어요',
  watch: '입고 알림 받기',
  unwatch: '입고 알림 끄기',
  watchDone: '‘{{label}}’ 입고 알림을 켰어요',
  unwatchDone: '입고 알림을 껐어요',
  findNearby: '주변에서 찾기',
};

export const watches = {
  title: '관심 굿즈',
  add: '관심 굿즈 추가',
  emptyTitle: '찾고 있는 굿즈가 있나요?',
  emptyMessage: '관심 굿즈로 추가하면 매장에서 발견될 때 알림함으로 알려 드려요.',
};

export const savedStores = {
  title: '저장한 매장',
  emptyTitle: '아직 저장한 매장이 없어요',
  emptyMessage: '매장을 저장하면 여기에 모아 보고 새 소식도 받을 수 있어요.',
  openMap: '매장 찾기',
};
