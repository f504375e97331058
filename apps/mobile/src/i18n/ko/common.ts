export const common = {
  appName: '데굴',
  back: '뒤로',
  close: '닫기',
  retry: '다시 시도',
  edited: '수정됨',
  clearText: '입력 지우기',
  removeItem: '{{name}} 삭제',
  deletedUser: '탈퇴한 사용자',
  add: '추가',
  cancel: '취소',
  delete: '삭제',
  edit: '수정',
  save: '저장',
  share: '공유',
  goBack: '돌아가기',
  optional: '선택 사항',
  changesSaved: '변경 사항을 저장했어요',
  showMore: '더 보기',
};

export const tabs = { Feed: '피드', Map: '지도', Search: '검색', Me: '마이' };

export const states = {
  loading: '불러오는 중',
  loadingMore: '더 불러오는 중',
  offline: '오프라인 상태예요',
  offlineTitle: '오프라인에서는 볼 수 없어요',
  offlineMessage: '인터넷에 연결되면 바로 불러올게요.',
  errorTitle: '불러오지 못했어요',
  errorMessage: '연결 상태를 확인하고 다시 시도해 주세요.',
  nextPageError: '더 불러오지 못했어요.',
  refreshError: '새로고침하지 못했어요. 잠시 후 다시 시도해 주세요.',
  working: '처리 중이에요…',
  outdated: '최신 내용을 불러오지 못했어요',
};

export const age = {
  now: '방금',
  minutes: '{{value}}분 전',
  hours: '{{value}}시간 전',
  days: '{{value}}일 전',
  months: '{{value}}개월 전',
  years: '{{value}}년 전',
};

export const photos = {
  position: '사진 {{total}}장 중 {{position}}번째',
  add: '사진 추가',
  remove: '{{position}}번째 사진 삭제',
  uploading: '올리는 중 {{percent}}%',
  uploadFailed: '업로드 안 됨',
  accessDenied: '사진을 추가하려면 설정에서 사진 접근을 허용해 주세요.',
  unreadable: '사진을 열 수 없어요. JPEG나 PNG 파일을 선택해 주세요.',
  overLimit: '앞의 {{limit}}장만 추가했어요.',
};

export const discard = {
  title: '작성을 그만둘까요?',
  message: '입력한 내용은 저장되지 않아요.',
  confirm: '그만두기',
};

export const deletion = {
  post: {
    title: '이 글을 삭제할까요?',
    message: '사진과 댓글도 함께 사라지고 되돌릴 수 없어요.',
    done: '글을 삭제했어요',
  },
  comment: {
    title: '이 댓글을 삭제할까요?',
    message: '답글은 남아 있고, 삭제는 되돌릴 수 없어요.',
    done: '댓글을 삭제했어요',
  },
  review: {
    title: '리뷰를 삭제할까요?',
    message: '별점도 매장 평점에서 빠져요.',
    done: '리뷰를 삭제했어요',
  },
  store: {
    title: '이 매장을 삭제할까요?',
    message: '사진, 리뷰, 굿즈 태그와 함께 지도와 검색에서 사라지고 되돌릴 수 없어요.',
    done: '매장을 삭제했어요',
  },
};
