export const errors = {
  network: '데굴에 연결하지 못했어요. 연결 상태를 확인하고 다시 시도해 주세요.',
  storeRemoved: '삭제된 매장이에요. 다른 매장을 고르거나 태그를 지워 주세요.',
  parentRemoved: '삭제된 댓글이에요. 답글을 취소하면 댓글로 올릴 수 있어요.',
  cannotOpen: '열 수 있는 앱이 없어요.',
};

export const problems = {
  malformed_request: '요청을 처리하지 못했어요. 앱을 업데이트한 뒤 다시 시도해 주세요.',
  validation_failed: '입력한 내용을 확인하고 다시 시도해 주세요.',
  unauthenticated: '로그인이 만료됐어요. 다시 로그인해 주세요.',
  sign_in_refused: '로그인하지 못했어요. 다시 시도해 주세요.',
  forbidden: '권한이 없어요.',
  nickname_required: '닉네임을 먼저 정해 주세요.',
  nickname_taken: '이미 사용 중인 닉네임이에요.',
  not_found: '더 이상 볼 수 없는 항목이에요.',
  method_not_allowed: '요청을 처리하지 못했어요. 앱을 업데이트한 뒤 다시 시도해 주세요.',
  body_too_large: '용량이 너무 커요. 사진은 5MB까지 올릴 수 있어요.',
  image_too_large: '사진이 너무 커요. 5MB까지 올릴 수 있어요.',
  image_unsupported: 'JPEG나 PNG 사진만 올릴 수 있어요.',
  image_corrupt: '손상된 사진이에요. 다른 사진을 선택해 주세요.',
  unavailable: '지금은 접속이 원활하지 않아요. 잠시 후 다시 시도해 주세요.',
  internal: '문제가 생겼어요. 다시 시도해 주세요.',
  suspended: '이용이 정지되어 읽기만 할 수 있어요. 설정에서 문의해 주세요.',
  limit_reached: '목록이 가득 찼어요. 100개까지 추가할 수 있어요.',
  rate_limited: '요청이 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
};

export const fieldErrors = {
  required: '필수 항목이에요.',
  too_short: '{{limit}}자 이상 입력해 주세요.',
  too_long: '{{limit}}자까지 입력할 수 있어요.',
  too_many: '{{limit}}개까지 선택할 수 있어요.',
  invalid: '사용할 수 없는 형식이나 문자가 있어요.',
  not_found: '더 이상 사용할 수 없는 항목이에요.',
  blocked_word: '데굴에서 사용할 수 없는 단어가 들어 있어요.',
};

export const crash = {
  title: '문제가 생겼어요',
  message: '오류 내용은 운영팀에 전달돼요. 임시 저장한 글은 그대로 있어요.',
  restart: '다시 시작',
};
