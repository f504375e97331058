export const goods = {
  title: 'Goods tags',
  add: 'Add goods tag',
  name: 'Goods name',
  placeholder: 'A series or character',
  empty: 'Seen something here? Tag it for other collectors.',
  showAll: 'Show all {{total}}',
  seenNow: 'seen just now',
  seenAgo: 'seen {{age}} ago',
  soldOutState: 'sold out',
  stillHere: 'Still here',
  soldOut: 'Sold out',
  reportDone: 'Thanks for the update',
  taggedBy_one: 'Tagged by {{count}} member',
  taggedBy_other: 'Tagged by {{count}} members',
  storeCount_one: 'At {{count}} store',
  storeCount_other: 'At {{count}} stores',
  addMyTag: 'Add my tag',
  removeMyTag: 'Remove my tag',
  addDone: 'Tag added',
  removeDone: 'Tag removed',
  watch: 'Watch',
  unwatch: 'Stop watching',
  watchDone: 'Watching ‘{{label}}’',
  unwatchDone: 'No longer watching',
  findNearby: 'Find nearby',
};

export const watches = {
  title: 'Watched goods',
  add: 'Watch goods',
  emptyTitle: 'Hunting for something?',
  emptyMessage: 'Watch it, and your inbox tells you when someone sees it in a store.',
};

export const savedStores = {
  title: 'Saved stores',
  emptyTitle: 'No saved stores yet',
  emptyMessage: 'Save a store to keep it here and hear about its new posts.',
  openMap: 'Find stores',
};
