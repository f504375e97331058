export const profileTabs = [
  { value: 'posts', countField: 'postCount', icon: 'chatbubbles-outline' },
  { value: 'stores', countField: 'storeCount', icon: 'storefront-outline' },
  { value: 'reviews', countField: 'reviewCount', icon: 'star-outline' },
] as const;

export type ProfileTab = (typeof profileTabs)[number]['value'];
