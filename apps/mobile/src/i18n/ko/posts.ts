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
  storeBlocked: '차단한 회원의 매장',
  storePost: '매장 소식',
  options: '글 메뉴',
  commentCount_one: '댓글 {{count}}개',
  commentCount_other: '댓글 {{count}}개',
  viewCount_one: '조회 {{count}}',
  viewCount_other: '조회 {{count}}',
  removedTitle: '볼 수 없는 글이에요',
  removedMessage: '삭제되었거나 더 이상 공개되지 않는 글이에요.',
};

export const compose = {
  newPost: '새 글',
  submit: '올리기',
  textLabel: '글 내용',
  placeholder: '어떤 굿즈를 뽑으셨나요?',
  storePlaceholder: '매장의 새 소식을 알려 주세요',
  draftSaved: '임시 저장됨',
  offlineHint: '작성한 글은 보관돼요',
  tagStore: '매장 태그',
  changeStore: '매장 변경',
  searchStores: '매장 검색',
  posted: '글을 올렸어요',
  editPost: '글 수정',
};

export const comments = {
  title: '댓글',
  options: '댓글 메뉴',
  reply: '답글 달기',
  replyingTo: '{{nickname}}님에게 답글 쓰는 중',
  cancelReply: '답글 취소',
  writeComment: '댓글 쓰기',
  writeReply: '답글 쓰기',
  send: '보내기',
  edit: '댓글 수정',
  deleted: '삭제된 댓글',
  author: '작성자',
  owner: '사장님',
  emptyTitle: '아직 댓글이 없어요',
  emptyMessage: '첫 댓글을 남겨 보세요.',
};
