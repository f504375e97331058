export const currentUser = {
  id: 'user-1',
  provider: 'regionalA',
  nickname: 'yuna_spins',
  role: 'member',
  createdAt: 0,
};

export const otherAuthor = { id: 'user-2', nickname: 'bori_bear' };

export function buildSession(user = currentUser) {
  return { accessToken: 'access-1', refreshToken: 'refresh-1', user };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildPost(overrides) {
  return {
    id: 'post-1',
    authorId: otherAuthor.id,
    author: otherAuthor,
    kind: 'feed',
    text: 'Got the rare one!',
    images: [],
    thumbnails: [],
    likeCount: 3,
    commentCount: 0,
    viewCount: 0,
    liked: false,
    status: 'active',
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildStore(overrides) {
  return {
    id: 'store-1',
    ownerId: otherAuthor.id,
    owner: otherAuthor,
    name: 'Orbit Capsules',
    categories: ['capsule_toys'],
    description: '',
    tags: [],
    images: [],
    lat: 37.5535,
    lng: 126.9215,
    geohash: 'wydm8b000',
    address: '18 Jandari-ro 6-gil',
    status: 'active',
    postCount: 0,
    storePostCount: 0,
    reviewCount: 0,
    ratingSum: 0,
    ratingCounts: [0, 0, 0, 0, 0],
    goodsTags: [],
    openingHours: [],
    timeZone: 'Asia/Seoul',
    saved: false,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

export const moderatorUser = { ...currentUser, role: 'moderator' };

/** The overrides that make content belong to the signed-in user. */
export const ownContent = { authorId: currentUser.id, author: currentUser };
export const ownStore = { ownerId: currentUser.id, owner: currentUser };

export function buildComment(overrides) {
  return {
    id: 'comment-1',
    postId: 'post-1',
    authorId: otherAuthor.id,
    author: otherAuthor,
    text: 'Which machine?',
    status: 'active',
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildReview(overrides) {
  return {
    ...buildComment(),
    id: 'review-1',
    storeId: 'store-1',
    rating: 4,
    text: 'Every machine was full.',
    ...overrides,
  };
}

export function buildGoodsTag(overrides) {
  const lastReport = { availability: 'in_stock', reportedAt: Date.now() - 2.5 * 60 * 60 * 1000 };
  return {
    id: 'tag-1',
    storeId: 'store-1',
    label: 'tiny bear',
    count: 2,
    addedByMe: false,
    status: 'active',
    lastReport,
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    ...otherAuthor,
    postCount: 0,
    storeCount: 0,
    reviewCount: 0,
    isBlocked: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: 'notification-1',
    type: 'like',
    actor: otherAuthor,
    actorCount: 1,
    postId: 'post-1',
    isRead: false,
    createdAt: 1000,
    ...overrides,
  };
}

export function buildReportGroup(overrides) {
  return {
    id: 'report-1',
    targetType: 'post',
    targetId: 'post-1',
    targetStatus: 'active',
    author: otherAuthor,
    texts: ['Reported text'],
    reportCount: 1,
    reasons: [{ reason: 'spam', count: 1 }],
    state: 'open',
    createdAt: Date.now(),
    ...overrides,
  };
}
