export const inbox = {
  title: '알림',
  unread: '읽지 않음',
  unreadLabel: '알림, 읽지 않음 {{total}}개',
  emptyTitle: '아직 새 알림이 없어요',
  emptyMessage: '댓글, 좋아요, 관심 굿즈 입고 소식이 여기에 도착해요.',
  groupedLike_one: '{{nickname}}님 외 {{count}}명이 내 글을 좋아해요',
  groupedLike_other: '{{nickname}}님 외 {{count}}명이 내 글을 좋아해요',
};

export const notifications = {
  comment: '{{nickname}}님이 내 글에 댓글을 남겼어요',
  reply: '{{nickname}}님이 답글을 남겼어요',
  like: '{{nickname}}님이 내 글을 좋아해요',
  review: '{{nickname}}님이 {{store}}에 리뷰를 남겼어요',
  store_post: '{{store}}에 새 소식이 올라왔어요',
  goods_seen: '{{store}}에서 ‘{{label}}’ 발견!',
  content_hidden: '운영자가 내 콘텐츠를 숨겼어요',
  profile_reset: '운영자가 내 닉네임과 사진을 초기화했어요. 프로필 수정에서 다시 정할 수 있어요.',
  content_restored: '내 콘텐츠가 다시 공개됐어요',
  report_actioned: '신고해 주신 내용을 조치했어요. 고맙습니다.',
  report_dismissed: '신고해 주신 내용을 검토했고, 별도 조치는 하지 않았어요.',
};
