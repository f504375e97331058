import type { Store, StoreSummary } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner';
import { createStyles } from '../../theme/createStyles';
import { HiddenBadge } from '../moderation/HiddenBadge';
import { getMainCategory } from '../stores/categories';
import { StoreGallery } from './StoreGallery';
import { StoreSummaryView } from './StoreSummaryView';

interface StoreOverviewProps {
  /** A summary from a list, until the complete store has loaded. */
  store: StoreSummary & Partial<Store>;
  children: ReactNode;
}

/** The gallery and the panel below it. */
export function StoreOverview({ store, children }: StoreOverviewProps): ReactNode {
  const styles = useStyles();
  const imageUris = store.images ?? (store.thumbnailUrl ? [store.thumbnailUrl] : []);

  return (
    <>
      <StoreGallery uris={imageUris} category={getMainCategory(store.categories)} />
      <View style={styles.panel}>
        <OfflineBanner />
        <View style={styles.content}>
          <HiddenBadge content={store} />
          <StoreSummaryView store={store} />
          {children}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    marginTop: -radii.xl,
    marginBottom: spacing.sm,
    paddingVertical: spacing.gutter,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: 10, paddingHorizontal: spacing.gutter },
}));
