import type { StoreSummary } from '@degul/api-client';
import { radii, sizes, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Highlight } from '../../components/Highlight';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { formatDistance } from '../../lib/geo';
import { useCurrentTime } from '../../lib/useCurrentTime';
import { formatStockReport } from '../goods/freshness';
import { FreshnessText } from '../goods/FreshnessText';
import { OpenStateText } from '../hours/OpenStateText';
import { HiddenBadge } from '../moderation/HiddenBadge';
import { CategoryBadges } from './CategoryBadges';
import { formatRating } from './formatRating';

interface StoreRowProps {
  store: StoreSummary;
  distanceMeters?: number;
  /** Shows the address and highlights the matches of this search term. */
  searchTerm?: string;
  /** Replaces opening the store. */
  onPress?: () => void;
}

export const StoreRow = memo(function StoreRow({
  store,
  distanceMeters,
  searchTerm,
  onPress,
}: StoreRowProps): ReactNode {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { openState, matchedGoods, matchedTag } = store;
  const distance = distanceMeters === undefined ? undefined : formatDistance(distanceMeters);
  const stock =
    matchedGoods &&
    `${matchedGoods.label} ${formatStockReport(matchedGoods.lastReport, currentTime)}`;
  const matchedLabel = matchedGoods?.label ?? matchedTag;

  return (
    <Touchable
      label={[store.name, stock, distance].filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.navigate('StoreDetail', { storeId: store.id }))}
      style={styles.row}
    >
      <Photo uri={store.thumbnailUrl} fallbackIcon="storefront-outline" style={styles.photo} />
      <View style={styles.details}>
        <HiddenBadge content={store} />
        <Row justify="space-between" align="baseline">
          <AppText weight="bold" numberOfLines={2}>
            <Highlight text={store.name} term={searchTerm} />
          </AppText>
          <AppText variant="caption" weight="bold" style={styles.fixed}>
            {distance}
          </AppText>
        </Row>
        <Row gap="xs" align="baseline">
          <Icon name="star" size={13} color="accent" />
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            <AppText variant="caption" weight="bold">
              {formatRating(store)}
            </AppText>
            {` (${store.reviewCount}) · `}
            {openState && searchTerm === undefined ? (
              <OpenStateText openState={openState} />
            ) : (
              <Highlight text={store.address} term={searchTerm} />
            )}
          </AppText>
        </Row>
        {matchedLabel === undefined ? (
          <CategoryBadges isSmall categories={store.categories} />
        ) : (
          <Row wrap gap="xs">
            <Icon name="pricetag" size={13} color="primaryText" />
            <AppText variant="caption" weight="bold" numberOfLines={1}>
              <Highlight text={matchedLabel} term={searchTerm} />
            </AppText>
            {matchedGoods && <FreshnessText report={matchedGoods.lastReport} />}
          </Row>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.md },
  details: { flex: 1, gap: spacing.xs },
  fixed: { flexShrink: 0 },
});
