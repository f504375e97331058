import type { StoreArea } from '@degul/api-client';
import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/useTheme';

interface StoreListHeaderProps {
  area: StoreArea | undefined;
  isUpdating: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function StoreListHeader({
  area,
  isUpdating,
  isExpanded,
  onPress,
}: StoreListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getTitle(): string {
    if (!area) {
      return t('map.nearbyStores');
    }
    return area.hasMore ? t('map.zoomIn') : t('map.storeCount', { count: area.items.length });
  }

  return (
    <Touchable
      label={getTitle()}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.header}
    >
      <AppText variant="heading" style={styles.title}>
        {getTitle()}
      </AppText>
      {isUpdating && <ActivityIndicator aria-hidden color={colors.primaryText} />}
      <AppText variant="caption" color="textSecondary">
        {t('map.nearestFirst')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  title: { flexGrow: 1 },
});
