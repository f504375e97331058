export const moderation = {
  report: '신고',
  reportTitle: '신고 이유를 선택해 주세요',
  reportMessage: '운영자가 확인해요. 신고한 사람은 작성자에게 알려지지 않아요.',
  reported: '신고를 접수했어요. 고맙습니다.',
  hide: '숨기기',
  hideTitle: '숨기는 이유를 선택해 주세요',
  hideMessage: '작성자에게 이 이유가 표시돼요.',
  hideDone: '다른 회원에게 숨겼어요',
  hidden: '숨김',
  unhide: '숨김 해제',
  unhideDone: '다시 공개했어요',
  dismiss: '기각',
  dismissDone: '신고를 기각했어요',
  suspend: '이용 정지',
  suspendTitle: '이 회원의 이용을 정지할까요?',
  suspendMessage: '정지를 해제할 때까지 읽기만 할 수 있어요.',
  suspendDone: '이용을 정지했어요',
  suspended: '이용 정지됨',
  unsuspend: '정지 해제',
  unsuspendDone: '정지를 해제했어요',
  dismissTitle: '이 신고를 기각할까요?',
  dismissMessage: '신고한 회원에게 조치하지 않았다고 알려요.',
};

export const reasons = {
  spam: '스팸',
  scam: '사기',
  harassment: '괴롭힘',
  inappropriate: '부적절한 내용',
  false_information: '잘못된 정보',
  closed_down: '폐업',
  other: '기타',
};

export const targets = {
  post: '글',
  comment: '댓글',
  review: '리뷰',
  store: '매장',
  goods_tag: '굿즈 태그',
  user: '회원',
};

export const reports = {
  title: '신고 관리',
  moderator: '운영자',
  open: '대기',
  actioned: '조치함',
  dismissed: '기각함',
  actionedBy: '{{nickname}}님이 조치함',
  dismissedBy: '{{nickname}}님이 기각함',
  count_one: '신고 {{count}}건',
  count_other: '신고 {{count}}건',
  targetDeleted: '이후 삭제됨',
  emptyTitle: '신고가 없어요',
  emptyOpenMessage: '모두 처리했어요. 새 신고는 메일로도 알려 드려요.',
  emptyResolvedMessage: '운영자가 처리한 신고가 여기에 표시돼요.',
};

export const blocks = {
  title: '차단한 회원',
  block: '차단',
  unblock: '차단 해제',
  blockMember: '{{nickname}}님 차단',
  confirmTitle: '{{nickname}}님을 차단할까요?',
  confirmMessage: '이 회원의 글, 댓글, 리뷰, 매장이 보이지 않아요. 설정에서 해제할 수 있어요.',
  blocked: '{{nickname}}님을 차단했어요',
  unblocked: '{{nickname}}님의 차단을 해제했어요',
  profileTitle: '{{nickname}}님을 차단한 상태예요',
  profileMessage: '차단을 해제하면 다시 볼 수 있어요.',
  emptyTitle: '차단한 회원이 없어요',
  emptyMessage: '글이나 프로필의 메뉴에서 회원을 차단할 수 있어요.',
};
