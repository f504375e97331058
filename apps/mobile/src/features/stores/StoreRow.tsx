import type { StoreSummary } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { formatDistance } from '../../lib/geo';
import { CategoryBadges } from './CategoryBadges';
import { formatRating } from './formatRating';

interface StoreRowProps {
  store: StoreSummary;
  distanceMeters?: number;
  /** Replaces opening the store. */
  onPress?: () => void;
}

export const StoreRow = memo(function StoreRow({
  store,
  distanceMeters,
  onPress,
}: StoreRowProps): ReactNode {
  const navigation = useNavigation();
  const distance = distanceMeters === undefined ? undefined : formatDistance(distanceMeters);

  return (
    <Touchable
      label={[store.name, distance].filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.navigate('StoreDetail', { storeId: store.id }))}
      style={styles.row}
    >
      <Photo uri={store.thumbnailUrl} fallbackIcon="storefront-outline" style={styles.photo} />
      <View style={styles.details}>
        <Row justify="space-between">
          <AppText weight="bold" numberOfLines={1}>
            {store.name}
          </AppText>
          <AppText variant="caption" weight="bold" style={styles.fixed}>
            {distance}
          </AppText>
        </Row>
        <Row gap="xs">
          <Icon name="star" size={13} color="accent" />
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            <AppText variant="caption" weight="bold">
              {formatRating(store)}
            </AppText>
            {` (${store.reviewCount}) · ${store.address}`}
          </AppText>
        </Row>
        <CategoryBadges isSmall categories={store.categories} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 72, height: 72, borderRadius: radii.md },
  details: { flex: 1, gap: spacing.xs },
  fixed: { flexShrink: 0 },
});
