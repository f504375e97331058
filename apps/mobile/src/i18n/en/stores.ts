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
  title: 'Store',
  owner: 'Owner · {{nickname}}',
  reviewCount_one: '{{count}} review',
  reviewCount_other: '{{count}} reviews',
  removedMessage: 'This store is no longer on Degul.',
  feedPosts: 'Feed posts',
  noFeedPostsTitle: 'No posts from this store yet',
  noFeedPostsMessage: 'Been here? Share what you got.',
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
};

export const search = {
  storesPlaceholder: 'Search stores or goods',
  noMatches: 'No matches for ‘{{term}}’',
  noMatchesMessage: 'Check the spelling or try fewer words.',
  noStoresTitle: 'No stores yet',
  noStoresMessage: 'Stores appear here once their owners register them.',
};
