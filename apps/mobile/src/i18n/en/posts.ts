export const feed = {
  emptyTitle: 'No posts yet — be the first',
  emptyMessage: 'Pulled something good today?\nOne line is all it takes.',
  writePost: 'Write a post',
  offlineHint: 'Showing earlier posts',
};

export const post = {
  like_one: 'Like, {{count}} like',
  like_other: 'Like, {{count}} likes',
  unlike_one: 'Unlike, {{count}} like',
  unlike_other: 'Unlike, {{count}} likes',
  storeRemoved: 'Store removed',
  storePost: 'Store post',
};

export const compose = {
  newPost: 'New post',
  submit: 'Post',
  textLabel: 'Post text',
  placeholder: 'What did you get?',
  draftSaved: 'Draft saved',
  offlineHint: 'Your draft is kept',
  tagStore: 'Tag a store',
  changeStore: 'Change store',
  searchStores: 'Search stores',
  posted: 'Posted',
};
