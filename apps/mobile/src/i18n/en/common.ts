export const common = {
  appName: 'Degul',
  back: 'Back',
  close: 'Close',
  retry: 'Retry',
  edited: 'edited',
  clearText: 'Clear text',
  removeItem: 'Remove {{name}}',
  deletedUser: 'Deleted user',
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
