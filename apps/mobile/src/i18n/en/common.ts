export const common = {
  appName: 'Degul',
  back: 'Back',
  close: 'Close',
  retry: 'Retry',
  edited: 'edited',
  clearText: 'Clear text',
  removeItem: 'Remove {{name}}',
  deletedUser: 'Deleted user',
  add: 'Add',
  cancel: 'Cancel',
  delete: 'Delete',
  edit: 'Edit',
  save: 'Save',
  share: 'Share',
  goBack: 'Go back',
  optional: 'Optional',
  changesSaved: 'Changes saved',
  showMore: 'Show more',
};

export const tabs = { Feed: 'Feed', Map: 'Map', Search: 'Search', Me: 'Me' };

export const states = {
  loading: 'Loading',
  loadingMore: 'Loading more',
  offline: "You're offline",
  offlineTitle: 'Not available offline',
  offlineMessage: 'This will load as soon as you reconnect.',
  errorTitle: "Couldn't load this",
  errorMessage: 'Check your connection and try again.',
  nextPageError: "Couldn't load more.",
  refreshError: "Couldn't refresh. Try again in a moment.",
  working: 'Just a moment…',
  outdated: "Couldn't update",
};

export const age = {
  now: 'now',
  minutes: '{{value}}m',
  hours: '{{value}}h',
  days: '{{value}}d',
  months: '{{value}}mo',
  years: '{{value}}y',
};

export const photos = {
  position: 'Photo {{position}} of {{total}}',
  add: 'Add photos',
  remove: 'Remove photo {{position}}',
  uploading: 'Uploading {{percent}}%',
  uploadFailed: 'Not uploaded',
  accessDenied: 'Allow photo access in Settings to add photos.',
  unreadable: "Couldn't open that photo. Choose a JPEG or PNG.",
  overLimit: 'Only the first {{limit}} fit.',
};

export const discard = {
  title: 'Discard changes?',
  message: "What you entered won't be saved.",
  confirm: 'Discard',
};

export const deletion = {
  post: {
    title: 'Delete this post?',
    message: "Its photos and comments go with it. This can't be undone.",
    done: 'Post deleted',
  },
  comment: {
    title: 'Delete this comment?',
    message: "Replies to it stay. This can't be undone.",
    done: 'Comment deleted',
  },
  review: {
    title: 'Delete your review?',
    message: 'Your rating no longer counts for this store.',
    done: 'Review deleted',
  },
  store: {
    title: 'Delete this store?',
    message:
      "It leaves the map and search, with its photos, reviews and goods tags. This can't be undone.",
    done: 'Store deleted',
  },
};
