export const feed = {
  emptyTitle: '아직 글이 없어요. 첫 글을 남겨 보세요',
  emptyMessage: '오늘 좋은 걸 뽑으셨나요?\n한 줄이면 충분해요.',
  writePost: '글쓰기',
  offlineHint: '이전 글을 보고 있어요',
};

export const post = {
  like_one: '좋아요, {{count}}개',
  like_other: '좋아요, {{count}}개',
  unlike_one: '좋아요 취소, {{count}}개',
  unlike_other: '좋아요 취소, {{count}}개',
  storeRemoved: '삭제된 매장',
  storePost: '매장 소식',
};

export const compose = {
  newPost: '새 글',
  submit: '올리기',
  textLabel: '글 내용',
  placeholder: '어떤 굿즈를 뽑으셨나요?',
  draftSaved: '임시 저장됨',
  offlineHint: '작성한 글은 보관돼요',
  tagStore: '매장 태그',
  changeStore: '매장 변경',
  searchStores: '매장 검색',
  posted: '글을 올렸어요',
};
