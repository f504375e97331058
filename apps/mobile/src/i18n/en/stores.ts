import type { Category } from '@degul/api-client';

export const categories: Record<Category, string> = {
  capsule_toys: 'Capsule toys',
  figures: 'Figures',
  character_goods: 'Character goods',
  trading_cards: 'Trading cards',
  lottery_prize_goods: 'Lottery-prize goods',
  other: 'Other',
};

export const store = {
  owner: 'Owner · {{nickname}}',
  reviewCount_one: '{{count}} review',
  reviewCount_other: '{{count}} reviews',
  removedMessage: 'It is no longer on Degul, or you blocked its owner.',
  options: 'Store options',
  directions: 'Directions',
  call: 'Call',
  website: 'Website',
  save: 'Save',
  saved: 'Saved',
  saveDone: "Saved. You'll hear when it posts.",
  unsaveDone: 'Removed from saved stores',
  copy: 'Copy',
  copyDone: 'Address copied',
  newStorePost: 'New store post',
};

export const map = {
  label: 'Store map',
  allCategories: 'All',
  searchArea: 'Search this area',
  locate: 'Go to my location',
  pin: '{{name}} pin',
  cluster: '{{total}} stores, zoom in',
  nearbyStores: 'Stores in this area',
  storeCount_one: '{{count}} store in this area',
  storeCount_other: '{{count}} stores in this area',
  nearestFirst: 'Nearest first',
  zoomIn: 'Zoom in to see more',
  emptyTitle: 'No stores here yet',
  emptyMessage: 'Move the map or change the filters.',
  locationDenied: 'Enable location to see nearby stores',
  locationUnavailable: "Couldn't find your location.",
  locationApproximate: 'Your location is approximate',
  openSettings: 'Settings',
  searchPlaceholder: 'Find a place or goods',
  openNow: 'Open now',
  nearestElsewhere: 'None here. The nearest that have it:',
  goodsNowhere: 'No store has this yet.',
};

export const search = {
  storesPlaceholder: 'Find stores or goods',
  noMatches: 'No matches for ‘{{term}}’',
  noMatchesMessage: 'Check the spelling or try fewer words.',
  noStoresTitle: 'No stores yet',
  noStoresMessage: 'Stores appear here once their owners register them.',
  postsPlaceholder: 'Search posts',
  stores: 'Stores',
  posts: 'Posts',
  recent: 'Recent searches',
  clearAll: 'Clear all',
  recentStores: 'Recently added stores',
  recentPosts: 'Recent posts',
  trendingGoods: 'Most spotted this week',
  limited: 'Limited results',
  limitedHint: 'Only matches at the start',
  sortBy: 'Sort by',
};

export const sorts = {
  newest: 'Newest',
  likes: 'Likes',
  comments: 'Comments',
  views: 'Views',
};
