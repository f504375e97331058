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
  storeBlocked: "Blocked member's store",
  storePost: 'Store post',
  options: 'Post options',
  commentCount_one: '{{count}} comment',
  commentCount_other: '{{count}} comments',
  viewCount_one: '{{count}} view',
  viewCount_other: '{{count}} views',
  removedTitle: 'This post is gone',
  removedMessage: 'It was deleted or is no longer visible to you.',
};

export const compose = {
  newPost: 'New post',
  submit: 'Post',
  textLabel: 'Post text',
  placeholder: 'What did you get?',
  storePlaceholder: "What's new at your store?",
  draftSaved: 'Draft saved',
  offlineHint: 'Your draft is kept',
  tagStore: 'Tag a store',
  changeStore: 'Change store',
  searchStores: 'Search stores',
  posted: 'Posted',
  editPost: 'Edit post',
};

export const comments = {
  title: 'Comments',
  options: 'Comment options',
  reply: 'Reply',
  replyingTo: 'Replying to {{nickname}}',
  cancelReply: 'Cancel reply',
  writeComment: 'Write a comment',
  writeReply: 'Write a reply',
  send: 'Send',
  edit: 'Edit comment',
  deleted: 'Deleted comment',
  author: 'Author',
  owner: 'Owner',
  emptyTitle: 'No comments yet',
  emptyMessage: 'Start the conversation below.',
};
