import { sizes, spacing } from '@degul/theme';

/** The gap between the floating tab bar and the bottom safe area. */
export const tabBarMargin = spacing.sm;

/** The height above the bottom safe area that content must leave free for the tab bar. */
export const tabBarClearance = tabBarMargin + sizes.tabBar + spacing.md;
