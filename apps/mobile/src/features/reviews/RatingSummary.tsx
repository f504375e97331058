import type { Store } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fetchStore } from '../../api/stores';
import { getSession, useMember } from '../../auth/session';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { openSheet } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';
import { useIsOnline } from '../../lib/useIsOnline';
import { createStyles } from '../../theme/createStyles';
import { requireMember } from '../signIn/requireMember';
import { formatRating } from '../stores/formatRating';
import { runWrite } from '../writes/runWrite';
import { ReviewSheet } from './ReviewSheet';
import { Stars } from './Stars';

export function RatingSummary({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const member = useMember();

  async function openReviewSheet(): Promise<void> {
    if (getSession()?.user.id === store.ownerId) {
      return;
    }
    // A store that was loaded before sign-in lacks the member's review, which a new one would overwrite.
    const { myReview } = member ? store : await fetchStore(store.id);
    openSheet(<ReviewSheet storeId={store.id} review={myReview} />);
  }

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <View style={styles.average}>
          <AppText variant="display">{formatRating(store)}</AppText>
          <Stars rating={store.ratingSum / Math.max(store.reviewCount, 1)} size={16} />
          <AppText variant="caption" color="textSecondary">
            {t('store.reviewCount', { count: store.reviewCount })}
          </AppText>
        </View>
        <View style={styles.histogram}>
          {store.ratingCounts.map((count, index) => (
            <Row
              key={index}
              accessible
              aria-label={`${t('reviews.stars', { count: index + 1 })}, ${t('store.reviewCount', { count })}`}
            >
              <AppText variant="caption" weight="bold" style={styles.starValue}>
                {index + 1}
              </AppText>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { width: `${(100 * count) / Math.max(store.reviewCount, 1)}%` },
                  ]}
                />
              </View>
              <AppText variant="caption" color="textSecondary" align="right" style={styles.count}>
                {count}
              </AppText>
            </Row>
          ))}
        </View>
      </Row>
      {member?.id !== store.ownerId && (
        <Button
          icon="create-outline"
          label={t(store.myReview ? 'reviews.edit' : 'reviews.write')}
          disabled={!isOnline}
          onPress={() => requireMember(() => runWrite(openReviewSheet))}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg, padding: spacing.lg },
  average: { alignItems: 'center', gap: 2 },
  histogram: { flex: 1, flexDirection: 'column-reverse', gap: 2 },
  starValue: { minWidth: 10 },
  track: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.surfaceSubtle },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
  count: { minWidth: 24 },
}));
