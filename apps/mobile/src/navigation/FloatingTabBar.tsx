import { radii, shadows, sizes, spacing } from '@degul/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Fade } from '../components/Fade';
import { Icon } from '../components/Icon';
import { tabBarClearance, tabBarMargin } from '../components/tabBarMetrics';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../theme/createStyles';

const tabIcons = { Feed: 'home', Map: 'map', Search: 'search', Me: 'person' } as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <Fade edge="bottom" height={insets.bottom + tabBarClearance} color="background" />
      <View role="tablist" style={[styles.bar, { bottom: insets.bottom + tabBarMargin }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof tabIcons;
          const isSelected = index === state.index;
          const color = isSelected ? 'primaryText' : 'textSecondary';

          function handlePress(): void {
            // useScrollToTop listens for this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              label={t(`tabs.${name}`)}
              onPress={handlePress}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon
                name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`}
                size={22}
                color={color}
              />
              <AppText variant="small" color={color} numberOfLines={1}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.primaryTint },
}));
