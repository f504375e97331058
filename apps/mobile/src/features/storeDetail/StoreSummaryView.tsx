import type { Store, StoreSummary } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatDistance, getDistanceMeters } from '../../lib/geo';
import { useDeviceCoordinate } from '../map/locationState';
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
          <Badge
            icon="ribbon"
            tone="accent"
            text={t('store.owner', { nickname: store.owner.nickname })}
          />
        )}
      </Row>
      <CategoryBadges categories={store.categories} />
    </>
  );
}
