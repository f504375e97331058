import type { Store, StoreSummary } from '@degul/api-client';
import { sizes } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatDistance, getDistanceMeters } from '../../lib/geo';
import { useDeviceCoordinate } from '../map/locationState';
import { ProfileLink } from '../profile/ProfileLink';
import { CategoryBadges } from '../stores/CategoryBadges';
import { formatRating } from '../stores/formatRating';

export function StoreSummaryView({
  store,
}: {
  store: StoreSummary & Pick<Store, 'owner'>;
}): ReactNode {
  const { t } = useTranslation();
  const origin = useDeviceCoordinate();

  return (
    <>
      <AppText role="heading" variant="title">
        {store.name}
      </AppText>
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Icon name="star" size={16} color="accent" />
          <AppText color="textSecondary">
            <AppText weight="bold">{formatRating(store)}</AppText>
            {` · ${t('store.reviewCount', { count: store.reviewCount })}`}
            {origin && ` · ${formatDistance(getDistanceMeters(origin, store))}`}
          </AppText>
        </Row>
        {store.owner && (
          <ProfileLink author={store.owner} layoutHeight={sizes.badge} style={styles.owner}>
            <Badge
              icon="ribbon"
              tone="accent"
              text={t('store.owner', { nickname: store.owner.nickname })}
            />
          </ProfileLink>
        )}
      </Row>
      <CategoryBadges categories={store.categories} />
    </>
  );
}

const styles = StyleSheet.create({
  owner: { maxWidth: '100%' },
});
